import { acquireAdvisoryLock } from '../../db/advisory-lock';
import type { Database } from '../../db/database';

/** Runs `action` in a transaction, serialized with all others that add, join or delete a campus. */
export function withCatalogLock<Result>(
  db: Database,
  action: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await lockCatalog(transaction);
    return action(transaction);
  });
}

/** The lock of `withCatalogLock`, for a transaction that is already open. */
export function lockCatalog(transaction: Database): Promise<void> {
  return acquireAdvisoryLock(transaction, 'campus_catalog');
}
