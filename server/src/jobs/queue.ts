import { sql } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { createScheduledHandler, type JobHandler } from './job';

export async function countJobs(db: Database): Promise<Record<string, number>> {
  const { rows } = await sql<{ due: number; retrying: number }>`
    select count(*) filter (where run_at <= now() and attempts < max_attempts) as due,
      count(*) filter (where last_error is not null and attempts < max_attempts) as retrying
    from graphile_worker.jobs`.execute(db);
  return rows[0] ?? {};
}

/** A killed node leaves its jobs locked, and graphile-worker would wait four hours to free them. */
export function createUnlockJobsHandler({ db }: Context): JobHandler {
  return createScheduledHandler('unlock_abandoned_jobs', '* * * * *', async () => {
    await sql`
      select graphile_worker.force_unlock_workers(array(
        select distinct locked_by from graphile_worker.jobs
        where locked_at < now() - interval '3 minutes'
      ))`.execute(db);
  });
}

/** A job that has used all its attempts is never run again, and its payload can hold personal data. */
export function createSweepFailedJobsHandler({ db }: Context): JobHandler {
  return createScheduledHandler('sweep_failed_jobs', '53 * * * *', async () => {
    await sql`
      select from graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null
      ))`.execute(db);
  });
}
