import type { ListingFilter } from '@quadlet/core/search/filter';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { Viewer } from '../../http/viewer';
import { isVisibleTo } from '../listings/visibility';
import { matchesFilter } from './conditions';

/**
 * True for every active listing. It makes PostgreSQL scan `listings_by_newest`, the fastest of the
 * covering indexes because it follows the table's order.
 */
export const isPublished = sql<boolean>`listings."publishedAt" is not null`;

/** Starts a query over the listings that Browse shows to `viewer` for `filter`. */
export function selectMatchingListings(db: Database, viewer: Viewer, filter: ListingFilter) {
  return db
    .selectFrom('listings')
    .where(isVisibleTo(viewer))
    .where(matchesFilter(viewer.universityId, filter))
    .where(isPublished);
}
