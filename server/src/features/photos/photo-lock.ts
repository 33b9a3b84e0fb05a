import { acquireAdvisoryLock } from '../../db/advisory-lock';
import type { Database } from '../../db/database';
import { getStorageKey, type PhotoReference } from './photo-url';

/** Stops the cleanup job from deleting the files of an upload whose row is not yet committed. */
export function withPhotoLocks(
  db: Database,
  photos: PhotoReference[],
  action: (transaction: Database) => Promise<void>,
): Promise<void> {
  // The fixed order keeps two transactions from deadlocking.
  const lockNames = photos.map((photo) => getStorageKey(photo, 'full')).sort();
  return db.transaction().execute(async (transaction) => {
    for (const name of lockNames) await acquireAdvisoryLock(transaction, name);
    await action(transaction);
  });
}
