import type { CalendarDate } from '@quadlet/core/dates';
import type { SpaceKind } from '@quadlet/core/listings/attributes';
import type { ComparablePrices } from '@quadlet/core/search/results';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { isActiveOn } from '../listings/visibility';

const MIN_COMPARABLE_COUNT = 5;

interface ComparisonSubject {
  universityId: string;
  today: CalendarDate;
  space: SpaceKind;
  bedrooms: number | null;
  excludedListingId?: string;
}

function buildPercentile(fraction: number) {
  return sql<number>`round(percentile_cont(${sql.lit(fraction)}) within group (order by "priceMonthly"))`;
}

/**
 * Compares a whole place with whole places of as many bedrooms, and a room with rooms of its kind.
 * Returns null when the campus has too few.
 */
export async function getComparablePrices(
  db: Database,
  { universityId, today, space, bedrooms, excludedListingId }: ComparisonSubject,
): Promise<ComparablePrices | null> {
  let query = db
    .selectFrom('listings')
    .select([
      sql<number>`count(*)`.as('listingCount'),
      buildPercentile(0.25).as('lowerQuartile'),
      buildPercentile(0.5).as('median'),
      buildPercentile(0.75).as('upperQuartile'),
    ])
    .where('universityId', '=', universityId)
    .where(isActiveOn(today))
    .where('hiddenReason', 'is', null)
    .where('isOwnerBanned', '=', false)
    .where('needsRoom', '=', false)
    .where('space', '=', space);
  if (space === 'whole_place') query = query.where('bedrooms', '=', bedrooms);
  if (excludedListingId) query = query.where('id', '<>', excludedListingId);

  const prices = await query.executeTakeFirstOrThrow();
  return prices.listingCount >= MIN_COMPARABLE_COUNT ? prices : null;
}
