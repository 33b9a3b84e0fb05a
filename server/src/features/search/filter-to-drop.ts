import { listActiveFilters } from '@quadlet/core/search/active-filters';
import type { ListingFilter } from '@quadlet/core/search/filter';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { Viewer } from '../../http/viewer';
import { isVisibleTo } from '../listings/visibility';
import { matchesFilter } from './conditions';

/** Returns the restriction whose removal gives the most matches, or null if none gives any. */
export async function findFilterToDrop(db: Database, viewer: Viewer, filter: ListingFilter) {
  const activeFilters = listActiveFilters(filter, viewer.today);
  if (activeFilters.length === 0) return null;

  const matchCountByKey: Record<string, number> = await db
    .selectFrom('listings')
    .where(isVisibleTo(viewer))
    .select(
      activeFilters.map(({ key, remainder }) =>
        sql<number>`count(*) filter (where ${matchesFilter(remainder)})`.as(key),
      ),
    )
    .executeTakeFirstOrThrow();

  const [bestSuggestion] = Object.entries(matchCountByKey)
    .map(([key, matchCount]) => ({ key, matchCount }))
    .filter(({ matchCount }) => matchCount > 0)
    .sort((first, second) => second.matchCount - first.matchCount);
  return bestSuggestion ?? null;
}
