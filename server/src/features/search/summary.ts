import type { ListingFilter } from '@quadlet/core/search/filter';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { Viewer } from '../../http/viewer';
import { matchesCriteria } from './conditions';
import { buildCriteria } from './criteria';
import { selectMatchingListings } from './matching-listings';
import { buildPriceHistogram, PRICE_STEP } from './price-histogram';

/** One scan gives both figures. The histogram ignores the price bounds, which it helps to choose. */
export async function getSearchSummary(db: Database, viewer: Viewer, filter: ListingFilter) {
  const criteria = buildCriteria(filter);
  const isWithinPriceBounds = matchesCriteria(['minPrice', 'maxPrice'], (name) =>
    sql.val(criteria[name] ?? null),
  );
  const filterWithoutPrice = { ...filter, minPrice: undefined, maxPrice: undefined };
  const step = sql.lit(PRICE_STEP);

  const buckets = await selectMatchingListings(db, viewer, filterWithoutPrice)
    .select([
      sql<number>`"priceMonthly" / ${step} * ${step}`.as('price'),
      sql<number>`count(*) filter (where not "needsRoom")`.as('listingCount'),
      sql<number>`count(*) filter (where ${isWithinPriceBounds})`.as('matchCount'),
    ])
    .groupBy('price')
    .execute();

  return {
    matchCount: buckets.reduce((sum, bucket) => sum + bucket.matchCount, 0),
    priceHistogram: buildPriceHistogram(buckets),
  };
}
