import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import type { UserDataStep } from '../../feature';
import { buildPhoto, listPhotos, type PhotoRow } from '../photos/photo-set';
import { extractContent, type ListingRow } from './own-listing';
import { removeListing } from './remove-listing';

/** Replaces what the owner wrote in others' chats and favorites. The blurhash is plain grey. */
const ERASED_SUMMARY = JSON.stringify({ title: 'Deleted listing', coverBlurhash: '00N17T' });

function listAllOwnListings(db: Database, ownerId: string): Promise<ListingRow[]> {
  return db
    .selectFrom('listings')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt')
    .execute();
}

function buildExportedListing(context: Context, listing: ListingRow, photos: PhotoRow[]) {
  return {
    id: listing.id,
    status: listing.status,
    ...extractContent(listing, photos),
    approxLat: listing.approxLat,
    approxLon: listing.approxLon,
    hiddenReason: listing.hiddenReason,
    photos: photos.map((photo) => buildPhoto(context, photo)),
    createdAt: listing.createdAt,
    updatedAt: listing.updatedAt,
    publishedAt: listing.publishedAt,
    confirmedAt: listing.confirmedAt,
  };
}

export function createListingUserData(context: Context): UserDataStep {
  return {
    async exportUserData(db, userId) {
      const listings = [];
      for (const listing of await listAllOwnListings(db, userId)) {
        const photos = await listPhotos(db, { listingId: listing.id });
        listings.push(buildExportedListing(context, listing, photos));
      }
      const publicPoints = await db
        .selectFrom('public_points')
        .select(['lat', 'lon'])
        .where('ownerId', '=', userId)
        .execute();
      return { listings, publicPoints };
    },

    async eraseUserData(transaction, userId) {
      for (const { id, status } of await listAllOwnListings(transaction, userId)) {
        if (status !== 'removed') await removeListing(transaction, id, context.clock.now());
      }
      await transaction
        .updateTable('listings')
        .set({
          title: '',
          hiddenReason: null,
          publicSummary: sql`"publicSummary" || ${ERASED_SUMMARY}::jsonb`,
        })
        .where('ownerId', '=', userId)
        .execute();
      await transaction.deleteFrom('public_points').where('ownerId', '=', userId).execute();
    },
  };
}
