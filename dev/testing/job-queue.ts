import type { Database } from '@quadlet/server/db/database';
import { sql } from 'kysely';
import waitFor from 'p-wait-for';

/** Resolves once no job is due or running. A job that is delayed or awaits a retry is neither. */
export async function waitForJobs(db: Database): Promise<void> {
  async function isQueueIdle() {
    const { rows } =
      await sql`select from graphile_worker.jobs where run_at <= now() limit 1`.execute(db);
    return rows.length === 0;
  }
  await waitFor(isQueueIdle, { interval: 20, timeout: 30_000 });
}

/** The queue runs on PostgreSQL's clock, so its jobs are moved earlier instead. */
export async function advanceJobs(db: Database, durationMs: number): Promise<void> {
  await sql`
    select graphile_worker.reschedule_jobs(array[id], run_at => run_at - ${durationMs} * interval '1 millisecond')
    from graphile_worker.jobs`.execute(db);
}

export async function enqueueScheduledJob(db: Database, name: string): Promise<void> {
  await sql`select graphile_worker.add_job(${name})`.execute(db);
}
