import { acquireAdvisoryLock } from '../../db/advisory-lock';
import type { Database } from '../../db/database';
import { getStorageKey, type PhotoReference } from './photo-url';

/** Stops the cleanup job from deleting the files of an upload whose row is not yet committed. */
export function withPhotoLock(
  db: Database,
  photo: PhotoReference,
  action: (transaction: Database) => Promise<void>,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await acquireAdvisoryLock(transaction, getStorageKey(photo, 'full'));
    await action(transaction);
  });
}
