import { createSession } from '@quadlet/dev/testing/fixtures/accounts';
import { createConversation, createEnquiry, sendMessage } from '@quadlet/dev/testing/fixtures/chat';
import { connectChat } from '@quadlet/dev/testing/fixtures/chat-socket';
import { waitForDeviceToken } from '@quadlet/dev/testing/fixtures/notifications';
import {
  getMessageInput,
  getMessageList,
  getChatLaunchOptions,
  submitMessage,
} from '../support/chat';
import {
  getButton,
  getHeading,
  getNotification,
  getText,
  readDeviceStorage,
  updateDeviceSettings,
} from '../support/device';
import { expect, test } from '../support/test';

test('a message to a locked phone stays unread until it is shown', async ({
  server,
  openDevice,
}) => {
  const { seeker, poster, conversationId } = await createConversation(server);
  const seekerPhone = await openDevice(seeker, getChatLaunchOptions(conversationId));
  await expect(getMessageInput(seekerPhone)).toHaveValue('Hi Priya! Is this still available?');
  await getButton(seekerPhone, 'Send').click();
  const posterPhone = await openDevice(poster, getChatLaunchOptions(conversationId));
  const posterTablet = await openDevice(await createSession(server, poster.id));
  await expect(getMessageList(seekerPhone)).toContainText('Read');

  await updateDeviceSettings(posterPhone, { isInBackground: true });
  await submitMessage(seekerPhone, 'Is it furnished?');
  await expect(posterTablet.getByRole('tab', { name: 'Chats, 1 unread' })).toBeVisible();
  await expect(getMessageList(seekerPhone)).toContainText('Sent');

  await updateDeviceSettings(posterPhone, { isInBackground: false });
  await expect(getMessageList(seekerPhone)).toContainText('Read');
  await expect(posterTablet.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
});

test('a message is pushed while another screen covers its chat', async ({ server, openDevice }) => {
  const { seeker, poster, conversationId } = await createConversation(server);
  await sendMessage(server, seeker, conversationId, 'Is it free?');
  const phone = await openDevice(seeker, getChatLaunchOptions(conversationId));
  await waitForDeviceToken(server, seeker);
  await getButton(phone, /^View listing/).click();
  await expect(getButton(phone, 'Save')).toBeVisible();

  await sendMessage(server, poster, conversationId, 'It is');

  await expect(getNotification(phone)).toContainText('It is');
});

test('a tapped push opens its own chat while another is open', async ({ server, openDevice }) => {
  const { seeker, poster, listing, conversationId } = await createConversation(server);
  const otherEnquiry = await createEnquiry(server, poster, listing.id, 'Lena');
  const phone = await openDevice(poster, getChatLaunchOptions(otherEnquiry.conversationId));
  await expect(getMessageList(phone)).toContainText('Hello from Lena');
  await waitForDeviceToken(server, poster);

  await sendMessage(server, seeker, conversationId, 'Is there parking?');
  await getNotification(phone).filter({ hasText: 'Is there parking?' }).click();

  await expect(getHeading(phone, 'Sam')).toBeVisible();
  await expect(getMessageList(phone)).toContainText('Is there parking?');
});

test('a message that was cut off survives a restart and is retried by a tap', async ({
  server,
  openDevice,
}) => {
  const { seeker, conversationId } = await createConversation(server);
  const phone = await openDevice(seeker, getChatLaunchOptions(conversationId));
  let isDroppingMessages = true;
  await phone.routeWebSocket(/\/chat$/, (socket) => {
    const serverSocket = socket.connectToServer();
    socket.onMessage((frame) => {
      if (isDroppingMessages && frame.includes('"send"')) void socket.close();
      else serverSocket.send(frame);
    });
  });
  await phone.reload();
  await submitMessage(phone, 'Is it free?');
  await expect(getButton(phone, /Tap to retry/)).toBeVisible();

  isDroppingMessages = false;
  await phone.reload();
  await getButton(phone, /Tap to retry/).click();

  await expect(getMessageList(phone)).toContainText(/Is it free\?.*Sent/);
});

test('messages and typed text show after an offline restart', async ({ server, openDevice }) => {
  const { seeker, conversationId } = await createConversation(server);
  const { id } = await sendMessage(server, seeker, conversationId, 'Is it free?');
  const phone = await openDevice(seeker, getChatLaunchOptions(conversationId));
  await getMessageInput(phone).fill('And is there');
  await expect.poll(() => readDeviceStorage(phone)).toContain(id);

  await updateDeviceSettings(phone, { isAirplaneMode: true });
  await expect(getText(phone, /^Offline$/)).toBeVisible();
  await phone.route(`${server.url}/**`, (route) => route.abort());
  await phone.reload();

  await expect(getMessageList(phone)).toContainText('Is it free?');
  await expect(getMessageInput(phone)).toHaveValue('And is there');
});

test('earlier messages load on scroll, and a new one waits below', async ({
  server,
  openDevice,
}) => {
  const { seeker, poster, conversationId } = await createConversation(server);
  const chat = await connectChat(server, seeker);
  await Promise.all(
    Array.from({ length: 120 }, (_, index) =>
      chat.sendMessage(conversationId, `Note ${index + 1}.`),
    ),
  );
  const phone = await openDevice(poster, getChatLaunchOptions(conversationId));
  const list = getMessageList(phone);
  await expect(list.getByText('Note 120.')).toBeInViewport();

  await list.hover();
  await expect(async () => {
    await phone.mouse.wheel(0, -5000);
    await expect(list.getByText('Note 1.')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await chat.sendMessage(conversationId, 'One more');
  await getButton(phone, 'New messages').click();

  await expect(list.getByText('One more')).toBeInViewport();
});

test('a link shows where it leads before it opens', async ({ server, openDevice }) => {
  const { seeker, poster, conversationId } = await createConversation(server);
  await sendMessage(server, seeker, conversationId, 'See https://campus.edu@example.com/form');
  const phone = await openDevice(poster, getChatLaunchOptions(conversationId));

  await getMessageList(phone).getByRole('link').click();

  await expect(phone.getByRole('alertdialog', { name: 'Open example.com?' })).toBeVisible();
});
