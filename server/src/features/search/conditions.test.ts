import { addDays, getDateInTimeZone } from '@quadlet/core/dates';
import { getBoundingBox, movePoint } from '@quadlet/core/geo';
import { searchEndpoints } from '@quadlet/core/search/endpoints';
import type { ListingFilter } from '@quadlet/core/search/filter';
import { createStudent, type TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { insertListing } from '@quadlet/dev/testing/fixtures/listings';
import { blockUser } from '@quadlet/dev/testing/fixtures/safety';
import {
  buildAvailability,
  buildStay,
  getNextYearDate,
  roomRequestColumns,
  searchListingIds,
  type ListingColumns,
} from '@quadlet/dev/testing/fixtures/search';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import fc from 'fast-check';

const server = setUpTestServer();
const summer = buildStay('06-01', '08-15');

async function countMatches(student: TestStudent, query: ListingFilter) {
  const map = await student.api.request(searchEndpoints.getSearchMap, { query });
  const summary = await student.api.request(searchEndpoints.getSearchSummary, { query });
  const listingIds = await searchListingIds(student, query);
  return { list: listingIds.length, map: map.matchCount, summary: summary.matchCount };
}

const noMatches = { list: 0, map: 0, summary: 0 };

it.each<[filter: ListingFilter, matching: ListingColumns, other: ListingColumns]>([
  [{ minPrice: 900 }, { priceMonthly: 900 }, { priceMonthly: 899 }],
  [{ maxPrice: 900 }, { priceMonthly: 900 }, { priceMonthly: 901 }],
  [{ minBedrooms: 1 }, { bedrooms: 1 }, { bedrooms: 0 }],
  [{ minBathrooms: 1.5 }, { bathrooms: 1.5 }, { bathrooms: 1 }],
  [{ types: ['rental', 'roommate'] }, { type: 'rental' }, { type: 'sublet' }],
  [{ spaces: ['private_room'] }, { space: 'private_room' }, { space: 'shared_room' }],
  [
    { amenities: ['laundry', 'pets'] },
    { amenities: ['pets', 'parking', 'laundry'] },
    { amenities: ['pets'] },
  ],
  [{ utilitiesIncluded: true }, { utilitiesIncluded: true }, { utilitiesIncluded: false }],
  [{ maxMiles: 1 }, { distanceMeters: 1689 }, { distanceMeters: 1690 }],
  [{ bbox: [-90, 43, -89, 44] }, { approxLat: 44 }, { approxLat: 44.1 }],
  [{ bbox: [-90, 43, -89, 44] }, { approxLon: -90 }, { approxLon: -90.1 }],
  [{ q: 'loft' }, { title: 'Brick loft' }, { title: 'Brick house' }],
  [
    { ...summer, wholeStay: true },
    buildAvailability('06-01', '08-15'),
    buildAvailability('06-01', '08-14'),
  ],
  [
    { ...summer, wholeStay: true, flexDays: 7 },
    buildAvailability('06-08', '08-08'),
    buildAvailability('06-09', '08-15'),
  ],
  [
    { ...summer, flexDays: 14 },
    buildAvailability('08-29', '12-01'),
    buildAvailability('08-30', '12-01'),
  ],
  [
    { from: summer.from, wholeStay: true },
    buildAvailability('06-01', '07-01'),
    buildAvailability('06-02', '07-01'),
  ],
  [{}, { type: 'roommate' }, roomRequestColumns],
  [{ types: ['roommate'] }, roomRequestColumns, { type: 'rental' }],
  [
    { types: ['roommate'], spaces: ['private_room'] },
    { type: 'roommate', space: 'private_room' },
    roomRequestColumns,
  ],
])('applies %j to the list, the map and the count', async (filter, matching, other) => {
  const student = await createStudent(server);
  const match = await insertListing(server, student, matching);
  await insertListing(server, student, other);

  expect(await searchListingIds(student, filter)).toEqual([match.id]);
  expect(await countMatches(student, filter)).toEqual({ list: 1, map: 1, summary: 1 });
});

it('matches dates when availableFrom ≤ to and availableTo is null or ≥ from', async () => {
  const student = await createStudent(server);
  const getDate = (offset: number) => addDays(getNextYearDate('02-25'), offset);
  const listings: { id: string; availableFrom: string; availableTo: string | null }[] = [];
  for (const startOffset of [1, 3, 5, 7]) {
    for (const availableTo of [getDate(startOffset + 1), getDate(startOffset + 4), null]) {
      const availability = { availableFrom: getDate(startOffset), availableTo };
      const { id } = await insertListing(server, student, { type: 'rental', ...availability });
      listings.push({ id, ...availability });
    }
  }
  const boundArbitrary = fc.option(fc.nat(12).map(getDate), { nil: undefined });

  await fc.assert(
    fc.asyncProperty(boundArbitrary, boundArbitrary, async (from, to) => {
      fc.pre(!from || !to || from <= to);
      const expectedIds = listings
        .filter(({ availableFrom }) => !to || availableFrom <= to)
        .filter(({ availableTo }) => !from || availableTo === null || availableTo >= from)
        .map(({ id }) => id);

      expect(new Set(await searchListingIds(student, { from, to }))).toEqual(new Set(expectedIds));
    }),
    { seed: 1, numRuns: 100 },
  );
});

it('does not find a listing by a box around its true point', async () => {
  const student = await createStudent(server);
  const truePoint = movePoint(student.campus, 200, 0);
  const publicPoint = { approxLat: student.campus.lat, approxLon: student.campus.lon };
  await insertListing(server, student, { ...truePoint, ...publicPoint });

  expect(await countMatches(student, { bbox: getBoundingBox(truePoint, 50) })).toEqual(noMatches);
});

describe('visibility', () => {
  it.each<ListingColumns>([
    { status: 'draft' },
    { status: 'paused' },
    { status: 'rented' },
    { status: 'removed' },
    { hiddenReason: 'Under review' },
    { isOwnerBanned: true },
  ])('hides a listing with %j', async (columns) => {
    const student = await createStudent(server);
    await insertListing(server, student, columns);

    expect(await countMatches(student, {})).toEqual(noMatches);
  });

  it('hides a listing whose end date has passed', async () => {
    const student = await createStudent(server);
    const today = getDateInTimeZone(server.clock.now(), student.campus.timeZone);
    const availability = { availableFrom: addDays(today, -9), availableTo: addDays(today, -1) };
    await insertListing(server, student, availability);

    expect(await countMatches(student, {})).toEqual(noMatches);
  });

  it("hides another campus's listing", async () => {
    await insertListing(server, await createStudent(server));

    expect(await countMatches(await createStudent(server), {})).toEqual(noMatches);
  });

  it('hides the listing of an owner who blocked the viewer', async () => {
    const owner = await createStudent(server);
    const seeker = await createStudent(server, { campus: owner.campus });
    await insertListing(server, owner);

    await blockUser(owner, seeker);

    expect(await countMatches(seeker, {})).toEqual(noMatches);
  });
});
