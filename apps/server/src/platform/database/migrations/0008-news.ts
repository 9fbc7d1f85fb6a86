export default `
create table news_images (
  id uuid primary key,
  bytes bytea not null,
  uploaded_at timestamptz not null
);

create table news (
  id uuid primary key,
  category text not null check (category in ('event', 'menu')),
  title text not null,
  body text not null,
  image_url text,
  -- Set when image_url points at an upload.
  image_id uuid references news_images,
  published_at timestamptz not null,
  withdrawn boolean not null default false
);
create index news_by_date on news (published_at, id);
create index news_by_image on news (image_id) where image_id is not null;
`;
