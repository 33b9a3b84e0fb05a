import { DAY_MS } from '@quadlet/core/dates';
import { listingEndpoints } from '@quadlet/core/listings/endpoints';
import { createStudent, type TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { getListing, insertListing, updateListing } from '@quadlet/dev/testing/fixtures/listings';
import { registerDevice } from '@quadlet/dev/testing/fixtures/notifications';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';

const server = setUpTestServer();
let owner: TestStudent;

beforeEach(async () => {
  owner = await createStudent(server);
});

async function sendRemindersAfterDays(dayCount: number) {
  await server.advanceTime(dayCount * DAY_MS);
  await server.runScheduledJob('send_listing_reminders');
}

test('after 21 days the poster gets a push that opens the confirmation', async () => {
  const device = await registerDevice(server, owner);
  const { id } = await insertListing(server, owner);
  await sendRemindersAfterDays(21);
  expect(await device.getPushes()).toMatchObject([
    { title: 'Still available?', link: { screen: 'confirm-listing', id } },
  ]);
});

test('the poster gets one mail, however often the job runs', async () => {
  const { id } = await insertListing(server, owner);
  await sendRemindersAfterDays(21);
  await sendRemindersAfterDays(1);
  expect(await server.getMails(owner.email)).toMatchObject([
    { subject: 'Still available?', text: expect.stringContaining(`/open/confirm-listing/${id}`) },
  ]);
});

test('an edit restarts the 21 days', async () => {
  const { id } = await insertListing(server, owner);
  await sendRemindersAfterDays(20);
  await updateListing(owner, id, { priceMonthly: 950 });
  await sendRemindersAfterDays(20);
  expect(await server.getMails(owner.email)).toEqual([]);
});

test.each([
  { status: 'paused' },
  { hiddenReason: 'Scam' },
  { availableFrom: '2020-06-01', availableTo: '2020-08-15' },
] as const)('a listing with %j causes no reminder', async (overrides) => {
  await insertListing(server, owner, overrides);
  await sendRemindersAfterDays(21);
  expect(await server.getMails(owner.email)).toEqual([]);
});

test('a listing becomes stale a week after an unanswered reminder', async () => {
  const { id } = await insertListing(server, owner);
  await sendRemindersAfterDays(21);
  await server.advanceTime(6 * DAY_MS);
  expect((await getListing(owner, id)).isStale).toBe(false);
  await server.advanceTime(DAY_MS);
  expect((await getListing(owner, id)).isStale).toBe(true);
});

test('confirming clears the stale mark', async () => {
  const { id } = await insertListing(server, owner, { confirmationRequestedAt: '2020-01-01' });
  await owner.api.request(listingEndpoints.confirmListing, { params: { id } });
  expect((await getListing(owner, id)).isStale).toBe(false);
});
