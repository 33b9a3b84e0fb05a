import { addDays, MINUTE_MS } from '@quadlet/core/dates';
import { searchEndpoints } from '@quadlet/core/search/endpoints';
import { listingSorts } from '@quadlet/core/search/sort';
import { createStudent, type TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { insertListing } from '@quadlet/dev/testing/fixtures/listings';
import { createRoommateProfile } from '@quadlet/dev/testing/fixtures/roommates';
import {
  buildAvailability,
  buildStay,
  insertListings,
  searchAllPages,
  searchListingIds,
  type ListingColumns,
  type SearchQuery,
} from '@quadlet/dev/testing/fixtures/search';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';

const server = setUpTestServer();
const summer = buildStay('06-01', '08-15');
const invalidCursor = { problem: { status: 400, fields: { cursor: 'Not a valid cursor' } } };

const getPage = (student: TestStudent, query: SearchQuery = {}) =>
  student.api.request(searchEndpoints.searchListings, { query });

const publishMinutesAgo = (minutes: number) => ({
  publishedAt: new Date(Date.now() - minutes * MINUTE_MS),
});

describe('sorting', () => {
  it.each<[SearchQuery, ListingColumns[]]>([
    [{}, [1, 2, 3, 4].map(publishMinutesAgo)],
    [{ sort: 'price' }, [500, 700, 900, 1100].map((priceMonthly) => ({ priceMonthly }))],
    [{ sort: 'distance' }, [10, 500, 900, 2000].map((distanceMeters) => ({ distanceMeters }))],
    [
      { sort: 'dateFit', ...summer },
      [
        { ...buildAvailability('06-01', '08-15'), priceMonthly: 900 },
        { type: 'rental', availableFrom: summer.from, availableTo: null, priceMonthly: 20_000 },
        { ...buildAvailability('06-02', '12-01'), priceMonthly: 1 },
        buildAvailability('01-01', '06-10'),
      ],
    ],
    [{ sort: 'dateFit' }, [1, 2, 3, 4].map(publishMinutesAgo)],
    [{ sort: 'roommateFit' }, [1, 2, 3, 4].map(publishMinutesAgo)],
  ])('orders the results of %j', async (query, columnsInOrder) => {
    const student = await createStudent(server);
    const expectedIds = await insertListings(server, student, columnsInOrder);

    expect(await searchListingIds(student, query)).toEqual(expectedIds);
  });
});

describe('roommate fit', () => {
  async function createRoommate(seeker: TestStudent, sleep: 'early' | 'late') {
    const owner = await createStudent(server, { campus: seeker.campus });
    await createRoommateProfile(owner, { answers: { sleep }, dealBreakers: ['sleep'] });
    return insertListing(server, owner, { type: 'roommate' });
  }

  it('sorts the best fit first', async () => {
    const seeker = await createStudent(server);
    await createRoommateProfile(seeker, { answers: { sleep: 'early' } });
    const goodFit = await createRoommate(seeker, 'early');
    const poorFit = await createRoommate(seeker, 'late');

    const listingIds = await searchListingIds(seeker, { sort: 'roommateFit' });

    expect(listingIds).toEqual([goodFit.id, poorFit.id]);
  });

  it('explains the fit in a search for roommates', async () => {
    const seeker = await createStudent(server);
    await createRoommateProfile(seeker, { answers: { sleep: 'early' } });
    await createRoommate(seeker, 'early');

    expect(await searchAllPages(seeker, { types: ['roommate'] })).toMatchObject([
      { fit: { notes: [{ text: 'Both early risers' }] } },
    ]);
  });
});

describe('paging through 45 listings with one timestamp and tied values', () => {
  let student: TestStudent;
  let listingIds: string[];

  beforeAll(async () => {
    student = await createStudent(server);
    const { publishedAt } = publishMinutesAgo(1);
    const columns = Array.from({ length: 45 }, (_, index) => ({
      publishedAt,
      priceMonthly: 800 + (index % 3),
      distanceMeters: 500 + (index % 2),
      availableFrom: addDays(summer.from, index % 2),
      availableTo: summer.to,
    }));
    listingIds = (await insertListings(server, student, columns)).sort();
  });

  it.each(listingSorts)('returns each listing once when sorted by %s', async (sort) => {
    const seeker = await createStudent(server, { campus: student.campus });
    await createRoommateProfile(seeker);

    expect((await searchListingIds(seeker, { ...summer, sort })).sort()).toEqual(listingIds);
  });

  it('returns each listing once for keywords', async () => {
    expect((await searchListingIds(student, { ...summer, q: 'sunny' })).sort()).toEqual(listingIds);
  });

  it('returns 20 listings a page', async () => {
    expect((await getPage(student)).items).toHaveLength(20);
  });

  it('rejects a malformed cursor', async () => {
    await expect(getPage(student, { cursor: 'garbage' })).rejects.toMatchObject(invalidCursor);
  });

  it('rejects the cursor of a sort with another kind of key', async () => {
    const cursor = String((await getPage(student)).nextCursor);

    await expect(getPage(student, { sort: 'price', cursor })).rejects.toMatchObject(invalidCursor);
  });
});

it('repeats and skips nothing when a listing is published between pages', async () => {
  const student = await createStudent(server);
  const columns = new Array<ListingColumns>(45).fill(publishMinutesAgo(1));
  const expectedIds = await insertListings(server, student, columns);

  const firstPage = await getPage(student);
  await insertListing(server, student);
  const laterIds = await searchListingIds(student, { cursor: String(firstPage.nextCursor) });

  const listingIds = [...firstPage.items.map(({ id }) => id), ...laterIds];
  expect(listingIds.sort()).toEqual(expectedIds.sort());
});
