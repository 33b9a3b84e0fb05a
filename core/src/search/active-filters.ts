import { formatDateRange, type CalendarDate } from '../dates';
import { amenityLabels, listingTypeLabels, spaceKindLabels } from '../listings/attributes';
import { formatDollars } from '../listings/format';
import { normalizeFilter, type ListingFilter } from './filter';

/** One restriction as the student sees it: a chip, or the filter to drop from an empty result. */
export interface ActiveFilter {
  key: string;
  label: string;
  /** The filter without this restriction. */
  remainder: ListingFilter;
}

export function formatFlexibility(flexDays: number): string {
  if (flexDays === 0) return 'Exact dates';
  if (flexDays === 7) return '± 1 week';
  return flexDays === 14 ? '± 2 weeks' : `± ${flexDays} days`;
}

function formatPriceRange({ minPrice, maxPrice }: ListingFilter): string | undefined {
  if (maxPrice === undefined) return minPrice ? `From ${formatDollars(minPrice)}` : undefined;
  if (minPrice === undefined) return `Up to ${formatDollars(maxPrice)}`;
  return `${formatDollars(minPrice)} – ${formatDollars(maxPrice)}`;
}

export function listActiveFilters(rawFilter: ListingFilter, today: CalendarDate): ActiveFilter[] {
  const filter = normalizeFilter(rawFilter);
  const { q, from, to, types, spaces, amenities = [] } = filter;
  const priceLabel = formatPriceRange(filter);
  const activeFilters: ActiveFilter[] = [];

  function addFilter(key: string, label: string, removal: ListingFilter): void {
    activeFilters.push({ key, label, remainder: normalizeFilter({ ...filter, ...removal }) });
  }
  function addField(name: keyof ListingFilter, label: string): void {
    addFilter(name, label, { [name]: undefined });
  }

  if (q) addField('q', `“${q}”`);
  if (filter.bbox) addField('bbox', 'Map area');
  if (types) addField('types', types.map((type) => listingTypeLabels[type]).join(', '));
  if (priceLabel) addFilter('price', priceLabel, { minPrice: undefined, maxPrice: undefined });
  if (from ?? to) {
    addFilter('dates', formatDateRange(from, to, today), { from: undefined, to: undefined });
  }
  if (filter.wholeStay) addField('wholeStay', 'Whole stay');
  if (filter.flexDays) addField('flexDays', formatFlexibility(filter.flexDays));
  if (filter.minBedrooms) addField('minBedrooms', `${filter.minBedrooms}+ beds`);
  if (filter.minBathrooms) addField('minBathrooms', `${filter.minBathrooms}+ baths`);
  if (spaces) addField('spaces', spaces.map((space) => spaceKindLabels[space]).join(', '));
  if (filter.maxMiles) addField('maxMiles', `Within ${filter.maxMiles} mi`);
  if (filter.utilitiesIncluded) addField('utilitiesIncluded', 'Utilities included');
  for (const amenity of amenities) {
    const otherAmenities = amenities.filter((other) => other !== amenity);
    addFilter(amenity, amenityLabels[amenity], { amenities: otherAmenities });
  }
  return activeFilters;
}

/** Names a saved search, such as "Sublet · Up to $1,000". */
export function describeFilter(filter: ListingFilter, today: CalendarDate): string {
  const labels = listActiveFilters(filter, today).map(({ label }) => label);
  return labels.length > 0 ? labels.join(' · ') : 'All new listings';
}
