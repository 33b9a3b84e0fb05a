import { createNotFoundError } from '@quadlet/core/contract/errors';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { enqueueUploadSweeps } from './cleanup-job';
import { withPhotoLocks } from './photo-lock';
import type { PhotoRow } from './photo-set';
import { getStorageKey, photoSizes, type PhotoReference } from './photo-url';
import type { ProcessedPhoto } from './process-photo';

type NewPhoto = PhotoReference & ProcessedPhoto;

/** Returns false, and only extends the retention, when the row exists. */
async function insertRow(transaction: Database, photo: NewPhoto, createdAt: Date) {
  const { width, height, blurhash, perceptualHash } = photo;
  const primaryKey = { listingId: photo.listingId, id: photo.photoId };
  const insertedRow = await transaction
    .insertInto('photos')
    .values({ ...primaryKey, width, height, blurhash, perceptualHash, createdAt })
    .onConflict((conflict) => conflict.columns(['listingId', 'id']).doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedRow) return true;

  await transaction
    .updateTable('photos')
    .set({ createdAt })
    .where((eb) => eb.and(primaryKey))
    .where('order', 'is', null)
    .execute();
  return false;
}

async function writeFiles(files: Context['files'], photos: NewPhoto[]): Promise<void> {
  const writes = photos.flatMap((photo) =>
    photoSizes.map((size) =>
      files.writeFile(getStorageKey(photo, size), photo.contentBySize[size]),
    ),
  );
  // When one write fails, the others must not outlast the locks and overwrite a later upload.
  await Promise.allSettled(writes);
  await Promise.all(writes);
}

/**
 * Stores unattached photos. Their rows commit only after all files are written.
 * A repeat writes no file, so an upload URL cannot replace a published photo.
 */
export async function storePhotos(
  { db, files, clock }: Pick<Context, 'db' | 'files' | 'clock'>,
  photos: NewPhoto[],
): Promise<void> {
  const createdAt = clock.now();
  const references = photos.map(({ listingId, photoId }) => ({ listingId, photoId }));
  await enqueueUploadSweeps(db, references);

  await withPhotoLocks(db, references, async (transaction) => {
    const insertedPhotos: NewPhoto[] = [];
    for (const photo of photos) {
      if (await insertRow(transaction, photo, createdAt)) insertedPhotos.push(photo);
    }
    await writeFiles(files, insertedPhotos);
  });
}

async function readPhoto(files: Context['files'], row: PhotoRow): Promise<NewPhoto> {
  const reference = { listingId: row.listingId, photoId: row.id };
  const [full, card] = await Promise.all([
    files.readFile(getStorageKey(reference, 'full')),
    files.readFile(getStorageKey(reference, 'card')),
  ]);
  if (!full || !card) throw createNotFoundError();
  return { ...row, ...reference, contentBySize: { full, card } };
}

/** Stores copies of `sources`, with the same ids, as unattached photos of `targetListingId`. */
export async function copyPhotos(context: Context, sources: PhotoRow[], targetListingId: string) {
  const photos = await Promise.all(sources.map((source) => readPhoto(context.files, source)));
  const copies = photos.map((photo) => ({ ...photo, listingId: targetListingId }));
  await storePhotos(context, copies);
}
