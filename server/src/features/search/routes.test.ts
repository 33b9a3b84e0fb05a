import { searchEndpoints } from '@quadlet/core/search/endpoints';
import type { ListingFilter } from '@quadlet/core/search/filter';
import { createStudent, type TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { insertListingGrid } from '@quadlet/dev/testing/fixtures/listing-grid';
import {
  buildAvailability,
  buildStay,
  insertListings,
  roomRequestColumns,
  type ListingColumns,
} from '@quadlet/dev/testing/fixtures/search';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';

const server = setUpTestServer();

async function createStudentWithListings(columns: ListingColumns[]) {
  const student = await createStudent(server);
  return { ...student, listingIds: await insertListings(server, student, columns) };
}

const buildPrices = (prices: number[], columns: ListingColumns = {}) =>
  prices.map((priceMonthly) => ({ ...columns, priceMonthly }));

describe('map', () => {
  const getMap = ({ api }: TestStudent, query: ListingFilter = {}) =>
    api.request(searchEndpoints.getSearchMap, { query });

  it('counts the listings at one public point together', async () => {
    const point = { approxLat: 43.0712345, approxLon: -89.4098765 };
    const student = await createStudentWithListings(buildPrices([900, 700, 800], point));

    expect(await getMap(student)).toEqual({
      matchCount: 3,
      isMerged: false,
      points: [{ lat: 43.07123, lon: -89.40988, count: 3, minPrice: 700 }],
    });
  });

  describe('with 1,600 matches', () => {
    let student: TestStudent;

    beforeAll(async () => {
      student = await createStudent(server);
      await insertListingGrid(server, student, { origin: { lat: 43, lon: -89 }, sideLength: 40 });
    });

    it('counts every match in at most 1,500 cells', async () => {
      const map = await getMap(student);

      expect(map).toMatchObject({ matchCount: 1600, isMerged: true });
      expect(map.points.length).toBeLessThanOrEqual(1500);
    });

    it('gives exact points for a smaller box', async () => {
      const map = await getMap(student, { bbox: [-89.0005, 42.9995, -88.9985, 43.0015] });

      expect(map.points.map(({ count }) => count)).toEqual([1, 1, 1, 1]);
    });
  });
});

describe('price histogram', () => {
  async function getHistogram(columns: ListingColumns[], query: ListingFilter = {}) {
    const { api } = await createStudentWithListings(columns);
    return (await api.request(searchEndpoints.getSearchSummary, { query })).priceHistogram;
  }

  it('includes the prices outside the price bounds', async () => {
    const { counts } = await getHistogram(buildPrices([10, 50, 99, 120]), { maxPrice: 60 });

    expect(counts.slice(0, 4)).toEqual([1, 2, 1, 0]);
  });

  it('puts an outlier in the last bar without widening the others', async () => {
    const prices = [...new Array<number>(20).fill(900), 20_000];

    const { barWidth, counts } = await getHistogram(buildPrices(prices));

    expect({ barWidth, lastCount: counts.at(-1) }).toEqual({ barWidth: 50, lastCount: 1 });
  });

  it('leaves out the budgets of "need a room" posts', async () => {
    const { counts } = await getHistogram([roomRequestColumns], { types: ['roommate'] });

    expect(Math.max(...counts)).toBe(0);
  });
});

describe('filter to drop', () => {
  async function getSuggestion(columns: ListingColumns[], query: ListingFilter) {
    const { api } = await createStudentWithListings(columns);
    return (await api.request(searchEndpoints.getFilterToDrop, { query })).suggestion;
  }

  it('names the filter whose removal gives the most listings', async () => {
    const columns = [...buildPrices([900, 950], { amenities: ['pets'] }), { priceMonthly: 500 }];

    const suggestion = await getSuggestion(columns, { maxPrice: 600, amenities: ['pets'] });

    expect(suggestion).toEqual({ key: 'price', matchCount: 2 });
  });

  it('can name the keywords', async () => {
    const suggestion = await getSuggestion(buildPrices([500, 900]), { q: 'castle', maxPrice: 600 });

    expect(suggestion).toEqual({ key: 'q', matchCount: 1 });
  });

  it('names none when no single removal gives a listing', async () => {
    expect(await getSuggestion(buildPrices([900]), { maxPrice: 600, minBedrooms: 5 })).toBeNull();
  });
});

describe('sublet pairs', () => {
  const stay = buildStay('06-01', '08-31');
  const june = { ...buildAvailability('05-01', '06-30'), priceMonthly: 800 };
  const lateSummer = { ...buildAvailability('07-01', '09-15'), priceMonthly: 900 };

  const listPairs = async ({ api }: TestStudent, query: ListingFilter) =>
    (await api.request(searchEndpoints.listSubletPairs, { query })).pairs;

  it('suggests two sublets that cover the stay, with their joint cost', async () => {
    const student = await createStudentWithListings([june, lateSummer]);
    const [firstId, secondId] = student.listingIds;

    expect(await listPairs(student, { ...stay, wholeStay: true })).toMatchObject([
      {
        first: { listing: { id: firstId } },
        second: { listing: { id: secondId } },
        totalCost: 2600,
      },
    ]);
  });

  it('applies the other filters to both sublets', async () => {
    const student = await createStudentWithListings([june, lateSummer]);

    expect(await listPairs(student, { ...stay, maxPrice: 850 })).toEqual([]);
  });

  it('does not pair a sublet that covers the stay alone', async () => {
    const student = await createStudentWithListings([june, buildAvailability('06-01', '08-31')]);

    expect(await listPairs(student, stay)).toEqual([]);
  });

  it('suggests none when five listings cover the stay', async () => {
    const coveringListings = new Array<ListingColumns>(5).fill(buildAvailability('06-01', '08-31'));
    const student = await createStudentWithListings([june, lateSummer, ...coveringListings]);

    expect(await listPairs(student, stay)).toEqual([]);
  });
});

describe('comparable prices', () => {
  const room = { space: 'private_room', bedrooms: 4 } as const;
  const wholePlace = { space: 'whole_place', bedrooms: 2 } as const;

  it('gives the quartiles of similar listings', async () => {
    const { api } = await createStudentWithListings(buildPrices([500, 600, 700, 800, 900], room));

    expect(await api.request(searchEndpoints.getComparablePrices, { query: room })).toEqual({
      prices: { listingCount: 5, lowerQuartile: 600, median: 700, upperQuartile: 800 },
    });
  });

  it.each([
    ['another kind of space', room, { space: 'shared_room' }],
    ['a "need a room" post', room, roomRequestColumns],
    ['a hidden listing', room, { ...room, hiddenReason: 'Under review' }],
    ['a whole place of another size', wholePlace, { ...wholePlace, bedrooms: 3 }],
  ] as const)('does not count %s as the fifth comparable', async (_description, query, other) => {
    const comparables = buildPrices([500, 600, 700, 800], query);
    const { api } = await createStudentWithListings([...comparables, other]);

    const { prices } = await api.request(searchEndpoints.getComparablePrices, { query });

    expect(prices).toBeNull();
  });

  it('does not compare a listing with itself', async () => {
    const columns = buildPrices([100, 500, 600, 700, 800, 900], room);
    const { api, listingIds } = await createStudentWithListings(columns);
    const query = { ...room, excludedListingId: listingIds[0] };

    const { prices } = await api.request(searchEndpoints.getComparablePrices, { query });

    expect(prices).toMatchObject({ listingCount: 5, median: 700 });
  });
});
