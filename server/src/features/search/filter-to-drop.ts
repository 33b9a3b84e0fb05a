import { listingTypes } from '@quadlet/core/listings/attributes';
import { listActiveFilters, type ActiveFilter } from '@quadlet/core/search/active-filters';
import type { ListingFilter } from '@quadlet/core/search/filter';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { Viewer } from '../../http/viewer';
import { matchesFilterCriteria } from './conditions';
import { selectMatchingListings } from './matching-listings';

/** Counts the matches of each candidate's remainder, in one scan of the listings that `q` finds. */
async function countRemainders(
  db: Database,
  viewer: Viewer,
  q: string | undefined,
  candidates: ActiveFilter[],
) {
  if (candidates.length === 0) return [];
  const counts = candidates.map(({ key, remainder }) =>
    sql<number>`count(*) filter (where ${matchesFilterCriteria(remainder)})`.as(key),
  );
  // Choosing every type also includes "I need a room" posts.
  const matchCountByKey = await selectMatchingListings(db, viewer, { q, types: [...listingTypes] })
    .select(counts)
    .executeTakeFirstOrThrow();
  return Object.entries<number>(matchCountByKey).map(([key, matchCount]) => ({ key, matchCount }));
}

/** Returns the restriction whose removal gives the most matches, or null if none gives any. */
export async function findFilterToDrop(db: Database, viewer: Viewer, filter: ListingFilter) {
  const candidates = listActiveFilters(filter, viewer.today);
  const withKeywords = candidates.filter(({ remainder }) => remainder.q !== undefined);
  const withoutKeywords = candidates.filter(({ remainder }) => remainder.q === undefined);
  const suggestions = await Promise.all([
    countRemainders(db, viewer, filter.q, withKeywords),
    countRemainders(db, viewer, undefined, withoutKeywords),
  ]);
  const [bestSuggestion] = suggestions
    .flat()
    .filter(({ matchCount }) => matchCount > 0)
    .sort((first, second) => second.matchCount - first.matchCount);
  return bestSuggestion ?? null;
}
