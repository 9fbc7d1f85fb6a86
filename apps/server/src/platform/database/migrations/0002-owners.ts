export default `
-- Room is left on each page, so that a new balance rewrites no index.
create table owners (
  id uuid primary key,
  device_hash text,
  point_balance int not null default 0 check (point_balance >= 0),
  token_epoch int not null default 0,
  created_at timestamptz not null
) with (fillfactor = 80);
create unique index owners_by_device on owners (device_hash) where device_hash is not null;

create table members (
  owner_id uuid primary key references owners on delete cascade,
  email text not null unique,
  password_hash text not null,
  nickname text not null,
  birth_month int not null check (birth_month between 1 and 12),
  birth_year int,
  skewer_total int not null default 0 check (skewer_total >= 0),
  push_token text,
  notifications_on boolean not null default true,
  pin_failures int not null default 0,
  pin_locked_until timestamptz
) with (fillfactor = 90);

create table ledger (
  owner_id uuid not null references owners on delete cascade,
  id bigint generated always as identity,
  delta int not null,
  reason text not null check (reason in ('roulette', 'quest', 'draw', 'merge', 'adjust')),
  ref_id uuid,
  note text,
  created_at timestamptz not null,
  primary key (owner_id, id)
);

create table idempotency_keys (
  owner_id uuid not null references owners on delete cascade,
  key text collate "C" not null,
  binding text not null,
  reply jsonb not null,
  primary key (owner_id, key)
);
`;
