import { DAY_MS } from '@quadlet/core/dates';
import { createStudent, deleteAccount } from '@quadlet/dev/testing/fixtures/accounts';
import { createCampus } from '@quadlet/dev/testing/fixtures/campuses';
import { createConversation, createEnquiry, sendMessage } from '@quadlet/dev/testing/fixtures/chat';
import { insertListing, updateListing } from '@quadlet/dev/testing/fixtures/listings';
import type { TestServer } from '@quadlet/dev/testing/test-server';
import { getMessageInput, getMessageList, getChatLaunchOptions } from '../support/chat';
import { getButton, getText, openTab, updateDeviceSettings } from '../support/device';
import { chooseListingAction } from '../support/editor';
import { expect, test } from '../support/test';

test(
  'a viewing is agreed across two time zones',
  { tag: '@roommates' },
  async ({ server, openDevice }) => {
    // Neither zone has daylight saving time, so they are always 16 hours apart.
    const campus = await createCampus(server, { timeZone: 'America/Phoenix' });
    const poster = await createStudent(server, { campus });
    const listing = await insertListing(server, poster);
    const { seeker, conversationId } = await createEnquiry(server, poster, listing.id, 'Yuki');
    const launchOptions = getChatLaunchOptions(conversationId);
    const seekerPhone = await openDevice(seeker, { ...launchOptions, timezoneId: 'Asia/Tokyo' });
    const posterPhone = await openDevice(poster, { ...launchOptions, timezoneId: campus.timeZone });

    await getButton(seekerPhone, 'Propose a viewing').click();
    await seekerPhone.getByRole('radio', { name: 'By video' }).click();
    await seekerPhone.getByRole('checkbox', { name: '5:00 PM' }).click();
    await seekerPhone.getByRole('checkbox', { name: '6:30 PM' }).click();
    await getButton(seekerPhone, 'Send proposal').click();
    await getButton(posterPhone, /^Accept .* 6:30 PM MST/).click();

    await expect(getMessageList(seekerPhone)).toContainText(
      /Confirmed.*6:30 PM MST.*10:30 AM for you/,
    );
    await expect(getMessageList(posterPhone)).toContainText(/Confirmed.*6:30 PM MST/);
    await expect(getMessageList(posterPhone)).not.toContainText('for you');

    await getButton(posterPhone, 'Insert address').click();
    await getButton(posterPhone, 'Send').click();
    await expect(getMessageList(seekerPhone).getByText(listing.addressText)).toBeInViewport();
  },
);

test(
  'closing a listing tells everyone but the new roommate',
  { tag: '@roommates' },
  async ({ server, openDevice }) => {
    const poster = await createStudent(server);
    const listing = await insertListing(server, poster, { type: 'roommate' });
    for (const name of ['Lena', 'Omar', 'Yuki'])
      await createEnquiry(server, poster, listing.id, name);
    const phone = await openDevice(poster);

    await chooseListingAction(phone, listing.title, 'Found a roommate');
    await phone
      .getByRole('alertdialog', { name: 'Close this listing?' })
      .getByRole('button', { name: 'Found a roommate' })
      .click();
    await phone.getByRole('switch', { name: 'Yuki' }).click();
    await getButton(phone, 'Send to 2 people').click();

    await openTab(phone, 'Chats');
    await expect(getButton(phone, /^Lena/)).toContainText("I've found a roommate");
    await expect(getButton(phone, /^Omar/)).toContainText("I've found a roommate");
    await expect(getButton(phone, /^Yuki/)).toContainText('Hello from Yuki');
  },
);

test.describe('a seeker who has proposed a viewing', () => {
  async function createProposal(server: TestServer) {
    const { seeker, conversationId } = await createConversation(server);
    const times = [new Date(Date.now() + DAY_MS).toISOString()];
    await sendMessage(server, seeker, conversationId, {
      kind: 'propose_viewing',
      mode: 'video',
      times,
    });
    return { seeker, launchOptions: getChatLaunchOptions(conversationId) };
  }

  test("has none of the poster's actions", async ({ server, openDevice }) => {
    const { seeker, launchOptions } = await createProposal(server);

    const phone = await openDevice(seeker, launchOptions);

    await expect(getMessageList(phone).getByRole('button')).toHaveText(['Cancel viewing']);
    await expect(getButton(phone, 'Insert address')).toBeHidden();
  });

  test('sees it as expired once its times have passed', async ({ server, openDevice }) => {
    const { seeker, launchOptions } = await createProposal(server);
    const phone = await openDevice(seeker, launchOptions);

    await phone.clock.setSystemTime(Date.now() + 2 * DAY_MS);
    await phone.reload();

    await expect(getMessageList(phone)).toContainText('Expired');
  });
});

test("a rented listing's chat offers the closing message again", async ({ server, openDevice }) => {
  const { poster, seeker, listing, conversationId } = await createConversation(server);
  await sendMessage(server, seeker, conversationId, 'Is it free?');
  await updateListing(poster, listing.id, { status: 'rented' });
  const phone = await openDevice(poster, getChatLaunchOptions(conversationId));

  await getButton(phone, 'Tell everyone').click();

  await expect(getButton(phone, 'Send to 1 person')).toBeVisible();
});

test('a poster narrows Chats to one listing and archives a chat', async ({
  server,
  openDevice,
}) => {
  const poster = await createStudent(server);
  const studio = await insertListing(server, poster, { title: 'Small studio' });
  const loft = await insertListing(server, poster, { title: 'Large loft' });
  await createEnquiry(server, poster, studio.id, 'Lena');
  await createEnquiry(server, poster, loft.id, 'Omar');
  const phone = await openDevice(poster);
  // A push would cover the header.
  await updateDeviceSettings(phone, { notifications: 'denied' });
  await openTab(phone, 'Chats');

  await phone.getByRole('radio', { name: 'Small studio' }).click();
  await expect(getButton(phone, /^(Lena|Omar)/)).toHaveText([/Lena/]);

  await getButton(phone, /^Lena/).click();
  await getButton(phone, 'Chat options').click();
  await getButton(phone, 'Archive').click();
  await expect(getText(phone, 'No chats about this listing')).toBeVisible();
  await getButton(phone, 'Show archived chats').click();
  await expect(getButton(phone, /^Lena/)).toBeVisible();
});

test('a chat with a deleted account is readable and takes no message', async ({
  server,
  openDevice,
}) => {
  const poster = await createStudent(server);
  const listing = await insertListing(server, poster);
  const { seeker } = await createEnquiry(server, poster, listing.id, 'Lena');
  await deleteAccount(poster);
  const phone = await openDevice(seeker);

  await openTab(phone, 'Chats');
  await getButton(phone, /^Deleted user/).click();

  await expect(getMessageList(phone)).toContainText('Hello from Lena');
  await expect(getMessageInput(phone)).not.toBeEditable();
  await expect(getButton(phone, 'Send')).toBeDisabled();
});
