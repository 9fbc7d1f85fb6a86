export default `
create table office_users (
  id uuid primary key,
  email text not null unique,
  password_hash text not null,
  store_id uuid references stores,
  token_epoch int not null default 0,
  created_at timestamptz not null
);

create table changes (
  id bigint generated always as identity primary key,
  made_at timestamptz not null,
  actor text not null,
  action text not null,
  details jsonb not null,
  member_id uuid references owners on delete set null,
  note text
);
create index changes_by_member on changes (member_id) where member_id is not null;

create table till_keys (
  id uuid primary key,
  name text not null,
  key_hash text not null unique,
  store_id uuid references stores,
  created_at timestamptz not null,
  revoked_at timestamptz
);
`;
