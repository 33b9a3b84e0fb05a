import { DAY_MS } from '@quadlet/core/dates';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { createScheduledHandler, type JobHandler } from '../../jobs/job';
import { deleteLiftedSanctions } from './carried-sanctions';

export const CLOSED_CASE_RETENTION_DAYS = 365;

/** A case stays for as long as it explains a ban or a hidden listing, and can reverse it. */
async function deleteExpiredCases(db: Database, now: Date): Promise<void> {
  const cutoff = new Date(now.getTime() - CLOSED_CASE_RETENTION_DAYS * DAY_MS);
  await db
    .deleteFrom('moderation_cases')
    .where('closedAt', '<=', cutoff.toISOString())
    .where(
      sql<boolean>`not exists (select from users where users.id = "subjectId" and "bannedAt" is not null)`,
    )
    .where(
      sql<boolean>`not exists (select from listings
        where listings.id = "targetId" and "hiddenReason" is not null and status <> 'removed')`,
    )
    .execute();
}

export function createSweepModerationHandler({ db, clock }: Context): JobHandler {
  return createScheduledHandler('sweep_moderation', '41 * * * *', async () => {
    const now = clock.now();
    await deleteExpiredCases(db, now);
    await deleteLiftedSanctions(db);
    await db.deleteFrom('operator_sessions').where('expiresAt', '<=', now.toISOString()).execute();
  });
}
