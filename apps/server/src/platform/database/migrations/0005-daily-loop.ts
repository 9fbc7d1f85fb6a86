export default `
create table spins (
  owner_id uuid not null references owners on delete cascade,
  spun_on date not null,
  id uuid not null,
  segment int not null check (segment between 0 and 7),
  points int not null,
  streak int not null,
  spun_at timestamptz not null,
  primary key (owner_id, spun_on)
);

create table voucher_templates (
  id uuid primary key default gen_random_uuid(),
  -- Names the one template that each of the two gifts is issued from.
  gift text unique check (gift in ('welcome', 'birthday')),
  title text not null,
  face_value_yen int not null check (face_value_yen > 0),
  valid_days int not null check (valid_days > 0),
  min_spend_yen int
);

-- A voucher copies its template's terms. The template is no foreign key, since every play
-- would then lock one of the same few rows.
create table vouchers (
  id uuid primary key,
  owner_id uuid not null references owners on delete cascade,
  template_id uuid not null,
  title text not null,
  face_value_yen int not null,
  min_spend_yen int,
  source text not null check (source in ('draw', 'birthday', 'welcome', 'replacement')),
  state text not null default 'usable' check (state in ('usable', 'used', 'expired')),
  issued_at timestamptz not null,
  expires_at timestamptz not null,
  used_at timestamptz,
  used_store_id uuid references stores,
  confirmation_number text,
  replaced_at timestamptz,
  check ((state = 'used') = (used_at is not null))
);
create index vouchers_by_owner on vouchers (owner_id);
create index usable_vouchers_by_expiry on vouchers (expires_at) include (face_value_yen) where state = 'usable';

create table draw_settings (
  only_row boolean primary key default true check (only_row),
  paused boolean not null default false
);
insert into draw_settings default values;

create table draw_prizes (
  id uuid primary key default gen_random_uuid(),
  tier int not null check (tier between 1 and 4),
  voucher_template_id uuid not null references voucher_templates,
  weight int not null check (weight > 0)
);

create table draw_plays (
  owner_id uuid not null references owners on delete cascade,
  played_at timestamptz not null,
  id uuid not null,
  cost int not null,
  tier int not null,
  voucher_id uuid not null,
  primary key (owner_id, played_at, id)
);

insert into voucher_templates (gift, title, face_value_yen, valid_days, min_spend_yen) values
  ('welcome', 'ご入会お祝い券', 500, 60, 2000),
  ('birthday', 'お誕生月お祝い券', 500, 31, 2000);

with prize (id, tier, title, yen) as (
  values (gen_random_uuid(), 1, '1,000円お食事券', 1000), (gen_random_uuid(), 2, '500円お食事券', 500),
         (gen_random_uuid(), 3, '200円お食事券', 200), (gen_random_uuid(), 4, '100円お食事券', 100)
), template as (
  insert into voucher_templates (id, title, face_value_yen, valid_days) select id, title, yen, 30 from prize
)
insert into draw_prizes (tier, voucher_template_id, weight) select tier, id, 1 from prize;
`;
