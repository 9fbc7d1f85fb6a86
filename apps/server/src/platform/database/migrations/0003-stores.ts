export default `
create table stores (
  id uuid primary key,
  code text not null unique,
  name text not null,
  kana text,
  prefecture text not null,
  address text not null,
  lat double precision not null,
  lng double precision not null,
  phone text,
  hours_text text,
  closed_text text,
  notice text,
  -- These two follow from the three above.
  regular_hours jsonb not null,
  note text,
  reservation_url text,
  booking_seats int,
  pin_hash text,
  closed_down_at timestamptz
);

create table special_hours (
  store_id uuid not null references stores,
  date date not null,
  hours jsonb not null,
  primary key (store_id, date)
);

create table favorites (
  owner_id uuid not null references owners on delete cascade,
  store_id uuid not null references stores,
  added_at timestamptz not null,
  primary key (owner_id, store_id)
);
`;
