import { chatEndpoints } from '@quadlet/core/chat/endpoints';
import {
  createSession,
  createStudent,
  type TestSession,
} from '@quadlet/dev/testing/fixtures/accounts';
import { createConversation, sendMessage } from '@quadlet/dev/testing/fixtures/chat';
import { connectChat } from '@quadlet/dev/testing/fixtures/chat-socket';
import { registerDevice } from '@quadlet/dev/testing/fixtures/notifications';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { randomUUID } from 'node:crypto';
import { READ_RECEIPT_TIMEOUT_MS } from '../notifications/message-notifications';

const server = setUpTestServer();

function getThread({ api }: TestSession, id: string, before?: number) {
  return api.request(chatEndpoints.listMessages, { params: { id }, query: { before } });
}

async function getUnreadCount({ api }: TestSession) {
  return (await api.request(chatEndpoints.getUnreadCount)).unreadCount;
}

describe('sending', () => {
  it.each([
    ['a short text', 'Is it free?'],
    ['markup and SQL', `<script>alert(1)</script>'; -- 100% _\n"a\\b"`],
    ['2,000 Chinese characters', '房'.repeat(2000)],
    ['2,000 emoji, which exceed one NOTIFY payload', '🏠'.repeat(2000)],
  ])('delivers and stores %s unchanged', async (_name, text) => {
    const { seeker, poster, conversationId } = await createConversation(server);
    const posterChat = await connectChat(server, poster);

    const message = await sendMessage(server, seeker, conversationId, text);

    expect(message.text).toBe(text);
    expect(await posterChat.waitForFrame(({ type }) => type === 'message')).toMatchObject({
      message,
    });
    expect((await getThread(poster, conversationId)).messages).toEqual([message]);
  });

  it("delivers to the sender's other device", async () => {
    const { seeker, conversationId } = await createConversation(server);
    const tablet = await connectChat(server, await createSession(server, seeker.id));

    const message = await sendMessage(server, seeker, conversationId, 'Hello');

    expect(await tablet.waitForFrame(({ type }) => type === 'message')).toMatchObject({ message });
  });

  it('numbers a burst in the order that it was sent', async () => {
    const { seeker, conversationId } = await createConversation(server);
    const chat = await connectChat(server, seeker);
    const expectedSequences = Array.from({ length: 30 }, (_, index) => index + 1);

    const messages = await Promise.all(
      expectedSequences.map(() => chat.sendMessage(conversationId, 'Hello')),
    );

    expect(messages.map((message) => message.sequence)).toEqual(expectedSequences);
  });

  it('stores and pushes a retried message once', async () => {
    const { seeker, poster, conversationId } = await createConversation(server);
    const device = await registerDevice(server, poster);
    const chat = await connectChat(server, seeker);
    const message = await chat.sendMessage(conversationId, 'Hello');
    await server.advanceTime(READ_RECEIPT_TIMEOUT_MS);

    const retried = await chat.sendMessage(conversationId, 'Hello', message.id);
    await server.advanceTime(READ_RECEIPT_TIMEOUT_MS);

    expect(retried).toEqual(message);
    expect(await getUnreadCount(poster)).toBe(1);
    expect(await device.getPushes()).toHaveLength(1);
  });

  it("does not return another student's message for a reused id", async () => {
    const first = await createConversation(server);
    const second = await createConversation(server);
    const { id } = await sendMessage(server, first.seeker, first.conversationId, 'Private');
    const chat = await connectChat(server, second.seeker);

    await expect(chat.sendMessage(second.conversationId, 'Hello', id)).rejects.toMatchObject({
      problem: { code: 'message_id_taken' },
    });
  });

  it.each([
    ['only spaces', ' \n '],
    ['2,001 characters', 'a'.repeat(2001)],
    ['a NUL byte', 'a\0b'],
    ['a lone surrogate', 'a\ud800'],
  ])('refuses %s and names the field', async (_name, text) => {
    const { seeker, conversationId } = await createConversation(server);

    await expect(sendMessage(server, seeker, conversationId, text)).rejects.toMatchObject({
      problem: { status: 400, fields: { 'content.text': expect.any(String) } },
    });
  });

  it('answers a non-member as it answers an unknown conversation', async () => {
    const { seeker, conversationId } = await createConversation(server);
    const chat = await connectChat(server, await createStudent(server, { campus: seeker.campus }));
    const notFound = { problem: { code: 'not_found' } };

    await expect(chat.sendMessage(conversationId, 'Hello')).rejects.toMatchObject(notFound);
    await expect(chat.sendMessage(randomUUID(), 'Hello')).rejects.toMatchObject(notFound);
  });
});

describe('read state', () => {
  async function createUnreadMessages() {
    const conversation = await createConversation(server);
    const seekerChat = await connectChat(server, conversation.seeker);
    const posterChat = await connectChat(server, conversation.poster);
    for (const text of ['One', 'Two', 'Three']) {
      await seekerChat.sendMessage(conversation.conversationId, text);
    }
    return { ...conversation, seekerChat, posterChat };
  }

  it("counts only the other member's messages as unread", async () => {
    const { seeker, poster, posterChat, conversationId } = await createUnreadMessages();

    await posterChat.sendMessage(conversationId, 'Reply');
    await posterChat.markRead(conversationId, 1);

    expect([await getUnreadCount(poster), await getUnreadCount(seeker)]).toEqual([2, 1]);
  });

  it("reports a read to the sender and to the reader's other device", async () => {
    const { poster, seekerChat, posterChat, conversationId } = await createUnreadMessages();
    const tablet = await connectChat(server, await createSession(server, poster.id));
    const expectedFrame = { type: 'read', conversationId, userId: poster.id, sequence: 3 };

    await posterChat.markRead(conversationId, 3);

    expect(await seekerChat.waitForFrame(({ type }) => type === 'read')).toEqual(expectedFrame);
    expect(await tablet.waitForFrame(({ type }) => type === 'read')).toEqual(expectedFrame);
  });

  it('does not mark a future message as read', async () => {
    const { poster, posterChat, conversationId } = await createUnreadMessages();

    await posterChat.markRead(conversationId, 99);

    expect((await getThread(poster, conversationId)).readSequences[poster.id]).toBe(3);
  });

  it('does not move back for a late report', async () => {
    const { poster, posterChat, conversationId } = await createUnreadMessages();
    await posterChat.markRead(conversationId, 3);

    posterChat.sendFrame({ type: 'read', conversationId, sequence: 1 });
    await posterChat.sendMessage(conversationId, 'Committed after the late report');

    expect(await getUnreadCount(poster)).toBe(0);
  });
});

describe('history', () => {
  it('pages back from the newest message', async () => {
    const { seeker, conversationId } = await createConversation(server);
    const chat = await connectChat(server, seeker);
    const sent = await Promise.all(
      Array.from({ length: 60 }, () => chat.sendMessage(conversationId, 'Hello')),
    );

    expect((await getThread(seeker, conversationId)).messages).toEqual(sent.slice(10));
    expect((await getThread(seeker, conversationId, 11)).messages).toEqual(sent.slice(0, 10));
  });

  it('is hidden from a non-member', async () => {
    const { seeker, conversationId } = await createConversation(server);
    const classmate = await createStudent(server, { campus: seeker.campus });

    await expect(getThread(classmate, conversationId)).rejects.toMatchObject({
      problem: { status: 404 },
    });
  });
});
