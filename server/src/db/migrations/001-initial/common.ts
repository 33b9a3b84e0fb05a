export const commonSchema = `
create extension if not exists pg_trgm;
create extension if not exists unaccent;
create extension if not exists btree_gin;

-- graphile-worker 0.17 discards a value of this sequence for each job, so the 2^31st job and all
-- later ones would fail. Version 0.18, which needs Node 22, makes this unnecessary.
alter sequence graphile_worker.tasks_id_seq cycle;

create table throttles (
  key text primary key,
  "attemptCount" integer not null,
  "expiresAt" timestamptz(3) not null
);
`;
