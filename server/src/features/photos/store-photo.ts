import { createNotFoundError } from '@quadlet/core/contract/errors';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { enqueueUploadSweep } from './cleanup-job';
import { withPhotoLock } from './photo-lock';
import type { PhotoRow } from './photo-set';
import { getStorageKey, photoSizes, type PhotoReference } from './photo-url';
import type { ProcessedPhoto } from './process-photo';

/** Shared by all requests, because each copy holds a database connection while it writes files. */
const copyQueue = pLimit(4);

/**
 * Stores an unattached photo. Its row commits only after both files are written.
 * A repeat only extends the retention, so an upload URL cannot replace a published photo.
 */
export async function storePhoto(
  { db, files, clock }: Pick<Context, 'db' | 'files' | 'clock'>,
  photo: PhotoReference,
  { contentBySize, width, height, blurhash, perceptualHash }: ProcessedPhoto,
): Promise<void> {
  const primaryKey = { listingId: photo.listingId, id: photo.photoId };
  const createdAt = clock.now();
  await enqueueUploadSweep(db, photo);

  await withPhotoLock(db, photo, async (transaction) => {
    const insertedRow = await transaction
      .insertInto('photos')
      .values({ ...primaryKey, width, height, blurhash, perceptualHash, createdAt })
      .onConflict((conflict) => conflict.columns(['listingId', 'id']).doNothing())
      .returning('id')
      .executeTakeFirst();

    if (insertedRow) {
      const writes = photoSizes.map((size) =>
        files.writeFile(getStorageKey(photo, size), contentBySize[size]),
      );
      // When one write fails, the other must not outlast the lock and overwrite a later upload.
      await Promise.allSettled(writes);
      await Promise.all(writes);
    } else {
      await transaction
        .updateTable('photos')
        .set({ createdAt })
        .where((eb) => eb.and(primaryKey))
        .where('order', 'is', null)
        .execute();
    }
  });
}

async function copyPhoto(context: Context, source: PhotoRow, targetListingId: string) {
  const sourceReference = { listingId: source.listingId, photoId: source.id };
  const [full, card] = await Promise.all([
    context.files.readFile(getStorageKey(sourceReference, 'full')),
    context.files.readFile(getStorageKey(sourceReference, 'card')),
  ]);
  if (!full || !card) throw createNotFoundError();

  const target = { listingId: targetListingId, photoId: source.id };
  await storePhoto(context, target, { ...source, contentBySize: { full, card } });
}

/** Stores copies of `sources`, with the same ids, as unattached photos of `targetListingId`. */
export async function copyPhotos(context: Context, sources: PhotoRow[], targetListingId: string) {
  await copyQueue.map(sources, (source) => copyPhoto(context, source, targetListingId));
}
