import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { createJobHandler, enqueueJob, type Job, type JobHandler } from '../../jobs/job';
import { isVisibleTo } from '../listings/visibility';
import { matchesSavedSearch } from './conditions';
import { findListingCampus } from './listing-campus';
import { enqueueAlertPushes } from './push-alerts-job';

const matchListingJob: Job<{ listingId: string }> = {
  name: 'match_saved_searches',
  payloadSchema: z.object({ listingId: z.string() }),
};

/** Call in the transaction that first publishes `listingId`. */
export function enqueueListingAlerts(transaction: Database, listingId: string): Promise<void> {
  return enqueueJob(transaction, matchListingJob, { listingId });
}

/** Returns false when `listingId` has been matched before. */
async function markListingMatched(transaction: Database, listingId: string): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('matched_listings')
    .values({ listingId })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return Boolean(numInsertedOrUpdatedRows);
}

async function matchListing(transaction: Database, listingId: string, now: Date): Promise<void> {
  const campus = await findListingCampus(transaction, listingId, now);
  if (!campus || !(await markListingMatched(transaction, listingId))) return;

  const campusSearches = transaction
    .selectFrom('saved_searches')
    .innerJoin('users', 'users.id', 'saved_searches.userId')
    .selectAll('saved_searches')
    .where('users.universityId', '=', campus.universityId);
  const matches = transaction
    // Unless materialized, PostgreSQL evaluates the searches of every campus first.
    .with(
      (cte) => cte('campus_searches').materialized(),
      () => campusSearches,
    )
    .selectFrom('campus_searches as saved_searches')
    .innerJoin('listings', (join) => join.on('listings.id', '=', listingId))
    .select(['saved_searches.id as savedSearchId', 'listings.id as listingId'])
    .whereRef('saved_searches.userId', '<>', 'listings.ownerId')
    .where(isVisibleTo({ ...campus, userId: sql.ref('saved_searches.userId') }))
    .where(matchesSavedSearch());
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('pending_search_alerts')
    .columns(['savedSearchId', 'listingId'])
    .expression(matches)
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows) await enqueueAlertPushes(transaction, campus);
}

export function createMatchListingHandler({ db, clock }: Context): JobHandler {
  return createJobHandler(matchListingJob, ({ listingId }) =>
    db.transaction().execute((transaction) => matchListing(transaction, listingId, clock.now())),
  );
}
