export default `
create sequence redemption_serial;

-- The chain's books. A line names no owner, so it stays when an account is deleted.
create table redemptions (
  -- Milliseconds, like the cursors that page on it.
  used_at timestamptz(3) not null,
  confirmation_number text not null,
  business_day date not null,
  store_id uuid not null references stores,
  title text not null,
  source text not null,
  face_value_yen int not null,
  primary key (used_at, confirmation_number)
);
create index redemptions_by_store on redemptions (store_id, used_at, confirmation_number);
create index redemptions_by_day on redemptions (business_day, store_id) include (face_value_yen);
create index redemptions_by_number on redemptions (confirmation_number);
create index vouchers_by_number on vouchers (confirmation_number) where confirmation_number is not null;

create table hourly_totals (
  hour timestamptz not null,
  measure text not null,
  count int not null,
  yen bigint not null,
  primary key (hour, measure)
);
create table branch_day_totals (
  business_day date not null,
  store_id uuid not null references stores,
  count int not null,
  yen bigint not null,
  primary key (business_day, store_id)
);
create index branch_day_totals_by_store on branch_day_totals (store_id, business_day);
create index vouchers_by_issue on vouchers (issued_at);
create index draw_plays_by_time on draw_plays (played_at);

create index members_by_email_start on members (email collate "C");
create index members_by_nickname_start on members (lower(nickname) collate "C");
`;
