import { buildWebLink } from '@quadlet/core/links';
import { notificationEndpoints } from '@quadlet/core/notifications/endpoints';
import { createStudent, type TestSession } from '@quadlet/dev/testing/fixtures/accounts';
import { createConversation } from '@quadlet/dev/testing/fixtures/chat';
import { hasDeviceToken, waitForDeviceToken } from '@quadlet/dev/testing/fixtures/notifications';
import { buildUnsubscribeUrl } from '@quadlet/server/features/notifications/unsubscribe-page';
import { submitMessage } from '../support/chat';
import {
  getButton,
  getHeading,
  getText,
  openLink,
  openTab,
  updateDeviceSettings,
} from '../support/device';
import { expect, test } from '../support/test';

const getSettings = ({ api }: TestSession) =>
  api.request(notificationEndpoints.getNotificationSettings);

test('the first message asks for the permission and registers the device', async ({
  server,
  openDevice,
}) => {
  const { seeker, conversationId } = await createConversation(server);
  const phone = await openDevice(seeker);
  await waitForDeviceToken(server, seeker);
  await updateDeviceSettings(phone, { notifications: 'undetermined' });
  await phone.reload();
  await expect.poll(() => hasDeviceToken(server, seeker)).toBe(false);

  await openLink(phone, buildWebLink(server.url, { screen: 'conversation', id: conversationId }));
  await submitMessage(phone, 'Is it free?');

  await expect.poll(() => hasDeviceToken(server, seeker)).toBe(true);
});

test('Profile shows "Notifications off" after the permission is revoked', async ({
  server,
  openDevice,
}) => {
  const student = await createStudent(server);
  const phone = await openDevice(student);
  await waitForDeviceToken(server, student);
  await openTab(phone, 'Profile');
  await expect(getButton(phone, 'Notification settings')).toBeVisible();

  await updateDeviceSettings(phone, { isInBackground: true, notifications: 'denied' });
  await updateDeviceSettings(phone, { isInBackground: false });

  await expect(getText(phone, 'Notifications off')).toBeVisible();
});

test('a switch in Notification settings is saved', async ({ server, openDevice }) => {
  const student = await createStudent(server);
  const phone = await openDevice(student);
  await openTab(phone, 'Profile');
  await getButton(phone, 'Notification settings').click();

  await phone.getByRole('switch', { name: 'Price drops' }).click();

  await expect.poll(() => getSettings(student)).toMatchObject({ priceDropsEnabled: false });
});

test('a switch rolls back when saving fails', async ({ server, openDevice }) => {
  const phone = await openDevice(await createStudent(server));
  await openTab(phone, 'Profile');
  await getButton(phone, 'Notification settings').click();
  const priceDropsSwitch = phone.getByRole('switch', { name: 'Price drops' });
  await expect(priceDropsSwitch).toBeChecked();
  await phone.route('**/me/notification-settings', (route) => route.abort());

  await priceDropsSwitch.click();

  await expect(getText(phone, 'Try again shortly')).toBeVisible();
  await expect(priceDropsSwitch).toBeChecked();
});

test('the unsubscribe page turns the unread mail off', async ({ server, page }) => {
  const student = await createStudent(server);
  await page.goto(buildUnsubscribeUrl(server.config, student.id));

  await page.getByRole('combobox').selectOption("Don't email me");
  await getButton(page, 'Unsubscribe').click();

  await expect(getHeading(page, "You're unsubscribed")).toBeVisible();
  expect(await getSettings(student)).toMatchObject({ unreadMailEnabled: false });
});
