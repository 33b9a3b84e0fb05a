import { ProblemError } from '@quadlet/core/contract/errors';
import type { ListingContent } from '@quadlet/core/listings/content';
import type { ListingEdit } from '@quadlet/core/listings/endpoints';
import { listingErrors } from '@quadlet/core/listings/errors';
import { MAX_ACTIVE_LISTINGS } from '@quadlet/core/listings/limits';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { Viewer } from '../../http/viewer';
import { listPhotos, replacePhotos } from '../photos/photo-set';
import { enqueueListingReview } from '../safety/listing-review';
import { enqueuePriceDropAlert } from '../saved/price-drop-job';
import { enqueueListingAlerts } from '../search/match-listing-job';
import { assertBelowDraftLimit } from './drafts';
import { extractContent, type ListingRow } from './own-listing';
import { planEdit, type EditPlan } from './plan-edit';
import { resolvePublicLocation } from './public-location';
import { isActiveOn } from './visibility';

async function assertBelowActiveLimit(transaction: Database, viewer: Viewer): Promise<void> {
  const { activeCount } = await transaction
    .selectFrom('listings')
    .select((eb) => eb.fn.countAll<number>().as('activeCount'))
    .where('ownerId', '=', viewer.userId)
    .where(isActiveOn(viewer.today))
    .executeTakeFirstOrThrow();
  if (activeCount >= MAX_ACTIVE_LISTINGS) throw new ProblemError(listingErrors.activeLimit);
}

/** Attaches the photos of `content`, and returns the columns to update. */
async function applyContent(
  transaction: Database,
  viewer: Viewer,
  listing: ListingRow,
  content: ListingContent,
): Promise<Partial<ListingRow>> {
  const { photoIds, ...columns } = content;
  const coverPhoto = await replacePhotos(transaction, listing.id, photoIds);
  const hasPinMoved = content.lat !== listing.lat || content.lon !== listing.lon;
  const location = hasPinMoved ? await resolvePublicLocation(transaction, viewer, content) : {};

  return {
    ...columns,
    ...location,
    // A blank draft may predate its owner's change of campus.
    universityId: viewer.universityId,
    version: listing.version + 1,
    photoCount: photoIds.length,
    coverPhotoId: coverPhoto?.id ?? null,
    coverBlurhash: coverPhoto?.blurhash ?? null,
  };
}

/** A write that leaves the listing public also confirms that it is still available. */
function buildPublicationColumns(editedListing: ListingRow, now: Date) {
  const { publishedAt, title, type, priceMonthly, coverBlurhash } = editedListing;
  const summaryJson = JSON.stringify({ title, type, priceMonthly, coverBlurhash });
  return {
    publishedAt: publishedAt ?? now,
    confirmedAt: now,
    confirmationRequestedAt: null,
    publicSummary: sql<ListingRow['publicSummary']>`${summaryJson}::jsonb`,
  };
}

/** `listing` is the row from before the edit. */
async function enqueueFollowUpJobs(transaction: Database, listing: ListingRow, plan: EditPlan) {
  const isFirstPublication = plan.isPublic && listing.publishedAt === null;
  const isPublishedEdit = plan.hasContentChanged && plan.status !== 'draft';
  if (isFirstPublication || isPublishedEdit) await enqueueListingReview(transaction, listing.id);
  if (isFirstPublication) await enqueueListingAlerts(transaction, listing.id);

  // Compared with the last public price, so a drop made while paused is announced on resuming.
  const previousPrice = listing.publicSummary?.priceMonthly;
  if (plan.isPublic && previousPrice !== undefined && previousPrice !== plan.content.priceMonthly) {
    await enqueuePriceDropAlert(transaction, { listingId: listing.id, previousPrice });
  }
}

/** The only write path for a listing's content and status. Call under `withStudentLock`. */
export async function editListing(
  transaction: Database,
  viewer: Viewer,
  listing: ListingRow,
  edit: ListingEdit,
  now: Date,
): Promise<void> {
  const photos = await listPhotos(transaction, { listingId: listing.id });
  const plan = planEdit(listing, extractContent(listing, photos), edit, viewer.today);
  if (plan.isActivation) await assertBelowActiveLimit(transaction, viewer);
  if (plan.isNewDraft) await assertBelowDraftLimit(transaction, viewer);

  const contentColumns = plan.hasContentChanged
    ? await applyContent(transaction, viewer, listing, plan.content)
    : {};
  const publicationColumns = plan.isPublic
    ? buildPublicationColumns({ ...listing, ...contentColumns }, now)
    : {};
  await transaction
    .updateTable('listings')
    .set({ ...contentColumns, ...publicationColumns, status: plan.status, updatedAt: now })
    .where('id', '=', listing.id)
    .execute();
  await enqueueFollowUpJobs(transaction, listing, plan);
}
