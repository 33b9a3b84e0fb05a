export const accountsSchema = `
create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null,
  "emailKey" text not null,
  "emailVerified" boolean not null default false,
  "passwordHash" text not null,
  "displayName" text not null check (char_length("displayName") between 2 and 40),
  "universityId" uuid references universities,
  "createdAt" timestamptz(3) not null,
  "bannedAt" timestamptz(3),
  "deletedAt" timestamptz(3)
);
-- An unverified sign-up reserves nothing, so only verified addresses are unique.
create unique index users_verified_email on users ("emailKey") where "emailVerified" and "deletedAt" is null;
create index users_unverified_email on users ("emailKey") where not "emailVerified";
create index on users ("universityId");
-- Each chat message checks both members, and this index is small enough to stay in the CPU's cache.
create index users_unavailable on users (id) where "deletedAt" is not null or "bannedAt" is not null;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  "userId" uuid not null references users on delete cascade,
  "createdAt" timestamptz(3) not null,
  "expiresAt" timestamptz(3) not null
);
create index on sessions ("userId");
create index on sessions ("expiresAt");

create table account_tokens (
  "tokenHash" text primary key,
  purpose text not null
    check (purpose in ('verification', 'password_reset', 'password_reset_backup', 'data_export')),
  "userId" uuid not null references users on delete cascade,
  "emailKey" text not null,
  "expiresAt" timestamptz(3) not null
);
create index on account_tokens ("userId");
`;
