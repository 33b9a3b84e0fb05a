import { getFieldErrors } from '../contract/errors';
import { isEmptyFilter, listingFilterSchema } from './filter';

it('reads the values of a query string', () => {
  const query = { maxPrice: '1000', types: 'sublet', wholeStay: 'false', bbox: '-90,43,-89,44' };

  expect(listingFilterSchema.parse(query)).toEqual({
    maxPrice: 1000,
    types: ['sublet'],
    wholeStay: false,
    bbox: [-90, 43, -89, 44],
  });
});

it('returns each choice once, in a fixed order', () => {
  const filter = listingFilterSchema.parse({ types: ['sublet', 'rental,sublet'] });

  expect(filter.types).toEqual(['rental', 'sublet']);
});

it.each([
  ['maxPrice', { minPrice: '900', maxPrice: '800' }],
  ['to', { from: '2027-06-02', to: '2027-06-01' }],
  ['minPrice', { minPrice: 'cheap' }],
  ['maxPrice', { maxPrice: '1e12' }],
  ['minBedrooms', { minBedrooms: '1.5' }],
  ['from', { from: '2027-02-30' }],
  ['types.0', { types: 'castle' }],
  ['bbox', { bbox: '-89,43,-90,44' }],
  ['bbox', { bbox: '1,2,3,4,5' }],
  ['bbox.0', { bbox: ',,,' }],
  ['q', { q: 'null\0byte' }],
  ['q', { q: 'a'.repeat(101) }],
])('names the field %s for %j', (field, query) => {
  const { error } = listingFilterSchema.safeParse(query);

  expect(error && Object.keys(getFieldErrors(error))).toContain(field);
});

it('treats values that restrict nothing as an empty filter', () => {
  expect(isEmptyFilter({ q: ' ', minBedrooms: 0, types: [], wholeStay: true })).toBe(true);
});
