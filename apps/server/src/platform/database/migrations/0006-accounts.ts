export default `
-- The last year whose birthday voucher was granted, or found to have been granted to the same address.
alter table members add birthday_year int not null default 0;
create index members_by_birthday on members (birth_month, birthday_year);

-- Outlives the member, and holds no date that could tie it to their other traces.
create table gifts_granted (
  mailbox_hash text collate "C" not null,
  gift text not null check (gift in ('welcome', 'birthday')),
  -- 0 for the welcome voucher, which is granted once for good.
  year int not null,
  primary key (mailbox_hash, gift, year)
);

create table mail_codes (
  address_hash text primary key,
  code_hash text not null,
  tries int not null,
  expires_at timestamptz not null
);
`;
