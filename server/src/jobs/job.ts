import { sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../db/database';

export interface Job<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

/** A handler that throws is retried with exponential backoff, so it must be idempotent. */
export interface JobHandler {
  name: string;
  /** A cron expression in UTC. One node runs each occurrence. */
  schedule?: string;
  run(payload: unknown): Promise<void>;
}

interface EnqueueOptions {
  delayMs?: number;
  /** A pending job with the same key takes the new payload and keeps its run time. */
  key?: string;
}

/** Has the effect of `enqueueJob` for each of `payloads`, in one statement. */
export async function enqueueJobs<Payload>(
  db: Database,
  job: Job<Payload>,
  payloads: Payload[],
  { delayMs = 0, key }: EnqueueOptions = {},
): Promise<void> {
  if (payloads.length === 0) return;
  await sql`
    select from json_array_elements(${JSON.stringify(payloads)}) as payloads,
      graphile_worker.add_job(
        ${job.name},
        payloads.value,
        run_at => now() + ${delayMs} * interval '1 millisecond',
        job_key => ${key ?? null},
        job_key_mode => 'preserve_run_at'
      )`.execute(db);
}

/** Call with the transaction that causes the job, so that both commit or neither does. */
export function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
  options?: EnqueueOptions,
): Promise<void> {
  return enqueueJobs(db, job, [payload], options);
}

export function createJobHandler<Payload>(
  job: Job<Payload>,
  run: (payload: Payload) => Promise<void>,
): JobHandler {
  return { name: job.name, run: (payload) => run(job.payloadSchema.parse(payload)) };
}

export function createScheduledHandler(
  name: string,
  schedule: string,
  run: () => Promise<void>,
): JobHandler {
  return { name, schedule, run };
}
