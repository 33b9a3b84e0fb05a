import { addDays, getDateInTimeZone, HOUR_MS } from '@quadlet/core/dates';
import { listingEndpoints } from '@quadlet/core/listings/endpoints';
import { listingErrors } from '@quadlet/core/listings/errors';
import { MAX_PHOTOS } from '@quadlet/core/photos/limits';
import { createStudent, type TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { createCampus } from '@quadlet/dev/testing/fixtures/campuses';
import {
  getOwnListing,
  insertListing,
  publishListing,
  updateListing,
} from '@quadlet/dev/testing/fixtures/listings';
import { createTestPhoto } from '@quadlet/dev/testing/fixtures/photos';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { randomUUID } from 'node:crypto';

const server = setUpTestServer();
const expiredDates = { availableFrom: '2020-06-01', availableTo: '2020-08-15' };
let owner: TestStudent;

beforeEach(async () => {
  owner = await createStudent(server);
});

function insertListings(count: number, overrides: Parameters<typeof insertListing>[2] = {}) {
  return Promise.all(Array.from({ length: count }, () => insertListing(server, owner, overrides)));
}

function getRow(id: string) {
  return server.db
    .selectFrom('listings')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

function copyListing(id: string, draftId: string = randomUUID()) {
  return owner.api.request(listingEndpoints.copyListing, { params: { id }, body: { draftId } });
}

describe('transitions', () => {
  test.each([
    ['draft', 'paused'],
    ['draft', 'rented'],
    ['active', 'draft'],
    ['rented', 'active'],
  ] as const)('%s cannot become %s', async (status, requestedStatus) => {
    const { id } = await insertListing(server, owner, { status });
    await expect(updateListing(owner, id, { status: requestedStatus })).rejects.toMatchObject({
      problem: listingErrors.invalidTransition,
    });
  });

  test('a rented listing cannot be edited', async () => {
    const { id } = await insertListing(server, owner, { status: 'rented' });
    await expect(updateListing(owner, id, { priceMonthly: 1 })).rejects.toMatchObject({
      problem: listingErrors.rented,
    });
  });

  test('pausing and resuming keeps the publication time', async () => {
    const { id, publishedAt } = await insertListing(server, owner);
    await updateListing(owner, id, { status: 'paused' });
    await updateListing(owner, id, { status: 'active' });
    expect(await getRow(id)).toMatchObject({ status: 'active', publishedAt });
  });

  test('an edit while paused stays out of the public summary', async () => {
    const { id, title } = await publishListing(server, owner);
    await updateListing(owner, id, { status: 'paused', title: 'A private title' });
    expect((await getRow(id)).publicSummary).toMatchObject({ title });
  });

  test('deleting clears the address and the true point', async () => {
    const { id } = await insertListing(server, owner);
    await owner.api.request(listingEndpoints.deleteListing, { params: { id } });
    expect(await getRow(id)).toMatchObject({
      status: 'removed',
      addressText: '',
      lat: null,
      lon: null,
    });
  });
});

describe('expiry', () => {
  test('a listing is active until midnight at its campus', async () => {
    // Phoenix is UTC-7 all year, as California is in August.
    const campus = await createCampus(server, { timeZone: 'America/Phoenix' });
    const poster = await createStudent(server, { campus });
    const availableTo = addDays(getDateInTimeZone(server.clock.now(), campus.timeZone), 1);
    const { id } = await insertListing(server, poster, { ...expiredDates, availableTo });

    await server.advanceTime(
      Date.parse(`${availableTo}T18:00-07:00`) - server.clock.now().getTime(),
    );
    expect((await getOwnListing(poster, id)).status).toBe('active');
    await server.advanceTime(6 * HOUR_MS);
    expect((await getOwnListing(poster, id)).status).toBe('paused');
  });

  test('resuming an expired listing asks for a later end date', async () => {
    const { id } = await insertListing(server, owner, expiredDates);
    await expect(updateListing(owner, id, { status: 'active' })).rejects.toMatchObject({
      problem: { fields: { availableTo: 'The end date has passed. Choose a later one' } },
    });
  });
});

describe('the limit of 20 active listings', () => {
  test('with 19 active, exactly one of five concurrent publishes succeeds', async () => {
    await insertListings(19);
    const drafts = await insertListings(5, { status: 'draft' });
    const results = await Promise.allSettled(
      drafts.map(({ id }) => updateListing(owner, id, { status: 'active' })),
    );
    const failures = results.filter(({ status }) => status === 'rejected');
    expect(failures).toMatchObject(
      Array(4).fill({ reason: { problem: listingErrors.activeLimit } }),
    );
  });

  test('expired listings do not count', async () => {
    await insertListings(20, expiredDates);
    expect((await publishListing(server, owner)).status).toBe('active');
  });

  test('an edit that revives an expired listing counts', async () => {
    await insertListings(20);
    const { id } = await insertListing(server, owner, expiredDates);
    await expect(updateListing(owner, id, { availableTo: '2099-01-01' })).rejects.toMatchObject({
      problem: listingErrors.activeLimit,
    });
  });
});

describe('a hidden listing', () => {
  const hiddenReason = 'Asks for a wire transfer';

  test('cannot be resumed', async () => {
    const { id } = await insertListing(server, owner, { hiddenReason, status: 'paused' });
    await expect(updateListing(owner, id, { status: 'active' })).rejects.toMatchObject({
      problem: listingErrors.hidden,
    });
  });

  test('stays hidden after an edit', async () => {
    const { id } = await insertListing(server, owner, { hiddenReason });
    expect(await updateListing(owner, id, { title: 'A new title' })).toMatchObject({
      hiddenReason,
    });
  });

  test('cannot be posted again', async () => {
    const { id } = await insertListing(server, owner, { hiddenReason, status: 'rented' });
    await expect(copyListing(id)).rejects.toMatchObject({ problem: listingErrors.hidden });
  });
});

describe('Post again', () => {
  test('makes a draft with the same content and public point', async () => {
    const { id, title, addressText, approxLat, approxLon } = await publishListing(server, owner);
    await updateListing(owner, id, { status: 'rented' });
    expect(await copyListing(id)).toMatchObject({
      status: 'draft',
      title,
      addressText,
      approxLat,
      approxLon,
    });
  });

  test('copies the photo files, so they outlive the original', async () => {
    const { id } = await insertListing(server, owner, { status: 'rented' });
    const draft = await copyListing(id);
    await owner.api.request(listingEndpoints.deleteListing, { params: { id } });
    await server.waitForJobs();
    expect((await fetch(draft.photos[0].url, { method: 'HEAD' })).status).toBe(200);
  });

  test('keeps every photo in its order', async () => {
    const uploads = await Promise.all(Array.from({ length: MAX_PHOTOS }, () => createTestPhoto()));
    const listing = await publishListing(server, owner, {}, uploads);
    await updateListing(owner, listing.id, { status: 'rented' });

    const draft = await copyListing(listing.id);

    expect(draft.photos).toMatchObject(
      listing.photos.map(({ id, blurhash }) => ({ id, blurhash })),
    );
  });

  test('drops dates that have passed', async () => {
    const { id } = await insertListing(server, owner, { ...expiredDates, status: 'rented' });
    expect(await copyListing(id)).toMatchObject({ availableFrom: null, availableTo: null });
  });

  test('returns the same draft to a retry', async () => {
    const { id } = await insertListing(server, owner, { status: 'rented' });
    const draft = await copyListing(id);
    expect(await copyListing(id, draft.id)).toEqual(draft);
  });
});
