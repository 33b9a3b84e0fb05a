import { describeFilter, listActiveFilters } from './active-filters';
import type { ListingFilter } from './filter';

const TODAY = '2027-01-08';

function removeFilter(filter: ListingFilter, key: string) {
  return listActiveFilters(filter, TODAY).find((active) => active.key === key)?.remainder;
}

it('describes a filter by its restrictions', () => {
  const filter: ListingFilter = { types: ['sublet'], maxPrice: 1000, minBedrooms: 2 };

  expect(describeFilter(filter, TODAY)).toBe('Sublet · Up to $1,000 · 2+ beds');
});

it('removes the date options together with the dates', () => {
  const filter = { from: '2027-06-01', wholeStay: true, flexDays: 7, maxPrice: 900 };

  expect(removeFilter(filter, 'dates')).toEqual({ maxPrice: 900 });
});

it('removes one amenity at a time', () => {
  expect(removeFilter({ amenities: ['laundry', 'pets'] }, 'pets')).toEqual({
    amenities: ['laundry'],
  });
});
