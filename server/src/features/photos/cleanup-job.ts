import { DAY_MS, HOUR_MS } from '@quadlet/core/dates';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { createJobHandler, enqueueJobs, type Job, type JobHandler } from '../../jobs/job';
import { withPhotoLocks } from './photo-lock';
import { getStorageKey, photoSizes, type PhotoReference } from './photo-url';

/** An upload that no edit attaches within this time is abandoned. */
const UPLOAD_RETENTION_MS = 3 * DAY_MS;
/** The queue runs on PostgreSQL's clock, which may be ahead of the node's. */
const CLOCK_SKEW_MARGIN_MS = HOUR_MS;

const photoCleanupJob: Job<PhotoReference> = {
  name: 'clean_up_photo',
  payloadSchema: z.object({ listingId: z.string(), photoId: z.string() }),
};

/** Call in the transaction that deletes the rows of `photos`. */
export function enqueueFileDeletions(
  transaction: Database,
  photos: PhotoReference[],
): Promise<void> {
  return enqueueJobs(transaction, photoCleanupJob, photos);
}

/** Call before writing the files of `photos`, so that an interrupted write is swept too. */
export function enqueueUploadSweeps(db: Database, photos: PhotoReference[]): Promise<void> {
  const delayMs = UPLOAD_RETENTION_MS + CLOCK_SKEW_MARGIN_MS;
  return enqueueJobs(db, photoCleanupJob, photos, { delayMs });
}

/** Deletes the row of `photo` if it is abandoned, and then its files if it has no row. */
export async function cleanUpPhoto(
  { db, files, clock }: Pick<Context, 'db' | 'files' | 'clock'>,
  photo: PhotoReference,
): Promise<void> {
  const primaryKey = { listingId: photo.listingId, id: photo.photoId };
  const cutoff = new Date(clock.now().getTime() - UPLOAD_RETENTION_MS);
  // Committed first, so that a failed file deletion cannot restore a row that lacks its files.
  await db
    .deleteFrom('photos')
    .where((eb) => eb.and(primaryKey))
    .where('order', 'is', null)
    .where('createdAt', '<=', cutoff.toISOString())
    .execute();

  await withPhotoLocks(db, [photo], async (transaction) => {
    const remainingRow = await transaction
      .selectFrom('photos')
      .select('id')
      .where((eb) => eb.and(primaryKey))
      .executeTakeFirst();
    if (remainingRow) return;
    for (const size of photoSizes) await files.deleteFile(getStorageKey(photo, size));
  });
}

export function createPhotoCleanupHandler(context: Context): JobHandler {
  return createJobHandler(photoCleanupJob, (photo) => cleanUpPhoto(context, photo));
}
