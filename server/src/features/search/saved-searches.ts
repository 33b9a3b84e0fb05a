import { createNotFoundError, ProblemError } from '@quadlet/core/contract/errors';
import { searchErrors } from '@quadlet/core/search/errors';
import { normalizeFilter, type ListingFilter } from '@quadlet/core/search/filter';
import { MAX_SAVED_SEARCHES, type SavedSearch } from '@quadlet/core/search/saved-search';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { buildCriteria } from './criteria';

function selectSavedSearches(db: Database, userId: string) {
  return db
    .selectFrom('saved_searches')
    .select(['id', 'filter', 'createdAt'])
    .where('userId', '=', userId);
}

export function listSavedSearches(db: Database, userId: string): Promise<SavedSearch[]> {
  return selectSavedSearches(db, userId).orderBy('createdAt', 'desc').execute();
}

/**
 * Returns the existing search when `userId` has already saved an equal filter.
 * Call under `withStudentLock`, so that the limit holds under concurrency.
 */
export async function saveSearch(
  transaction: Database,
  userId: string,
  filter: ListingFilter,
  now: Date,
): Promise<SavedSearch> {
  const filterJson = JSON.stringify(normalizeFilter(filter));
  const searches = await selectSavedSearches(transaction, userId)
    .select(sql<boolean>`filter = ${filterJson}`.as('isDuplicate'))
    .execute();
  const duplicate = searches.find(({ isDuplicate }) => isDuplicate);
  if (duplicate) return duplicate;
  if (searches.length >= MAX_SAVED_SEARCHES) throw new ProblemError(searchErrors.savedSearchLimit);

  const criteria = JSON.stringify(buildCriteria(filter));
  return transaction
    .insertInto('saved_searches')
    .values({ userId, filter: filterJson, criteria, createdAt: now })
    .returning(['id', 'filter', 'createdAt'])
    .executeTakeFirstOrThrow();
}

export async function deleteSavedSearch(db: Database, userId: string, id: string): Promise<void> {
  await db
    .deleteFrom('saved_searches')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
