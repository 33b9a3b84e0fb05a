import { createFieldError } from '@quadlet/core/contract/errors';
import type { Photo } from '@quadlet/core/photos/photo';
import { sql, type Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { prepareQuery, type BindParameter } from '../../db/prepared-query';
import type { Tables } from '../../db/tables/tables';
import { enqueueFileDeletions } from './cleanup-job';
import { buildPhotoUrl } from './photo-url';

export type PhotoRow = Selectable<Tables['photos']>;

/** Returns the attached photos of a listing, cover first. */
export const listPhotos = prepareQuery((db, bind: BindParameter<{ listingId: string }>) =>
  db
    .selectFrom('photos')
    .select(['listingId', 'id', 'order', 'createdAt'])
    .select(['width', 'height', 'blurhash', 'perceptualHash'])
    .where('listingId', '=', bind('listingId'))
    .where('order', 'is not', null)
    .orderBy('order'),
);

export function buildPhoto(context: Context, row: PhotoRow): Photo {
  const { id, listingId, blurhash, width, height } = row;
  const reference = { listingId, photoId: id };
  return {
    id,
    url: buildPhotoUrl(context, reference, 'full'),
    cardUrl: buildPhotoUrl(context, reference, 'card'),
    blurhash,
    width,
    height,
  };
}

/**
 * Makes `photoIds` the listing's ordered set, and deletes the attached photos that it omits.
 * Returns the cover photo, if there is one.
 */
export async function replacePhotos(
  transaction: Database,
  listingId: string,
  photoIds: string[],
): Promise<PhotoRow | undefined> {
  const isInSet = sql<boolean>`id = any(${photoIds}::uuid[])`;
  const attachedRows = await transaction
    .updateTable('photos')
    .set({ order: sql`array_position(${photoIds}::uuid[], id) - 1` })
    .where('listingId', '=', listingId)
    .where(isInSet)
    .returningAll()
    .execute();
  if (attachedRows.length < photoIds.length) {
    throw createFieldError({ photoIds: "A photo didn't upload. Remove it and add it again" });
  }

  const deletedPhotos = await transaction
    .deleteFrom('photos')
    .where('listingId', '=', listingId)
    .where('order', 'is not', null)
    .where((eb) => eb.not(isInSet))
    .returning(['listingId', 'id as photoId'])
    .execute();
  await enqueueFileDeletions(transaction, deletedPhotos);
  return attachedRows.find(({ order }) => order === 0);
}

/** Deletes the unattached uploads of the listing too. */
export async function deleteAllPhotos(transaction: Database, listingId: string): Promise<void> {
  const deletedPhotos = await transaction
    .deleteFrom('photos')
    .where('listingId', '=', listingId)
    .returning(['listingId', 'id as photoId'])
    .execute();
  await enqueueFileDeletions(transaction, deletedPhotos);
}
