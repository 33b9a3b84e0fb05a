import { chatEndpoints } from '@quadlet/core/chat/endpoints';
import { MINUTE_MS } from '@quadlet/core/dates';
import { notificationEndpoints } from '@quadlet/core/notifications/endpoints';
import type { TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { createConversation, sendMessage } from '@quadlet/dev/testing/fixtures/chat';
import { connectChat } from '@quadlet/dev/testing/fixtures/chat-socket';
import { registerDevice } from '@quadlet/dev/testing/fixtures/notifications';
import { blockUser } from '@quadlet/dev/testing/fixtures/safety';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { randomUUID } from 'node:crypto';
import { banUser } from '../safety/sanctions';
import { READ_RECEIPT_TIMEOUT_MS } from './message-notifications';
import { buildUnsubscribeUrl } from './unsubscribe-page';

const server = setUpTestServer();

let poster: TestStudent;
let seeker: TestStudent;
let conversationId: string;

beforeEach(async () => {
  ({ poster, seeker, conversationId } = await createConversation(server));
});

const sendToPoster = (text = 'Is it free?') => sendMessage(server, seeker, conversationId, text);
const advanceToPushTime = () => server.advanceTime(READ_RECEIPT_TIMEOUT_MS);

async function advanceToMailTime() {
  await advanceToPushTime();
  await server.advanceTime(15 * MINUTE_MS);
}

async function markReadByPoster(sequence: number) {
  const chat = await connectChat(server, poster);
  await chat.markRead(conversationId, sequence);
}

async function setMutedByPoster(isMuted: boolean) {
  await poster.api.request(chatEndpoints.updateConversation, {
    params: { id: conversationId },
    body: { isMuted },
  });
}

describe('message push', () => {
  let device: Awaited<ReturnType<typeof registerDevice>>;

  beforeEach(async () => {
    device = await registerDevice(server, poster);
  });

  test('names the sender and links to the conversation', async () => {
    await sendToPoster('Is it free?');
    await advanceToPushTime();

    expect(await device.getPushes()).toEqual([
      { title: 'Sam', body: 'Is it free?', link: { screen: 'conversation', id: conversationId } },
    ]);
  });

  test('is sent to a recipient whose socket is open but reports no read', async () => {
    await connectChat(server, poster);
    await sendToPoster();
    await advanceToPushTime();

    expect(await device.getPushes()).toHaveLength(1);
  });

  test('is sent once when the sender retries the message', async () => {
    const chat = await connectChat(server, seeker);
    const messageId = randomUUID();
    await chat.sendMessage(conversationId, 'Is it free?', messageId);
    await chat.sendMessage(conversationId, 'Is it free?', messageId);
    await advanceToPushTime();

    expect(await device.getPushes()).toHaveLength(1);
  });

  test('truncates 2,000 Chinese characters', async () => {
    await sendToPoster('租'.repeat(2000));
    await advanceToPushTime();

    expect(await device.getPushes()).toMatchObject([{ body: `${'租'.repeat(299)}…` }]);
  });

  test('is skipped for a message that was read', async () => {
    await markReadByPoster((await sendToPoster()).sequence);
    await advanceToPushTime();

    expect(await device.getPushes()).toEqual([]);
  });

  test('is not retried once the message has been read', async () => {
    server.push.resultByToken.set(device.token, { status: 'retry', reason: '', retryAfterMs: 0 });
    const { sequence } = await sendToPoster();
    await advanceToPushTime();

    await markReadByPoster(sequence);
    await server.advanceTime(MINUTE_MS);

    expect(await device.getPushes()).toHaveLength(1);
  });

  test('is retried while the message is unread', async () => {
    server.push.resultByToken.set(device.token, { status: 'retry', reason: '', retryAfterMs: 0 });
    await sendToPoster();
    await advanceToPushTime();

    server.push.resultByToken.delete(device.token);
    await server.advanceTime(MINUTE_MS);

    expect(await device.getPushes()).toHaveLength(2);
  });

  test('is skipped when the sender has since been banned', async () => {
    await sendToPoster();
    await banUser(server.db, seeker.id, server.clock.now());
    await advanceToPushTime();

    expect(await device.getPushes()).toEqual([]);
  });

  test('is skipped for a muted conversation', async () => {
    await markReadByPoster((await sendToPoster()).sequence);
    await setMutedByPoster(true);
    await sendToPoster('Are you there?');
    await advanceToPushTime();

    expect(await device.getPushes()).toEqual([]);
  });

  test('is skipped when the recipient has since blocked the sender', async () => {
    await sendToPoster();
    await blockUser(poster, seeker);
    await advanceToPushTime();

    expect(await device.getPushes()).toEqual([]);
  });
});

describe('unread mail', () => {
  test('is sent after 15 minutes and not before', async () => {
    await sendToPoster();
    await advanceToPushTime();

    await server.advanceTime(14 * MINUTE_MS);
    expect(await server.getMails(poster.email)).toEqual([]);
    await server.advanceTime(MINUTE_MS);
    expect(await server.getMails(poster.email)).toMatchObject([
      {
        subject: 'Sam sent you a message',
        links: expect.arrayContaining([`${server.url}/open/conversation/${conversationId}`]),
      },
    ]);
  });

  test('is not sent to a banned student', async () => {
    await sendToPoster();
    await banUser(server.db, poster.id, server.clock.now());
    await advanceToMailTime();

    expect(await server.getMails(poster.email)).toEqual([]);
  });

  test('is sent once for several unread messages', async () => {
    await sendToPoster('Hello');
    await sendToPoster('Is it free?');
    await advanceToMailTime();

    expect(await server.getMails(poster.email)).toHaveLength(1);
  });

  test('is sent again once the mailed message has been read', async () => {
    const { sequence } = await sendToPoster();
    await advanceToMailTime();
    await markReadByPoster(sequence);
    await sendToPoster();
    await advanceToMailTime();

    expect(await server.getMails(poster.email)).toHaveLength(2);
  });

  test.each([
    { pushStatus: 'sent', expectedMailCount: 0 },
    { pushStatus: 'unregistered', expectedMailCount: 1 },
  ] as const)(
    'count is $expectedMailCount after a push with the status $pushStatus',
    async ({ pushStatus, expectedMailCount }) => {
      const device = await registerDevice(server, poster);
      server.push.resultByToken.set(device.token, { status: pushStatus });
      await sendToPoster();
      await advanceToMailTime();

      expect(await server.getMails(poster.email)).toHaveLength(expectedMailCount);
    },
  );

  test('is skipped for a message that was read during the delay', async () => {
    const { sequence } = await sendToPoster();
    await advanceToPushTime();
    await markReadByPoster(sequence);
    await advanceToMailTime();

    expect(await server.getMails(poster.email)).toEqual([]);
  });

  test('is skipped for a message that arrived while its conversation was muted', async () => {
    await sendToPoster();
    await setMutedByPoster(true);
    await advanceToPushTime();
    await setMutedByPoster(false);
    await advanceToMailTime();

    expect(await server.getMails(poster.email)).toEqual([]);
  });

  test('is skipped when unreadMailEnabled is false', async () => {
    await poster.api.request(notificationEndpoints.updateNotificationSettings, {
      body: { unreadMailEnabled: false },
    });
    await sendToPoster();
    await advanceToMailTime();

    expect(await server.getMails(poster.email)).toEqual([]);
  });

  test('has the headers for one-click unsubscribe', async () => {
    await sendToPoster();
    await advanceToMailTime();

    const [mail] = await server.getMails(poster.email);
    expect(mail?.headers).toMatchObject({
      'list-unsubscribe': expect.stringContaining(
        `<${buildUnsubscribeUrl(server.config, poster.id)}>`,
      ),
      'list-unsubscribe-post': 'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
    });
  });
});
