export const listingsSchema = `
create table listings (
  id uuid primary key,
  "ownerId" uuid not null references users,
  "universityId" uuid not null references universities,
  status text not null default 'draft' check (status in ('draft', 'active', 'paused', 'rented', 'removed')),
  version integer not null default 1,
  type text not null check (type in ('rental', 'sublet', 'roommate')),
  "needsRoom" boolean not null default false check (type = 'roommate' or not "needsRoom"),
  space text not null default 'whole_place' check (space in ('whole_place', 'private_room', 'shared_room')),
  title text not null default '' check (char_length(title) <= 80),
  description text not null default '' check (char_length(description) <= 2000),
  "priceMonthly" integer check ("priceMonthly" between 1 and 20000),
  "utilitiesIncluded" boolean not null default false,
  "utilitiesMonthly" integer check ("utilitiesMonthly" >= 0),
  deposit integer check (deposit >= 0),
  bedrooms smallint check (bedrooms between 0 and 10),
  bathrooms real check (bathrooms between 0.5 and 10),
  amenities text[] not null default '{}',
  "landlordAgreed" boolean,
  "availableFrom" date,
  "availableTo" date check ("availableTo" > "availableFrom"),
  "addressText" text not null default '',
  lat double precision,
  lon double precision,
  "approxLat" double precision,
  "approxLon" double precision,
  "distanceMeters" integer,
  "onBehalfOf" boolean not null default false,
  "onBehalfName" text,
  "photoCount" smallint not null default 0 check ("photoCount" between 0 and 8),
  "coverPhotoId" uuid,
  "coverBlurhash" text,
  "publicSummary" jsonb,
  "hiddenReason" text,
  "isOwnerBanned" boolean not null default false,
  "ownerAnswers" jsonb,
  "ownerDealBreakers" text[],
  "createdAt" timestamptz(3) not null,
  "updatedAt" timestamptz(3) not null,
  "publishedAt" timestamptz(3) check (status <> 'active' or "publishedAt" is not null),
  "confirmedAt" timestamptz(3),
  "confirmationRequestedAt" timestamptz(3)
);
create index on listings ("ownerId", "createdAt", id);
create index on listings ("universityId");
create index listings_blank_drafts on listings ("createdAt") where version = 0;
create index listings_awaiting_reminder on listings (coalesce("availableTo", 'infinity'), "confirmedAt")
  where status = 'active' and "confirmationRequestedAt" is null;

create table public_points (
  id bigint generated always as identity primary key,
  "ownerId" uuid not null references users,
  lat double precision not null,
  lon double precision not null
);
create index on public_points ("ownerId", lat);
`;
