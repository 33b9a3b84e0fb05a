import type { Database } from '../../db/database';
import { deleteAllPhotos } from '../photos/photo-set';

/** The row stays, without its private fields, because chats and favorites refer to it. */
export async function removeListing(
  transaction: Database,
  listingId: string,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('listings')
    .set({
      status: 'removed',
      description: '',
      addressText: '',
      lat: null,
      lon: null,
      approxLat: null,
      approxLon: null,
      distanceMeters: null,
      onBehalfName: null,
      ownerAnswers: null,
      ownerDealBreakers: null,
      photoCount: 0,
      coverPhotoId: null,
      coverBlurhash: null,
      updatedAt: now,
    })
    .where('id', '=', listingId)
    .execute();
  await deleteAllPhotos(transaction, listingId);
}
