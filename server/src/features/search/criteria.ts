import { addDays } from '@quadlet/core/dates';
import { METERS_PER_MILE } from '@quadlet/core/geo';
import { normalizeFilter, type ListingFilter } from '@quadlet/core/search/filter';

/** Cards round to a tenth of a mile, and a card that says "1.0 mi" is within one mile. */
const DISTANCE_ROUNDING_MILES = 0.05;

/** By default a listing only has to overlap the stay. `flexDays` relaxes both bounds. */
function getDateBounds({ from, to, wholeStay, flexDays = 0 }: ListingFilter) {
  const latestStart = wholeStay ? (from ?? to) : to;
  const earliestEnd = wholeStay ? (to ?? from) : from;
  return {
    latestStart: latestStart && addDays(latestStart, flexDays),
    earliestEnd: earliestEnd && addDays(earliestEnd, -flexDays),
  };
}

/** "I need a room" posts describe no room, so any filter on the room leaves them out. */
function includesRoomSeekers(filter: ListingFilter): boolean {
  const { types = [], minBedrooms, minBathrooms, spaces, amenities, utilitiesIncluded } = filter;
  const roomFilters = [minBedrooms, minBathrooms, spaces, amenities, utilitiesIncluded];
  return types.includes('roommate') && roomFilters.every((value) => value === undefined);
}

/** Reduces `rawFilter`, keywords aside, to one value for each SQL condition. */
export function buildCriteria(rawFilter: ListingFilter) {
  const filter = normalizeFilter(rawFilter);
  const { maxMiles } = filter;
  return {
    minPrice: filter.minPrice,
    maxPrice: filter.maxPrice,
    minBedrooms: filter.minBedrooms,
    minBathrooms: filter.minBathrooms,
    types: filter.types,
    ...getDateBounds(filter),
    includesRoomSeekers: includesRoomSeekers(filter),
    spaces: filter.spaces,
    amenities: filter.amenities,
    utilitiesIncluded: filter.utilitiesIncluded,
    maxMeters: maxMiles && Math.floor((maxMiles + DISTANCE_ROUNDING_MILES) * METERS_PER_MILE),
    bbox: filter.bbox,
  };
}

export type Criteria = ReturnType<typeof buildCriteria>;
