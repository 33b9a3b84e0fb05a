import { createStudent, type TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { insertListing } from '@quadlet/dev/testing/fixtures/listings';
import { searchListingIds } from '@quadlet/dev/testing/fixtures/search';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';

const server = setUpTestServer();
let student: TestStudent;
let listingId: string;

beforeAll(async () => {
  student = await createStudent(server);
  await insertListing(server, student, { title: 'Basement bedroom', description: 'Very quiet.' });
  const listing = await insertListing(server, student, {
    title: 'Furnished studio above the Café Señor',
    description:
      "Washer/dryer, AC, Wi-Fi, balcony, two closets and parking on O'Brien. Dogs welcome. 安静",
    addressText: '12 Hiddenbrook Lane',
  });
  listingId = listing.id;
});

it.each([
  ['another case', 'FURNISHED'],
  ['no accents', 'cafe senor'],
  ['added accents', 'stúdio'],
  ['the plural', 'balconies'],
  ['the singular', 'closet studio'],
  ['a half-typed last word', 'studio furni'],
  ['a half-typed word that is longer than its stem', 'parki'],
  ['a half-typed word that is a stop word', 'do'],
  ['one side of a slash', 'dryer'],
  ['other spellings of abbreviations', 'a/c w/d wifi'],
  ['an apostrophe', 'o’brien'],
  ['stop words that the listing lacks', 'studio with a balcony'],
  ['another script', '安静'],
  ['query operators as plain text', "balcony & !parking:* | ('\\"],
])('finds a listing by keywords with %s', async (_description, q) => {
  expect(await searchListingIds(student, { q })).toEqual([listingId]);
});

it('requires every keyword', async () => {
  expect(await searchListingIds(student, { q: 'basement balcony' })).toEqual([]);
});

it('does not search the private address', async () => {
  expect(await searchListingIds(student, { q: 'Hiddenbrook' })).toEqual([]);
});

it.each(['%', '_', "'; --", '<script>', '🏠'])('matches nothing for %s', async (q) => {
  expect(await searchListingIds(student, { q })).toEqual([]);
});
