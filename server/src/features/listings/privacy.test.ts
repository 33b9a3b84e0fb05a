import { getDistanceMeters, movePoint, pointSchema } from '@quadlet/core/geo';
import { listingEndpoints } from '@quadlet/core/listings/endpoints';
import type { OwnListing } from '@quadlet/core/listings/own-listing';
import { createStudent, type TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import {
  getListing,
  getOwnListing,
  insertListing,
  publishListing,
  updateListing,
} from '@quadlet/dev/testing/fixtures/listings';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';

const server = setUpTestServer();
const notFound = { problem: { status: 404, code: 'not_found' } };
let owner: TestStudent;
let seeker: TestStudent;

beforeEach(async () => {
  owner = await createStudent(server);
  seeker = await createStudent(server, { campus: owner.campus });
});

const getPublicPoint = ({ approxLat, approxLon }: OwnListing) =>
  pointSchema.parse({ lat: approxLat, lon: approxLon });

describe('access', () => {
  test('the detail has neither the address nor the true point', async () => {
    const { id, addressText, lat, lon } = await publishListing(server, owner);
    const json = JSON.stringify(await getListing(seeker, id));
    for (const secret of [addressText, lat, lon, owner.email])
      expect(json).not.toContain(String(secret));
  });

  test('another campus gets a 404', async () => {
    const { id } = await insertListing(server, owner);
    await expect(getListing(await createStudent(server), id)).rejects.toMatchObject(notFound);
  });

  test.each([
    { status: 'paused' },
    { status: 'rented' },
    { hiddenReason: 'Scam' },
    { availableFrom: '2020-06-01', availableTo: '2020-08-15' },
  ] as const)('only the owner gets the detail of a listing with %j', async (overrides) => {
    const { id } = await insertListing(server, owner, overrides);
    await expect(getListing(seeker, id)).rejects.toMatchObject(notFound);
    expect(await getListing(owner, id)).toMatchObject(overrides);
  });

  test("a non-owner gets a 404 from the owner's endpoints", async () => {
    const { id } = await insertListing(server, owner);
    await expect(getOwnListing(seeker, id)).rejects.toMatchObject(notFound);
    await expect(updateListing(seeker, id, { priceMonthly: 1 })).rejects.toMatchObject(notFound);
    await expect(
      seeker.api.request(listingEndpoints.deleteListing, { params: { id } }),
    ).rejects.toMatchObject(notFound);
  });
});

describe('the public point', () => {
  test('is 150 to 300 m from a pin that was moved', async () => {
    const { id } = await publishListing(server, owner);
    const pin = movePoint(owner.campus, 3000, 0);
    const offsetMeters = getDistanceMeters(
      pin,
      getPublicPoint(await updateListing(owner, id, pin)),
    );
    expect(offsetMeters).toBeGreaterThanOrEqual(150);
    expect(offsetMeters).toBeLessThanOrEqual(300);
  });

  test('gives others the same detail for different true points', async () => {
    const listing = await publishListing(server, owner);
    const detail = await getListing(seeker, listing.id);
    await updateListing(owner, listing.id, movePoint(getPublicPoint(listing), 290, 45));
    expect(await getListing(seeker, listing.id)).toEqual({
      ...detail,
      updatedAt: expect.any(String),
      confirmedAt: expect.any(String),
    });
  });

  test('determines the distance from campus', async () => {
    const { lat, lon } = owner.campus;
    const listing = await publishListing(server, owner, { lat, lon });
    expect((await getListing(seeker, listing.id)).distanceMiles).toBeGreaterThanOrEqual(0.1);
  });

  test('is reused when the pin moves away and back', async () => {
    const listing = await publishListing(server, owner);
    await updateListing(owner, listing.id, movePoint(owner.campus, 3000, 0));
    const restored = await updateListing(owner, listing.id, { lat: listing.lat, lon: listing.lon });
    expect(getPublicPoint(restored)).toEqual(getPublicPoint(listing));
  });

  test('is reused for a new listing after the first is deleted', async () => {
    const first = await publishListing(server, owner);
    await owner.api.request(listingEndpoints.deleteListing, { params: { id: first.id } });
    expect(getPublicPoint(await publishListing(server, owner))).toEqual(getPublicPoint(first));
  });

  test('is not shared between owners', async () => {
    const first = await publishListing(server, owner);
    expect(getPublicPoint(await publishListing(server, seeker))).not.toEqual(getPublicPoint(first));
  });
});
