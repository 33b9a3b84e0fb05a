import { Logger, parseCronItems, run } from 'graphile-worker';
import type { Context } from '../context';
import { createPool } from '../db/pool';
import type { JobHandler } from './job';

const CONCURRENCY = 4;
/** New jobs arrive by NOTIFY. Only delayed jobs and retries wait for a poll. */
const POLL_INTERVAL_MS = 1000;

export interface JobRunner {
  /** Waits for the running jobs to finish. */
  stop(): Promise<void>;
}

export async function startJobRunner(
  { config, log }: Context,
  handlers: JobHandler[],
): Promise<JobRunner> {
  const pgPool = createPool(config.DATABASE_URL, { maxConnections: CONCURRENCY });
  const runner = await run({
    pgPool,
    concurrency: CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    logger: new Logger(() => (_level, message) => log.debug(message)),
    taskList: Object.fromEntries(
      handlers.map((handler) => [handler.name, (payload: unknown) => handler.run(payload)]),
    ),
    parsedCronItems: parseCronItems(
      handlers.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
  runner.events.on('job:error', ({ job, error }) => {
    log.error({ err: error, job: job.task_identifier, attempt: job.attempts }, 'Job failed');
  });

  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}
