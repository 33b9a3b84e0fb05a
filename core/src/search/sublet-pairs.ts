import { addDays, type CalendarDate } from '../dates';
import type { Stay } from './stay';
import { getStayCost, type MonthlyCosts } from './stay-cost';

const MAX_PAIR_COUNT = 3;

type Candidate = MonthlyCosts & { availableFrom: CalendarDate; availableTo: CalendarDate | null };

interface Segment<Listing> extends Stay {
  listing: Listing;
  cost: number;
}

interface Pair<Listing> {
  first: Segment<Listing>;
  second: Segment<Listing>;
  totalCost: number;
}

function buildSegment<Listing extends Candidate>(listing: Listing, stay: Stay): Segment<Listing> {
  return { listing, ...stay, cost: getStayCost(listing, stay).total };
}

/** Returns null when the two leave a gap. Days on which both are available go to the cheaper. */
function buildPair<Listing extends Candidate>(
  firstListing: Listing,
  secondListing: Listing,
  stay: Stay,
): Pair<Listing> | null {
  const earliestMoveDate = secondListing.availableFrom;
  const latestMoveDate = addDays(firstListing.availableTo ?? stay.to, 1);
  if (earliestMoveDate > latestMoveDate) return null;

  const isFirstCheaper =
    getStayCost(firstListing, stay).total <= getStayCost(secondListing, stay).total;
  const moveDate = isFirstCheaper ? latestMoveDate : earliestMoveDate;
  const first = buildSegment(firstListing, { from: stay.from, to: addDays(moveDate, -1) });
  const second = buildSegment(secondListing, { from: moveDate, to: stay.to });
  return { first, second, totalCost: first.cost + second.cost };
}

/**
 * Pairs each of `firstListings` with the first of `secondListings` that leaves no gap, and returns
 * the cheapest pairs. `firstListings` cover only the start of `stay`. `secondListings` cover only
 * its end, and are sorted by price.
 */
export function chooseSubletPairs<Listing extends Candidate>(
  firstListings: Listing[],
  secondListings: Listing[],
  stay: Stay,
): Pair<Listing>[] {
  function findPair(firstListing: Listing): Pair<Listing> | null {
    for (const secondListing of secondListings) {
      const pair = buildPair(firstListing, secondListing, stay);
      if (pair) return pair;
    }
    return null;
  }

  return firstListings
    .flatMap((firstListing) => findPair(firstListing) ?? [])
    .sort((pair, otherPair) => pair.totalCost - otherPair.totalCost)
    .slice(0, MAX_PAIR_COUNT);
}
