export const placesSchema = `
create table place_sources (
  id integer generated always as identity primary key,
  name text not null unique,
  version text
);

create table places (
  id integer generated always as identity primary key,
  -- Not a foreign key: checking each bundled row would slow the first start by half.
  "sourceId" integer not null,
  lat real not null check (lat between -90 and 90),
  lon real not null check (lon between -180 and 180),
  "zipCount" smallint not null default 0,
  kind text not null check (kind in ('street', 'area', 'town', 'zip')),
  name text not null,
  city text,
  state text,
  "searchKey" text collate "C" not null
);
create index on places ("searchKey");
create index zip_codes_by_location on places (lat, lon) where kind = 'zip';

create table address_ranges (
  "streetId" integer not null references places on delete cascade,
  "fromNumber" integer not null,
  "toNumber" integer not null,
  side text check (side in ('left', 'right')),
  zip text,
  path double precision[][] not null
);
create index on address_ranges ("streetId");

create index universities_name_trigrams on universities using gin (name gin_trgm_ops);
`;
