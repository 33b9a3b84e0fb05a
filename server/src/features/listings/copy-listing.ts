import { ProblemError } from '@quadlet/core/contract/errors';
import { listingErrors } from '@quadlet/core/listings/errors';
import { BLANK_DRAFT_VERSION } from '@quadlet/core/listings/own-listing';
import { hasEnded } from '@quadlet/core/listings/status';
import type { Context } from '../../context';
import type { Viewer } from '../../http/viewer';
import { withStudentLock } from '../accounts/student-lock';
import { listPhotos } from '../photos/photo-set';
import { copyPhotos } from '../photos/store-photos';
import { findOrCreateListing } from './drafts';
import { editListing } from './edit-listing';
import { extractContent, requireOwnListing, type ListingRow } from './own-listing';

/** "Post again". The draft stays blank until its photos are stored, so a retry can finish it. */
export async function copyListing(
  context: Context,
  viewer: Viewer,
  source: ListingRow,
  draftId: string,
): Promise<void> {
  if (source.hiddenReason !== null) throw new ProblemError(listingErrors.hidden);
  if (source.status !== 'rented') throw new ProblemError(listingErrors.invalidTransition);

  const { db, clock } = context;
  const { version } = await withStudentLock(context, viewer, (transaction, owner) =>
    findOrCreateListing(transaction, owner, draftId, clock.now()),
  );
  if (version !== BLANK_DRAFT_VERSION) return;

  const photos = await listPhotos(db, { listingId: source.id });
  await copyPhotos(context, photos, draftId);

  const content = {
    ...extractContent(source, photos),
    ...(hasEnded(source.availableTo, viewer.today) && { availableFrom: null, availableTo: null }),
  };
  await withStudentLock(context, viewer, async (transaction, owner) => {
    const draft = await requireOwnListing(transaction, owner, draftId);
    await editListing(transaction, owner, draft, { ...content, version }, clock.now());
  });
}
