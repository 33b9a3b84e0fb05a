export const campusesSchema = `
create table universities (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  city text,
  state text,
  "countyCode" text check ("countyCode" ~ '^[0-9]{5}$'),
  lat double precision not null check (lat between -90 and 90),
  lon double precision not null check (lon between -180 and 180),
  "timeZone" text not null,
  "isProvisional" boolean not null default false
);

create table university_domains (
  domain text not null check (domain = lower(domain)),
  "universityId" uuid not null references universities on delete cascade,
  primary key (domain, "universityId")
);
create index on university_domains ("universityId");
`;
