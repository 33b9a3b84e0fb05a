import { amenities, listingTypes, spaceKinds } from '@quadlet/core/listings/attributes';
import { searchEndpoints } from '@quadlet/core/search/endpoints';
import type { ListingFilter } from '@quadlet/core/search/filter';
import { MAX_SAVED_SEARCHES } from '@quadlet/core/search/saved-search';
import { createStudent, type TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import {
  insertListing,
  publishListing,
  updateListing,
} from '@quadlet/dev/testing/fixtures/listings';
import { registerDevice } from '@quadlet/dev/testing/fixtures/notifications';
import { blockUser } from '@quadlet/dev/testing/fixtures/safety';
import {
  getNextYearDate,
  roomRequestColumns,
  saveSearch,
  searchListingIds,
  type ListingColumns,
} from '@quadlet/dev/testing/fixtures/search';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import fc from 'fast-check';
import { enqueueListingAlerts } from './match-listing-job';
import { ALERT_GROUPING_WINDOW_MS } from './push-alerts-job';
import { searchUserData } from './user-data';

const server = setUpTestServer();

const listSavedSearches = async ({ api }: TestStudent) =>
  (await api.request(searchEndpoints.listSavedSearches)).items;

const endGroupingWindow = () => server.advanceTime(ALERT_GROUPING_WINDOW_MS);

async function createSubscriber(owner: TestStudent, filter: ListingFilter = {}) {
  const student = await createStudent(server, { campus: owner.campus });
  const { getPushes } = await registerDevice(server, student);
  return { ...student, search: await saveSearch(student, filter), getPushes };
}

describe('saved searches', () => {
  it('keeps one search for equal filters', async () => {
    const student = await createStudent(server);
    const search = await saveSearch(student, { types: ['rental', 'sublet'] });

    await saveSearch(student, { types: ['sublet', 'rental'], minBedrooms: 0 });

    expect(await listSavedSearches(student)).toEqual([search]);
  });

  it('holds the limit under concurrent requests', async () => {
    const student = await createStudent(server);
    const prices = Array.from({ length: MAX_SAVED_SEARCHES + 5 }, (_, index) => 500 + index);

    await Promise.allSettled(prices.map((maxPrice) => saveSearch(student, { maxPrice })));

    expect(await listSavedSearches(student)).toHaveLength(MAX_SAVED_SEARCHES);
  });

  it("refuses to delete another student's search", async () => {
    const student = await createStudent(server);
    const { search } = await createSubscriber(student);

    const deletion = student.api.request(searchEndpoints.deleteSavedSearch, {
      params: { id: search.id },
    });

    await expect(deletion).rejects.toMatchObject({ problem: { status: 404 } });
  });

  it('exports the searches of a student', async () => {
    const student = await createStudent(server);
    const search = await saveSearch(student, { q: 'loft' });

    const data = await searchUserData.exportUserData(server.db, student.id);

    expect(data).toEqual({ savedSearches: [search] });
  });

  it('erases the searches of a student', async () => {
    const student = await createStudent(server);
    await saveSearch(student, { q: 'loft' });

    await searchUserData.eraseUserData(server.db, student.id);

    expect(await listSavedSearches(student)).toEqual([]);
  });
});

describe('alerts', () => {
  let owner: TestStudent;
  let subscriber: Awaited<ReturnType<typeof createSubscriber>>;

  beforeEach(async () => {
    owner = await createStudent(server);
    subscriber = await createSubscriber(owner, { maxPrice: 1000 });
  });

  it('pushes a newly published match', async () => {
    const { id } = await publishListing(server, owner, { title: 'Brick loft', priceMonthly: 950 });
    await endGroupingWindow();

    expect(await subscriber.getPushes()).toMatchObject([
      { body: 'Brick loft · $950/mo', link: { screen: 'listing', id } },
    ]);
  });

  it('groups a burst into one push that opens the search', async () => {
    const listings = await Promise.all([1, 2, 3].map(() => insertListing(server, owner)));

    await Promise.all(listings.map(({ id }) => enqueueListingAlerts(server.db, id)));
    await endGroupingWindow();

    expect(await subscriber.getPushes()).toMatchObject([
      {
        title: '3 new matches for your search',
        link: { screen: 'saved-search', id: subscriber.search.id },
      },
    ]);
  });

  it('pushes once when two searches match', async () => {
    await saveSearch(subscriber, { types: ['sublet'] });

    await publishListing(server, owner);
    await endGroupingWindow();

    expect(await subscriber.getPushes()).toHaveLength(1);
  });

  it('pushes once when the job runs again', async () => {
    const { id } = await publishListing(server, owner);
    await endGroupingWindow();

    await enqueueListingAlerts(server.db, id);
    await endGroupingWindow();

    expect(await subscriber.getPushes()).toHaveLength(1);
  });

  it('does not push a listing that was paused in the meantime', async () => {
    const { id } = await publishListing(server, owner);
    await server.waitForJobs();

    await updateListing(owner, id, { status: 'paused' });
    await endGroupingWindow();

    expect(await subscriber.getPushes()).toEqual([]);
  });

  it('does not push a listing that was edited and no longer matches', async () => {
    const bargainSubscriber = await createSubscriber(owner, { maxPrice: 100 });
    const { id } = await publishListing(server, owner, { priceMonthly: 90 });
    await server.waitForJobs();

    await updateListing(owner, id, { priceMonthly: 900 });
    await endGroupingWindow();

    expect(await bargainSubscriber.getPushes()).toEqual([]);
  });

  it("does not push a blocked owner's listing", async () => {
    await blockUser(subscriber, owner);

    await publishListing(server, owner);
    await endGroupingWindow();

    expect(await subscriber.getPushes()).toEqual([]);
  });

  it("does not push the student's own listing", async () => {
    await publishListing(server, subscriber);
    await endGroupingWindow();

    expect(await subscriber.getPushes()).toEqual([]);
  });

  it('does not push for a deleted search', async () => {
    const params = { id: subscriber.search.id };
    await subscriber.api.request(searchEndpoints.deleteSavedSearch, { params });

    await publishListing(server, owner);
    await endGroupingWindow();

    expect(await subscriber.getPushes()).toEqual([]);
  });
});

describe('alerts and Browse', () => {
  /** Absent five times in six, so that a filter has few restrictions and matches often. */
  const makeRare = <Value>(arbitrary: fc.Arbitrary<Value>) =>
    fc.oneof({ arbitrary: fc.constant(undefined), weight: 5 }, { arbitrary, weight: 1 });
  const startArbitrary = fc.constantFrom('05-25', '06-01', '06-08', '07-01').map(getNextYearDate);
  const endArbitrary = fc.constantFrom('07-02', '08-08', '08-15').map(getNextYearDate);

  const filterArbitrary = fc.record<ListingFilter>({
    q: makeRare(fc.constantFrom('lofts', 'gard', 'the', '%')),
    minPrice: makeRare(fc.constantFrom(600, 900)),
    maxPrice: makeRare(fc.constantFrom(900, 1200)),
    minBedrooms: makeRare(fc.nat(3)),
    minBathrooms: makeRare(fc.constant(1.5)),
    types: makeRare(fc.subarray([...listingTypes])),
    from: fc.option(startArbitrary, { nil: undefined }),
    to: fc.option(endArbitrary, { nil: undefined }),
    wholeStay: makeRare(fc.constant(true)),
    flexDays: makeRare(fc.constant(7)),
    spaces: makeRare(fc.subarray([...spaceKinds])),
    amenities: makeRare(fc.subarray([...amenities], { maxLength: 2 })),
    utilitiesIncluded: makeRare(fc.boolean()),
    maxMiles: makeRare(fc.constantFrom(0.5, 1)),
    bbox: makeRare(fc.constant<ListingFilter['bbox']>([-90, 43, -89, 43.1])),
  });

  const placeArbitrary = fc.record({
    title: fc.constantFrom('Brick loft', 'Room by the garden'),
    type: fc.constantFrom(...listingTypes),
    space: fc.constantFrom(...spaceKinds),
    priceMonthly: fc.constantFrom(599, 900, 1201),
    bedrooms: fc.nat(3),
    bathrooms: fc.constantFrom(1, 1.5),
    availableFrom: startArbitrary,
    availableTo: endArbitrary,
    amenities: fc.subarray([...amenities]),
    utilitiesIncluded: fc.boolean(),
    distanceMeters: fc.nat(2500),
    approxLat: fc.constantFrom(43.05, 43.15),
  });
  const listingArbitrary: fc.Arbitrary<ListingColumns> = fc
    .tuple(placeArbitrary, makeRare(fc.constant(roomRequestColumns)))
    .map(([place, roomSeeker]) => ({ ...place, ...roomSeeker }));

  it('alerts a student exactly when Browse shows the listing for the saved filter', async () => {
    const owner = await createStudent(server);
    const filters = fc.sample(filterArbitrary, { seed: 1, numRuns: 25 });
    const subscribers = await Promise.all(filters.map((filter) => createSubscriber(owner, filter)));
    const outcomes = new Set<boolean>();

    await fc.assert(
      fc.asyncProperty(listingArbitrary, async (columns) => {
        const { id } = await insertListing(server, owner, columns);
        await enqueueListingAlerts(server.db, id);
        await endGroupingWindow();

        for (const subscriber of subscribers) {
          const isAlerted = (await subscriber.getPushes()).some(({ link }) => link.id === id);
          const shownIds = await searchListingIds(subscriber, subscriber.search.filter);
          expect(isAlerted).toBe(shownIds.includes(id));
          outcomes.add(isAlerted);
        }
      }),
      { seed: 1, numRuns: 10, endOnFailure: true },
    );

    expect(outcomes).toEqual(new Set([true, false]));
  });
});
