import { DAY_MS } from '@quadlet/core/dates';
import { BLANK_DRAFT_VERSION } from '@quadlet/core/listings/own-listing';
import type { Context } from '../../context';
import { createScheduledHandler, type JobHandler } from '../../jobs/job';

const BLANK_DRAFT_RETENTION_MS = 7 * DAY_MS;

export function createSweepBlankDraftsHandler({ db, clock }: Context): JobHandler {
  return createScheduledHandler('sweep_blank_drafts', '41 9 * * *', async () => {
    const cutoff = new Date(clock.now().getTime() - BLANK_DRAFT_RETENTION_MS);
    await db
      .deleteFrom('listings')
      .where('version', '=', BLANK_DRAFT_VERSION)
      .where('createdAt', '<=', cutoff.toISOString())
      .where((eb) =>
        eb.not(eb.exists(eb.selectFrom('photos').whereRef('listingId', '=', 'listings.id'))),
      )
      .execute();
  });
}
