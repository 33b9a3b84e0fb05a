import { commonErrors, ProblemError } from '@quadlet/core/contract/errors';
import { SECOND_MS } from '@quadlet/core/dates';
import { sql } from 'kysely';
import type { Context } from './context';
import type { Database } from './db/database';
import { createScheduledHandler, type JobHandler } from './jobs/job';

export interface Throttle {
  name: string;
  limit: number;
  windowMs: number;
  /** Shown to the student in place of the general rate-limit text. */
  message?: string;
}

const getKey = (throttle: Throttle, subject: string) => `${throttle.name}:${subject}`;

/**
 * Counts one attempt by `subject` in a fixed window, and throws `rate_limited` past the limit.
 * The upsert is atomic, so the limit holds across concurrent requests and nodes.
 */
export async function consumeThrottle(
  db: Database,
  throttle: Throttle,
  subject: string,
  now: Date,
): Promise<void> {
  const windowEnd = new Date(now.getTime() + throttle.windowMs);
  const isExpired = sql`throttles."expiresAt" <= ${now}`;
  const { attemptCount, expiresAt } = await db
    .insertInto('throttles')
    .values({ key: getKey(throttle, subject), attemptCount: 1, expiresAt: windowEnd })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        attemptCount: sql`case when ${isExpired} then 1 else throttles."attemptCount" + 1 end`,
        expiresAt: sql`case when ${isExpired} then ${windowEnd} else throttles."expiresAt" end`,
      }),
    )
    .returning(['attemptCount', 'expiresAt'])
    .executeTakeFirstOrThrow();

  if (attemptCount > throttle.limit) {
    throw new ProblemError(commonErrors.rateLimited, {
      detail: throttle.message,
      retryAfterSeconds: Math.ceil((Date.parse(expiresAt) - now.getTime()) / SECOND_MS),
    });
  }
}

export async function resetThrottle(
  db: Database,
  throttle: Throttle,
  subject: string,
): Promise<void> {
  await db.deleteFrom('throttles').where('key', '=', getKey(throttle, subject)).execute();
}

export function createSweepThrottlesHandler({ db, clock }: Context): JobHandler {
  return createScheduledHandler('sweep_throttles', '7 * * * *', async () => {
    await db.deleteFrom('throttles').where('expiresAt', '<=', clock.now().toISOString()).execute();
  });
}
