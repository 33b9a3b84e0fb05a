import { addDays, DAY_MS } from '@quadlet/core/dates';
import { listingEndpoints, type ListingEdit } from '@quadlet/core/listings/endpoints';
import { listingErrors } from '@quadlet/core/listings/errors';
import { MAX_DRAFTS } from '@quadlet/core/listings/limits';
import { savedEndpoints } from '@quadlet/core/saved/endpoints';
import { createStudent, type TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import {
  getOwnListing,
  publishListing,
  updateListing,
} from '@quadlet/dev/testing/fixtures/listings';
import { registerDevice } from '@quadlet/dev/testing/fixtures/notifications';
import { buildAvailability } from '@quadlet/dev/testing/fixtures/search';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { randomUUID } from 'node:crypto';

const server = setUpTestServer();
let owner: TestStudent;

beforeEach(async () => {
  owner = await createStudent(server);
});

function createDraft(body: ListingEdit, id: string = randomUUID()) {
  return owner.api.request(listingEndpoints.createListing, { params: { id }, body });
}

describe('drafts', () => {
  test('a draft may be incomplete', async () => {
    expect(await createDraft({ title: 'Hi' })).toMatchObject({ status: 'draft', title: 'Hi' });
  });

  test('a POST that asks for `active` is refused without a photo', async () => {
    await expect(createDraft({ status: 'active' })).rejects.toHaveProperty(
      'problem.fields.photoIds',
    );
  });

  test('a repeated POST does not undo a later edit', async () => {
    const { id } = await createDraft({ title: 'First title' });
    await updateListing(owner, id, { title: 'Second title' });
    expect(await createDraft({ title: 'First title' }, id)).toMatchObject({
      title: 'Second title',
    });
  });

  test("a POST to another student's id gets a 404", async () => {
    const { id } = await publishListing(
      server,
      await createStudent(server, { campus: owner.campus }),
    );
    await expect(createDraft({}, id)).rejects.toMatchObject({ problem: { status: 404 } });
  });

  test('the draft limit holds under concurrent requests', async () => {
    const results = await Promise.allSettled(
      Array.from({ length: MAX_DRAFTS + 2 }, () => createDraft({ title: 'Hi' })),
    );
    const failures = results.filter(({ status }) => status === 'rejected');
    expect(failures).toMatchObject(
      Array(2).fill({ reason: { problem: listingErrors.draftLimit } }),
    );
  });

  test('blank drafts do not count toward the draft limit', async () => {
    await Promise.all(Array.from({ length: MAX_DRAFTS }, () => createDraft({})));
    expect(await createDraft({ title: 'Hi' })).toMatchObject({ title: 'Hi' });
  });

  test('a blank draft is swept after a week, and a saved one is kept', async () => {
    const blankDraft = await createDraft({});
    const savedDraft = await createDraft({ title: 'Saved' });
    await server.advanceTime(8 * DAY_MS);
    await server.runScheduledJob('sweep_blank_drafts');
    await expect(getOwnListing(owner, blankDraft.id)).rejects.toMatchObject({
      problem: { status: 404 },
    });
    expect(await getOwnListing(owner, savedDraft.id)).toEqual(savedDraft);
  });

  test.each([
    ['priceMonthly', 0],
    ['priceMonthly', 950.5],
    ['priceMonthly', 20_001],
    ['bedrooms', 11],
    ['bathrooms', 1.25],
    ['title', 'a\0b'],
    ['description', '\ud800'],
    ['availableFrom', '2027-02-30'],
    ['lat', 91],
  ])('%s = %j is refused by name', async (field, value) => {
    await expect(createDraft({ [field]: value })).rejects.toMatchObject({
      problem: { status: 400, fields: { [field]: expect.any(String) } },
    });
  });
});

describe('publishing', () => {
  test('every missing field is named', async () => {
    const { id } = await createDraft({ type: 'sublet', onBehalfOf: true });
    const { problem } = await updateListing(owner, id, { status: 'active' }).catch(
      (error) => error,
    );
    expect(Object.keys(problem.fields).sort()).toEqual([
      'addressText',
      'availableFrom',
      'availableTo',
      'bathrooms',
      'bedrooms',
      'onBehalfName',
      'photoIds',
      'priceMonthly',
      'title',
    ]);
  });

  test('a rental needs no end date', async () => {
    const listing = await publishListing(server, owner, { type: 'rental', availableTo: null });
    expect(listing.status).toBe('active');
  });

  test('a studio is stored with 0 bedrooms', async () => {
    expect(await publishListing(server, owner, { bedrooms: 0 })).toMatchObject({ bedrooms: 0 });
  });

  test('a room request keeps no fields that describe a place', async () => {
    const fields = { type: 'roommate', needsRoom: true, addressText: '', deposit: 500 } as const;
    expect(await publishListing(server, owner, fields)).toMatchObject({
      status: 'active',
      bedrooms: null,
      bathrooms: null,
      deposit: null,
    });
  });

  test.each([
    ['description', 'Text me at 608-555-0142', '608-555-0142'],
    ['title', 'Mail ana@example.com', 'ana@example.com'],
    ['description', 'Come to 12 Sample St any time', 'street address'],
  ])('the %s "%s" is refused with the reason', async (field, text, expectedReason) => {
    await expect(publishListing(server, owner, { [field]: text })).rejects.toMatchObject({
      problem: { fields: { [field]: expect.stringContaining(expectedReason) } },
    });
  });

  test('markup and SQL stay text', async () => {
    const description = "<script>alert(1)</script>\n'; -- 100% _";
    expect(await publishListing(server, owner, { description })).toMatchObject({ description });
  });
});

describe('editing a published listing', () => {
  test('a partial edit leaves the other fields unchanged', async () => {
    const { version, updatedAt, ...listing } = await publishListing(server, owner);
    expect(await updateListing(owner, listing.id, { priceMonthly: 850 })).toMatchObject({
      ...listing,
      priceMonthly: 850,
    });
  });

  test('a paused listing must stay complete', async () => {
    const { id } = await publishListing(server, owner);
    await updateListing(owner, id, { status: 'paused' });
    await expect(updateListing(owner, id, { priceMonthly: null })).rejects.toMatchObject({
      problem: { fields: { priceMonthly: 'Add the price per month' } },
    });
  });

  test('a start date after the stored end date is refused', async () => {
    const dates = buildAvailability('06-01', '08-15');
    const { id } = await publishListing(server, owner, dates);
    await expect(
      updateListing(owner, id, { availableFrom: addDays(dates.availableTo, 1) }),
    ).rejects.toMatchObject({
      problem: { fields: { availableTo: 'The end date must be after the start date' } },
    });
  });

  test('one of two concurrent edits of the same version gets a conflict', async () => {
    const { id, version } = await publishListing(server, owner);
    const results = await Promise.allSettled(
      [700, 800].map((priceMonthly) => updateListing(owner, id, { version, priceMonthly })),
    );
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { problem: listingErrors.staleEdit } },
    ]);
  });

  test('a price lowered while paused is announced on resuming', async () => {
    const { id } = await publishListing(server, owner, { priceMonthly: 900 });
    const seeker = await createStudent(server, { campus: owner.campus });
    const device = await registerDevice(server, seeker);
    await seeker.api.request(savedEndpoints.addFavorite, { body: { listingId: id } });

    await updateListing(owner, id, { status: 'paused', priceMonthly: 800 });
    expect(await device.getPushes()).toEqual([]);
    await updateListing(owner, id, { status: 'active' });
    expect(await device.getPushes()).toMatchObject([{ link: { screen: 'listing', id } }]);
  });

  test('a retried edit is not a conflict', async () => {
    const { id, version } = await publishListing(server, owner);
    await updateListing(owner, id, { version, priceMonthly: 700 });
    expect(await updateListing(owner, id, { version, priceMonthly: 700 })).toMatchObject({
      version: version + 1,
    });
  });
});
