export const safetySchema = `
create table blocks (
  "blockerId" uuid not null references users,
  "blockedId" uuid not null references users check ("blockedId" <> "blockerId"),
  "createdAt" timestamptz(3) not null,
  primary key ("blockerId", "blockedId")
);
create index on blocks ("blockedId", "blockerId");

create table moderation_cases (
  id uuid primary key default gen_random_uuid(),
  "targetKind" text not null check ("targetKind" in ('listing', 'user', 'message')),
  "targetId" uuid not null,
  "subjectId" uuid not null references users,
  "reporterCount" integer not null default 0,
  "openedAt" timestamptz(3) not null,
  "closedAt" timestamptz(3),
  resolution text check (resolution in ('dismissed', 'hidden', 'banned')),
  check (("closedAt" is null) = (resolution is null))
);
create unique index on moderation_cases ("targetKind", "targetId") where "closedAt" is null;
create index moderation_cases_queue on moderation_cases ((-"reporterCount"), "openedAt", id) where "closedAt" is null;
create index on moderation_cases ("closedAt", id) where "closedAt" is not null;
create index on moderation_cases ("subjectId");

create table reports (
  id uuid primary key default gen_random_uuid(),
  "caseId" uuid not null references moderation_cases on delete cascade,
  "reporterId" uuid references users,
  reason text not null check (reason in ('scam', 'wrong_info', 'offensive', 'other',
    'scam_wording', 'discriminatory_wording', 'reused_photo', 'low_price')),
  note text not null,
  evidence jsonb not null,
  "deduplicationKey" text not null unique,
  "createdAt" timestamptz(3) not null
);
create index on reports ("caseId", "createdAt");
create index on reports ("reporterId");

create table evidence_photos (
  "caseId" uuid not null references moderation_cases on delete cascade,
  digest text not null,
  content bytea not null,
  primary key ("caseId", digest)
);

create table carried_sanctions (
  "emailHash" text primary key,
  "deletedUserId" uuid not null references users
);

create table operators (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  "passwordHash" text not null
);

create table operator_sessions (
  "tokenHash" text primary key,
  "operatorId" uuid not null references operators on delete cascade,
  "expiresAt" timestamptz(3) not null
);

create table audit_log (
  id bigint primary key generated always as identity,
  "operatorEmail" text not null,
  action text not null,
  "targetPath" text,
  "subjectId" uuid references users,
  detail text not null,
  "createdAt" timestamptz(3) not null
);
create index on audit_log ("targetPath", id);
create index on audit_log ("subjectId");

create index users_banned on users ("bannedAt", id) where "bannedAt" is not null;

-- The bands that findEarliestSimilarPhoto searches.
create index photos_hash_band_1 on photos (substring("perceptualHash" from 1 for 21));
create index photos_hash_band_2 on photos (substring("perceptualHash" from 22 for 21));
create index photos_hash_band_3 on photos (substring("perceptualHash" from 43 for 22));
`;
