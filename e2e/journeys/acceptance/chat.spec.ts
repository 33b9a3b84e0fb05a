import { createStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { createConversation, sendMessage } from '@quadlet/dev/testing/fixtures/chat';
import { insertListing } from '@quadlet/dev/testing/fixtures/listings';
import { waitForDeviceToken } from '@quadlet/dev/testing/fixtures/notifications';
import { getMessageInput, getMessageList, submitMessage } from '../../support/chat';
import {
  getButton,
  getNotification,
  getText,
  openTab,
  updateDeviceSettings,
} from '../../support/device';
import { getCard } from '../../support/search';
import { expect, test } from '../../support/test';

test(
  'check 9: a message is pushed to a poster in the background, and shows without a refresh',
  { tag: '@acceptance' },
  async ({ server, openDevice }) => {
    const poster = await createStudent(server, { displayName: 'Priya' });
    const seeker = await createStudent(server, { displayName: 'Sam', campus: poster.campus });
    const { title } = await insertListing(server, poster);
    const posterPhone = await openDevice(poster);
    await waitForDeviceToken(server, poster);
    await updateDeviceSettings(posterPhone, { isInBackground: true });
    const seekerPhone = await openDevice(seeker);
    await getCard(seekerPhone, title).click();

    await getButton(seekerPhone, 'Message').click();
    await submitMessage(seekerPhone, 'Is it free?');

    await expect(getNotification(posterPhone)).toContainText('Is it free?', { timeout: 10_000 });
    await getNotification(posterPhone).click();
    await expect(getMessageList(posterPhone)).toContainText('Is it free?');
    await submitMessage(posterPhone, 'Yes, it is');
    await expect(getMessageList(seekerPhone)).toContainText('Yes, it is');
  },
);

test(
  'check 12: in airplane mode, cached cards show and Send is disabled',
  { tag: '@acceptance' },
  async ({ server, openDevice }) => {
    const { seeker, listing, conversationId } = await createConversation(server);
    await sendMessage(server, seeker, conversationId, 'Is it free?');
    const phone = await openDevice(seeker);
    const card = getCard(phone, listing.title);
    await expect(card).toBeVisible();
    await openTab(phone, 'Chats');
    await expect(getButton(phone, /^Priya/)).toBeVisible();

    await phone.context().setOffline(true);

    await openTab(phone, 'Browse');
    await expect(card).toBeVisible();
    await expect(getText(phone, /^Offline$/)).toBeVisible();
    await openTab(phone, 'Chats');
    await getButton(phone, /^Priya/).click();
    await getMessageInput(phone).fill('Can I visit?');
    await expect(getButton(phone, 'Send')).toBeDisabled();

    await phone.context().setOffline(false);
    await expect(getButton(phone, 'Send')).toBeEnabled();
    await expect(getMessageInput(phone)).toHaveValue('Can I visit?');
  },
);
