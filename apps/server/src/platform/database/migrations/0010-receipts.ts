export default `
-- What the tills reported. It names no member, so a spent code stays spent after a deletion.
create table receipts (
  code text collate "C" primary key,
  store_id uuid not null references stores,
  skewers int not null check (skewers >= 0),
  visited_at timestamptz not null,
  business_day date not null,
  spent boolean not null default false,
  -- Spent by nobody. The row stays, so that sending the receipt again does not bring it back.
  voided boolean not null default false check (spent or not voided)
) with (fillfactor = 90);

-- A member's scans. The receipt's facts are copied, so that a quest is counted from one index range.
create table receipt_entries (
  owner_id uuid not null references owners on delete cascade,
  visited_at timestamptz not null,
  id uuid not null,
  receipt_code text not null,
  store_id uuid not null,
  skewers int not null,
  business_day date not null,
  scanned_at timestamptz not null,
  primary key (owner_id, visited_at, id)
);

alter table members
  add column receipt_misses int not null default 0,
  add column receipt_misses_reset_at timestamptz;
`;
