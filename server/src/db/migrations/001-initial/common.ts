export const commonSchema = `
create extension if not exists pg_trgm;
create extension if not exists unaccent;
create extension if not exists btree_gin;

create table throttles (
  key text primary key,
  "attemptCount" integer not null,
  "expiresAt" timestamptz(3) not null
);
`;
