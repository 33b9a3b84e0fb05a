import { createStudent, type TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { insertListing, updateListing } from '@quadlet/dev/testing/fixtures/listings';
import { searchListingIds, type ListingColumns } from '@quadlet/dev/testing/fixtures/search';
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

describe.each(['title', 'description'])('after an edit of the %s', (fieldName) => {
  async function createEditedListing() {
    const owner = await createStudent(server);
    const { id } = await insertListing(server, owner, { [fieldName]: 'Bright attic' });
    await updateListing(owner, id, { [fieldName]: 'Bright loft' });
    return { owner, id };
  }

  it('finds the new word', async () => {
    const { owner, id } = await createEditedListing();
    expect(await searchListingIds(owner, { q: 'loft' })).toEqual([id]);
  });

  it('does not find the removed word', async () => {
    const { owner } = await createEditedListing();
    expect(await searchListingIds(owner, { q: 'attic' })).toEqual([]);
  });
});

it.each<[before: ListingColumns, after: ListingColumns]>([
  [{ status: 'paused' }, { status: 'active' }],
  [{ hiddenReason: 'Scam' }, { hiddenReason: null }],
  [{ isOwnerBanned: true }, { isOwnerBanned: false }],
])('finds a listing by keywords once %j becomes %j', async (before, after) => {
  const owner = await createStudent(server);
  const { id, title } = await insertListing(server, owner, before);

  await server.db.updateTable('listings').set(after).where('id', '=', id).execute();

  expect(await searchListingIds(owner, { q: title })).toEqual([id]);
});
