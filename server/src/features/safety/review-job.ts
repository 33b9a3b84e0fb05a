import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { createJobHandler, type JobHandler } from '../../jobs/job';
import { collectEvidence } from './evidence';
import { findListingFlags, type ListingFlag } from './listing-flags';
import { listingReviewJob } from './listing-review';
import { snapshotListing } from './reportable-content';
import { addReportsToCase, buildDeduplicationKey, openCase, type NewReport } from './reports';

/** Leaves out what was flagged before, so that an edit does not reopen a dismissed case. */
async function buildNewReports(
  db: Database,
  listingId: string,
  flags: ListingFlag[],
): Promise<NewReport[]> {
  const reports: NewReport[] = [];
  for (const { reason, cause, note } of flags) {
    const deduplicationKey = buildDeduplicationKey(listingId, reason, cause);
    const duplicate = await db
      .selectFrom('reports')
      .select('id')
      .where('deduplicationKey', '=', deduplicationKey)
      .executeTakeFirst();
    if (!duplicate) reports.push({ reporterId: null, reason, note, deduplicationKey });
  }
  return reports;
}

/** Puts a suspicious listing in the review queue. It stays visible: only an operator hides. */
export function createListingReviewHandler(context: Context): JobHandler {
  const { db, files, clock } = context;
  return createJobHandler(listingReviewJob, async ({ listingId }) => {
    const listing = await db
      .selectFrom('listings')
      .selectAll()
      .where('id', '=', listingId)
      .where('status', '<>', 'removed')
      .executeTakeFirst();
    if (!listing) return;

    const flags = await findListingFlags(db, listing, clock.now());
    const reports = await buildNewReports(db, listingId, flags);
    if (reports.length === 0) return;

    const snapshot = await snapshotListing(db, listing);
    const photos = [...snapshot.photos, ...flags.flatMap((flag) => flag.comparisonPhoto ?? [])];
    const collected = await collectEvidence(files, { ...snapshot, photos });
    await db.transaction().execute(async (transaction) => {
      const target = { targetKind: 'listing', targetId: listingId } as const;
      const caseId = await openCase(transaction, target, listing.ownerId, clock.now());
      await addReportsToCase(transaction, context, { caseId, reports }, collected);
    });
  });
}
