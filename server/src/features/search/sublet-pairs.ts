import type { CalendarDate } from '@quadlet/core/dates';
import type { ListingFilter } from '@quadlet/core/search/filter';
import type { SubletPair } from '@quadlet/core/search/results';
import { getStay } from '@quadlet/core/search/stay';
import { chooseSubletPairs } from '@quadlet/core/search/sublet-pairs';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import type { Viewer } from '../../http/viewer';
import { buildListingCard, selectListingCards } from '../listings/card';
import { matchesFilterCriteria } from './conditions';
import { selectMatchingListings } from './matching-listings';

/** With this many listings for the whole stay, nobody needs to move in the middle of it. */
const SUFFICIENT_LISTING_COUNT = 5;

async function hasSufficientListings(db: Database, viewer: Viewer, filter: ListingFilter) {
  const rows = await selectMatchingListings(db, viewer, { ...filter, wholeStay: true })
    .select('id')
    .limit(SUFFICIENT_LISTING_COUNT)
    .execute();
  return rows.length === SUFFICIENT_LISTING_COUNT;
}

/**
 * Lists the sublets that are available on `date` but not for the whole stay, cheapest first.
 * Only the cheapest for each value of `moveDateColumn` is kept, which bounds the result.
 */
function listPartialSublets(
  db: Database,
  viewer: Viewer,
  filter: ListingFilter,
  date: CalendarDate,
  moveDateColumn: 'availableFrom' | 'availableTo',
) {
  const subletFilter: ListingFilter = { ...filter, types: ['sublet'], flexDays: 0 };
  const coversWholeStay = matchesFilterCriteria({
    from: filter.from,
    to: filter.to,
    wholeStay: true,
  });
  const cheapest = selectMatchingListings(db, viewer, { ...subletFilter, from: date, to: date })
    .where((eb) => eb.not(coversWholeStay))
    .select('id')
    .distinctOn(moveDateColumn)
    .orderBy(moveDateColumn)
    .orderBy('priceMonthly');
  return selectListingCards(db, viewer.userId)
    .innerJoin(cheapest.as('cheapest'), 'cheapest.id', 'listings.id')
    .orderBy('listings.priceMonthly')
    .execute();
}

export async function listSubletPairs(
  context: Context,
  viewer: Viewer,
  filter: ListingFilter,
): Promise<SubletPair[]> {
  const { db } = context;
  const stay = getStay(filter);
  const includesSublets = !filter.types?.length || filter.types.includes('sublet');
  if (!stay || !includesSublets || (await hasSufficientListings(db, viewer, filter))) return [];

  const [firstRows, secondRows] = await Promise.all([
    listPartialSublets(db, viewer, filter, stay.from, 'availableTo'),
    listPartialSublets(db, viewer, filter, stay.to, 'availableFrom'),
  ]);
  return chooseSubletPairs(firstRows, secondRows, stay).map(({ first, second, totalCost }) => ({
    first: { ...first, listing: buildListingCard(context, first.listing) },
    second: { ...second, listing: buildListingCard(context, second.listing) },
    totalCost,
  }));
}
