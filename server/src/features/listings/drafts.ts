import { ProblemError } from '@quadlet/core/contract/errors';
import { DAY_MS } from '@quadlet/core/dates';
import { listingErrors } from '@quadlet/core/listings/errors';
import { MAX_DRAFTS } from '@quadlet/core/listings/limits';
import { BLANK_DRAFT_VERSION } from '@quadlet/core/listings/own-listing';
import type { Database } from '../../db/database';
import type { Viewer } from '../../http/viewer';
import { consumeThrottle, type Throttle } from '../../throttle';
import { requireOwnListing, type ListingRow } from './own-listing';

const creationThrottle: Throttle = {
  name: 'listing_creations',
  limit: 200,
  windowMs: DAY_MS,
  message: "You've started a lot of listings today. Try again tomorrow",
};

/** Blank drafts do not count, because their owner cannot see or delete them. */
export async function assertBelowDraftLimit(transaction: Database, viewer: Viewer): Promise<void> {
  const { draftCount } = await transaction
    .selectFrom('listings')
    .select((eb) => eb.fn.countAll<number>().as('draftCount'))
    .where('ownerId', '=', viewer.userId)
    .where('status', '=', 'draft')
    .where('version', '<>', BLANK_DRAFT_VERSION)
    .executeTakeFirstOrThrow();
  if (draftCount >= MAX_DRAFTS) throw new ProblemError(listingErrors.draftLimit);
}

/** Inserts a blank draft unless `listingId` exists. Call under `withStudentLock`. */
export async function findOrCreateListing(
  transaction: Database,
  viewer: Viewer,
  listingId: string,
  now: Date,
): Promise<ListingRow> {
  const insertedRow = await transaction
    .insertInto('listings')
    .values({
      id: listingId,
      ownerId: viewer.userId,
      universityId: viewer.universityId,
      type: 'sublet',
      version: BLANK_DRAFT_VERSION,
      createdAt: now,
      updatedAt: now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();

  if (!insertedRow) return requireOwnListing(transaction, viewer, listingId);
  await consumeThrottle(transaction, creationThrottle, viewer.userId, now);
  return insertedRow;
}
