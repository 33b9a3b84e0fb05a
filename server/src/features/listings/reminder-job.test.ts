import { DAY_MS } from '@quadlet/core/dates';
import { listingEndpoints } from '@quadlet/core/listings/endpoints';
import { notificationEndpoints } from '@quadlet/core/notifications/endpoints';
import { createStudent, type TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { createEnquiry, sendMessage } from '@quadlet/dev/testing/fixtures/chat';
import { getListing, insertListing, updateListing } from '@quadlet/dev/testing/fixtures/listings';
import { registerDevice } from '@quadlet/dev/testing/fixtures/notifications';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';

const server = setUpTestServer();
const reminderMail = expect.objectContaining({ subject: 'Still available?' });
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

test("the poster's reply in a chat restarts the 21 days", async () => {
  const { id } = await insertListing(server, owner);
  const { conversationId } = await createEnquiry(server, owner, id, 'Sam');
  await sendRemindersAfterDays(20);
  await sendMessage(server, owner, conversationId, 'Yes, it is');
  await sendRemindersAfterDays(20);
  expect(await server.getMails(owner.email)).not.toContainEqual(reminderMail);
  await sendRemindersAfterDays(1);
  expect(await server.getMails(owner.email)).toContainEqual(reminderMail);
});

test("a seeker's message does not restart the 21 days", async () => {
  const { id } = await insertListing(server, owner);
  await sendRemindersAfterDays(20);
  await createEnquiry(server, owner, id, 'Sam');
  await sendRemindersAfterDays(1);
  expect(await server.getMails(owner.email)).toContainEqual(reminderMail);
});

test.each([
  { settings: { listingRemindersEnabled: false }, expectedMails: [] },
  { settings: { pushEnabled: false }, expectedMails: [reminderMail] },
])('the mail follows the settings $settings', async ({ settings, expectedMails }) => {
  await owner.api.request(notificationEndpoints.updateNotificationSettings, { body: settings });
  await insertListing(server, owner);
  await sendRemindersAfterDays(21);
  expect(await server.getMails(owner.email)).toEqual(expectedMails);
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
