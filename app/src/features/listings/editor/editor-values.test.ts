import { getFieldErrors } from '@quadlet/core/contract/errors';
import type { ListingStatus } from '@quadlet/core/listings/status';
import { createEditorSchema, newListingValues, type EditorValues } from './editor-values';

const campus = { lat: 43.07, lon: -89.41 };

function parseForm(status: ListingStatus, values: Partial<EditorValues>) {
  const schema = createEditorSchema(status, '2027-05-01', campus);
  const { data, error } = schema.safeParse({ ...newListingValues, ...values });
  return { content: data, errors: error ? getFieldErrors(error) : {} };
}

test.each(['1,200', '$1200', ' 1200.00 ', '1200/mo', '$ 1,200 per month'])(
  'the price "%s" is 1200',
  (priceMonthly) => {
    expect(parseForm('draft', { priceMonthly }).content?.priceMonthly).toBe(1200);
  },
);

test.each([
  ['12,00', 'A comma goes before three digits, like 1,200'],
  ['1.200', 'Use a comma for thousands, like 1,200'],
  ['1.000', 'Use a comma for thousands, like 1,200'],
  ['950.50', 'Use whole dollars, without cents'],
  ['0', 'Price must be at least $1'],
  ['20001', 'Price can be at most $20,000'],
  ['-5', 'Enter an amount in dollars, like 1,200'],
  ['cheap', 'Enter an amount in dollars, like 1,200'],
])('the price "%s" is refused with its cause', (priceMonthly, expectedMessage) => {
  expect(parseForm('draft', { priceMonthly }).errors).toEqual({ priceMonthly: expectedMessage });
});

test('an untouched form is a valid draft', () => {
  expect(parseForm('draft', {}).errors).toEqual({});
});

test('a malformed price does not hide the missing fields', () => {
  const { errors } = parseForm('active', { priceMonthly: '12,00' });
  expect(Object.keys(errors).sort()).toEqual([
    'addressText',
    'availableFrom',
    'availableTo',
    'photoIds',
    'priceMonthly',
    'title',
  ]);
});

test('a malformed amount in a hidden field is ignored', () => {
  expect(parseForm('draft', { utilitiesIncluded: true, utilitiesMonthly: 'x' }).errors).toEqual({});
});

test('a room request without a preferred area is pinned to the campus', () => {
  expect(parseForm('draft', { type: 'roommate', needsRoom: true }).content).toMatchObject(campus);
});
