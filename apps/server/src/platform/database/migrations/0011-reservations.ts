export default `
create table reservations (
  id uuid primary key,
  serial bigint generated always as identity,
  -- 524287 is prime, so no number comes twice in 900,000 bookings, and neighbours do not look alike.
  number text generated always as ((100000 + serial * 524287 % 900000)::text) stored,
  store_id uuid not null references stores,
  date date not null,
  starts_at timestamptz not null,
  party int not null check (party > 0),
  state text not null check (state in ('booked', 'arrived', 'noShow', 'cancelled')),
  channel text not null check (channel in ('online', 'phone')),
  name text,
  phone text,
  request text,
  replay_hash text unique,
  -- Of the network address that booked online, with the branch and the date.
  address_hash text,
  created_at timestamptz not null
);
create index reservations_by_store on reservations (store_id, starts_at);
create index reservations_not_erased on reservations (starts_at) where phone is not null;
create unique index reservations_one_a_day on reservations (store_id, date, phone) where state <> 'cancelled';

create table booking_stops (
  store_id uuid not null references stores,
  date date not null,
  primary key (store_id, date)
);
`;
