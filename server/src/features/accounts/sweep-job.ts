import { DAY_MS } from '@quadlet/core/dates';
import type { Context } from '../../context';
import { createScheduledHandler, type JobHandler } from '../../jobs/job';

const SIGN_UP_LIFETIME_MS = 7 * DAY_MS;

/** Deletes expired sessions and tokens, and old unverified sign-ups that have no live link. */
export function createSweepAccountsHandler({ db, clock }: Context): JobHandler {
  return createScheduledHandler('sweep_accounts', '17 * * * *', async () => {
    const now = clock.now();
    const signUpCutoff = new Date(now.getTime() - SIGN_UP_LIFETIME_MS);
    await db.deleteFrom('sessions').where('expiresAt', '<=', now.toISOString()).execute();
    await db.deleteFrom('account_tokens').where('expiresAt', '<=', now.toISOString()).execute();
    await db
      .deleteFrom('users')
      .where('emailVerified', '=', false)
      .where('createdAt', '<=', signUpCutoff.toISOString())
      .where((eb) =>
        eb.not(eb.exists(eb.selectFrom('account_tokens').whereRef('userId', '=', 'users.id'))),
      )
      .execute();
  });
}
