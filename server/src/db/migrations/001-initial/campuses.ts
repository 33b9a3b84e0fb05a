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
  "isProvisional" boolean not null default false,
  enrollment integer not null default 0
);

create table university_domains (
  domain text not null check (domain = lower(domain)),
  "universityId" uuid not null references universities on delete cascade,
  primary key (domain, "universityId")
);
create index on university_domains ("universityId");

create table university_sources (
  "sourceKey" text primary key,
  "universityId" uuid not null references universities on delete cascade
);
create index on university_sources ("universityId");

create table bundled_campus_versions (checksum text primary key);
`;

/** Separate from `campusesSchema`, because it refers to `users`, which refers to `universities`. */
export const campusReportsSchema = `
create table campus_reports (
  "userId" uuid not null references users on delete cascade,
  reason text not null check (reason in ('wrong_name', 'wrong_pin', 'missing_campus')),
  "universityId" uuid not null references universities on delete cascade,
  note text not null check (char_length(note) <= 500),
  "createdAt" timestamptz(3) not null,
  primary key ("userId", reason)
);
create index on campus_reports ("universityId");
`;
