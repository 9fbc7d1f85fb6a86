export default `
create table installation (
  only_row boolean primary key default true check (only_row),
  secret_fingerprint text,
  -- Rises with every head-office change, which tells other processes to drop their caches.
  revision bigint not null default 0
);
insert into installation default values;

create table job_runs (
  name text primary key,
  done_on date,
  leased_until timestamptz
);

create table limit_counters (
  key text primary key,
  count int not null,
  resets_at timestamptz not null
);
`;
