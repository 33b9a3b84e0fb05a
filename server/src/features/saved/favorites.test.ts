import { savedEndpoints } from '@quadlet/core/saved/endpoints';
import { createStudent, type TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { insertListing, updateListing } from '@quadlet/dev/testing/fixtures/listings';
import { registerDevice } from '@quadlet/dev/testing/fixtures/notifications';
import { blockUser } from '@quadlet/dev/testing/fixtures/safety';
import { insertListings, searchAllPages } from '@quadlet/dev/testing/fixtures/search';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { savedUserData } from './user-data';

const server = setUpTestServer();
const notFound = { problem: { status: 404 } };
let owner: TestStudent;
let seeker: TestStudent;
let listingId: string;

const addFavorite = ({ api }: TestStudent) =>
  api.request(savedEndpoints.addFavorite, { body: { listingId } });

const listFavorites = ({ api }: TestStudent, cursor?: string) =>
  api.request(savedEndpoints.listFavorites, { query: { cursor } });

beforeEach(async () => {
  owner = await createStudent(server);
  seeker = await createStudent(server, { campus: owner.campus });
  listingId = (await insertListing(server, owner, { title: 'Brick loft', priceMonthly: 900 })).id;
  await addFavorite(seeker);
});

it('keeps one favorite when a listing is saved twice', async () => {
  await addFavorite(seeker);

  expect((await listFavorites(seeker)).items).toMatchObject([{ listing: { id: listingId } }]);
});

it('marks a result as saved only for the student who saved it', async () => {
  expect(await searchAllPages(seeker)).toMatchObject([{ isSaved: true }]);
  expect(await searchAllPages(owner)).toMatchObject([{ isSaved: false }]);
});

it("refuses to save another campus's listing", async () => {
  await expect(addFavorite(await createStudent(server))).rejects.toMatchObject(notFound);
});

it("removes only the student's own favorite", async () => {
  await addFavorite(owner);

  await seeker.api.request(savedEndpoints.removeFavorite, { params: { listingId } });

  expect((await listFavorites(seeker)).items).toHaveLength(0);
  expect((await listFavorites(owner)).items).toHaveLength(1);
});

it('pages through favorites that share a timestamp', async () => {
  const expectedIds = await insertListings(server, seeker, new Array<object>(25).fill({}));
  const createdAt = server.clock.now();
  const favorites = expectedIds.map((id) => ({ userId: owner.id, listingId: id, createdAt }));
  await server.db.insertInto('favorites').values(favorites).execute();

  const firstPage = await listFavorites(owner);
  const secondPage = await listFavorites(owner, String(firstPage.nextCursor));

  const listingIds = [...firstPage.items, ...secondPage.items].map((item) => item.listingId);
  expect(listingIds.sort()).toEqual(expectedIds.sort());
});

it('exports the favorites of a student', async () => {
  const data = await savedUserData.exportUserData(server.db, seeker.id);

  expect(data).toMatchObject({ favorites: [{ listingId }] });
});

it('erases the favorites of a student', async () => {
  await savedUserData.eraseUserData(server.db, seeker.id);

  expect((await listFavorites(seeker)).items).toEqual([]);
});

describe('an unavailable favorite', () => {
  it.each(['paused', 'rented'] as const)('has only a summary once %s', async (status) => {
    await updateListing(owner, listingId, { status });

    expect((await listFavorites(seeker)).items).toEqual([
      {
        listingId,
        listing: null,
        summary: { title: 'Brick loft', type: 'sublet', priceMonthly: 900 },
      },
    ]);
  });

  it('shows no edit made since it stopped being public', async () => {
    await updateListing(owner, listingId, { status: 'paused' });

    await updateListing(owner, listingId, { title: 'Private note to self', priceMonthly: 1 });

    expect((await listFavorites(seeker)).items).toMatchObject([
      { summary: { title: 'Brick loft', priceMonthly: 900 } },
    ]);
  });

  it('shows nothing of an owner who blocked the student', async () => {
    await blockUser(owner, seeker);

    expect((await listFavorites(seeker)).items).toEqual([
      { listingId, listing: null, summary: null },
    ]);
  });

  it('shows nothing of a listing at the campus that the student left', async () => {
    const { campus } = await createStudent(server);

    await server.db
      .updateTable('users')
      .set({ universityId: campus.id })
      .where('id', '=', seeker.id)
      .execute();

    expect((await listFavorites(seeker)).items).toEqual([
      { listingId, listing: null, summary: null },
    ]);
  });
});

describe('price drops', () => {
  async function changePrice(priceMonthly: number) {
    await updateListing(owner, listingId, { priceMonthly });
    await server.waitForJobs();
  }

  it('pushes a lower price', async () => {
    const device = await registerDevice(server, seeker);

    await changePrice(800);

    expect(await device.getPushes()).toMatchObject([
      {
        body: 'Brick loft is now $800/mo, down from $900',
        link: { screen: 'listing', id: listingId },
      },
    ]);
  });

  it.each([
    { prices: [950], expectedCount: 0 },
    { prices: [1500, 1000], expectedCount: 0 },
    { prices: [800, 900, 800], expectedCount: 1 },
    { prices: [800, 700], expectedCount: 2 },
  ])('pushes $expectedCount times for the prices $prices', async ({ prices, expectedCount }) => {
    const device = await registerDevice(server, seeker);

    for (const price of prices) await changePrice(price);

    expect(await device.getPushes()).toHaveLength(expectedCount);
  });

  it('does not push the price of a paused listing', async () => {
    const device = await registerDevice(server, seeker);
    await updateListing(owner, listingId, { status: 'paused' });

    await changePrice(800);

    expect(await device.getPushes()).toEqual([]);
  });
});
