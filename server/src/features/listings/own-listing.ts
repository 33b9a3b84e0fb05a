import { createNotFoundError } from '@quadlet/core/contract/errors';
import type { CalendarDate } from '@quadlet/core/dates';
import { listingContentSchema, type ListingContent } from '@quadlet/core/listings/content';
import type { OwnListing } from '@quadlet/core/listings/own-listing';
import { getEffectiveStatus } from '@quadlet/core/listings/status';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables/tables';
import type { Viewer } from '../../http/viewer';
import { buildPhoto, listPhotos, type PhotoRow } from '../photos/photo-set';

export type ListingRow = Selectable<Tables['listings']>;

/** Throws the same 404 for an unknown listing, a removed one and another student's. */
export function requireOwnListing(
  db: Database,
  viewer: Viewer,
  listingId: string,
): Promise<ListingRow> {
  return db
    .selectFrom('listings')
    .selectAll()
    .where('id', '=', listingId)
    .where('ownerId', '=', viewer.userId)
    .where('status', '<>', 'removed')
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function extractContent(listing: ListingRow, photos: PhotoRow[]): ListingContent {
  return listingContentSchema.parse({ ...listing, photoIds: photos.map(({ id }) => id) });
}

export function getOwnerStatus(
  listing: Pick<ListingRow, 'status' | 'availableTo' | 'confirmationRequestedAt'>,
  today: CalendarDate,
): Pick<OwnListing, 'status' | 'needsConfirmation'> {
  const status = getEffectiveStatus(listing, today);
  const needsConfirmation = status === 'active' && listing.confirmationRequestedAt !== null;
  return { status, needsConfirmation };
}

export async function getOwnListing(
  context: Context,
  viewer: Viewer,
  listingId: string,
): Promise<OwnListing> {
  const listing = await requireOwnListing(context.db, viewer, listingId);
  const photos = await listPhotos(context.db, { listingId });
  return {
    ...listing,
    ...getOwnerStatus(listing, viewer.today),
    photos: photos.map((photo) => buildPhoto(context, photo)),
  };
}
