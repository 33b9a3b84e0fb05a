import { addDays } from '../dates';
import type { Availability, Stay } from './stay';
import { getStayCost, type MonthlyCosts } from './stay-cost';

const MAX_PAIR_COUNT = 3;

type Candidate = MonthlyCosts & Availability;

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

/** Returns null when each of `secondListings` leaves a gap. Overlapping days go to the cheaper. */
function findPair<Listing extends Candidate>(
  firstListing: Listing,
  secondListings: Listing[],
  stay: Stay,
): Pair<Listing> | null {
  const latestMoveDate = addDays(firstListing.availableTo ?? stay.to, 1);
  const secondListing = secondListings.find(({ availableFrom }) => availableFrom <= latestMoveDate);
  if (!secondListing) return null;

  const isFirstCheaper =
    getStayCost(firstListing, stay).total <= getStayCost(secondListing, stay).total;
  const moveDate = isFirstCheaper ? latestMoveDate : secondListing.availableFrom;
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
  return firstListings
    .flatMap((firstListing) => findPair(firstListing, secondListings, stay) ?? [])
    .sort((pair, otherPair) => pair.totalCost - otherPair.totalCost)
    .slice(0, MAX_PAIR_COUNT);
}
