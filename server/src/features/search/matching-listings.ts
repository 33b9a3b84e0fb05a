import type { ListingFilter } from '@quadlet/core/search/filter';
import type { Database } from '../../db/database';
import type { Viewer } from '../../http/viewer';
import { isVisibleTo } from '../listings/visibility';
import { matchesFilter } from './conditions';

/** Starts a query over the listings that Browse shows to `viewer` for `filter`. */
export function selectMatchingListings(db: Database, viewer: Viewer, filter: ListingFilter) {
  return (
    db
      .selectFrom('listings')
      .where(isVisibleTo(viewer))
      .where(matchesFilter(viewer.universityId, filter))
      // Always true. It selects `listings_by_newest`, which follows the table's order and so scans fastest.
      .where('listings.publishedAt', 'is not', null)
  );
}
