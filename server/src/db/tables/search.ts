import type { ListingFilter } from '@quadlet/core/search/filter';
import type { Generated, JSONColumnType } from 'kysely';
import type { Timestamp } from './common';

export interface SearchTables {
  saved_searches: {
    id: Generated<string>;
    userId: string;
    filter: JSONColumnType<ListingFilter>;
    /** `buildCriteria(filter)`, so that one query matches a listing against every search. */
    criteria: JSONColumnType<object>;
    createdAt: Timestamp;
  };
  /** The listings that were matched against saved searches. A retried job finds its row here. */
  matched_listings: { listingId: string };
  /** Matches that await their push. */
  pending_search_alerts: { savedSearchId: string; listingId: string };
}
