import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import type { UserDataStep } from '../../feature';
import { buildPhoto, listPhotos } from '../photos/photo-set';
import { extractContent } from './own-listing';
import { removeListing } from './remove-listing';

/** Replaces what the owner wrote in others' chats and favorites. The blurhash is plain grey. */
const ERASED_SUMMARY = JSON.stringify({ title: 'Deleted listing', coverBlurhash: '00N17T' });

function listRemainingListings(db: Database, ownerId: string) {
  return db
    .selectFrom('listings')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('status', '<>', 'removed')
    .orderBy('createdAt')
    .execute();
}

export function createListingUserDataStep(context: Context): UserDataStep {
  return {
    async exportUserData(db, userId) {
      const listings = [];
      for (const listing of await listRemainingListings(db, userId)) {
        const { id, status, approxLat, approxLon, hiddenReason, createdAt, updatedAt } = listing;
        const photos = await listPhotos(db, { listingId: id });
        listings.push({
          id,
          status,
          ...extractContent(listing, photos),
          approxLat,
          approxLon,
          hiddenReason,
          photos: photos.map((photo) => buildPhoto(context, photo)),
          createdAt,
          updatedAt,
        });
      }
      return { listings };
    },

    async eraseUserData(transaction, userId) {
      for (const { id } of await listRemainingListings(transaction, userId)) {
        await removeListing(transaction, id, context.clock.now());
      }
      await transaction
        .updateTable('listings')
        .set({ title: '', publicSummary: sql`"publicSummary" || ${ERASED_SUMMARY}::jsonb` })
        .where('ownerId', '=', userId)
        .execute();
      await transaction.deleteFrom('public_points').where('ownerId', '=', userId).execute();
    },
  };
}
