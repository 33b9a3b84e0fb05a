import type { TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { createConversation, sendMessage } from '@quadlet/dev/testing/fixtures/chat';
import { connectChat } from '@quadlet/dev/testing/fixtures/chat-socket';
import { createMemoryStorage } from '@quadlet/dev/testing/memory-storage';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { randomUUID } from 'node:crypto';
import waitFor from 'p-wait-for';
import { WebSocket } from 'ws';
import { createChatClient, type ChatClient } from './chat-client';
import { getThread, type ChatState } from './chat-state';

const server = setUpTestServer();
const clients: ChatClient[] = [];
const content = { kind: 'text', text: 'Is it free?' } as const;

afterEach(() => {
  for (const client of clients.splice(0)) {
    client.disconnect();
    for (const { id } of client.store.getState().outbox) client.discardMessage(id);
  }
});

function createDevice({ id: userId, api, token }: TestStudent, storage = createMemoryStorage()) {
  const sockets: WebSocket[] = [];
  class RecordedWebSocket extends WebSocket {
    constructor(url: string) {
      super(url);
      sockets.push(this);
    }
  }
  const client = createChatClient({
    WebSocket: RecordedWebSocket,
    serverUrl: server.url,
    token,
    userId,
    api,
    storage,
    createId: randomUUID,
  });
  clients.push(client);
  const waitForState = (isReached: (state: ChatState) => boolean) =>
    waitFor(() => isReached(client.store.getState()));
  return { client, sockets, storage, waitForState };
}

function getTexts(client: ChatClient, conversationId: string): string[] {
  return getThread(client.store.getState(), conversationId).messages.map(({ text }) => text);
}

it.each([3, 120])('catches up on %i messages that arrived while disconnected', async (count) => {
  const { seeker, poster, conversationId } = await createConversation(server);
  const seekerChat = await connectChat(server, seeker);
  await seekerChat.sendMessage(conversationId, 'First');
  const { client, waitForState } = createDevice(poster);
  client.watchThread(conversationId);
  await waitForState((state) => state.catchUpStatuses[conversationId] === 'complete');
  const missedTexts = Array.from({ length: count }, (_, index) => `Missed ${index}`);
  await Promise.all(missedTexts.map((text) => seekerChat.sendMessage(conversationId, text)));

  client.connect();
  await waitForState((state) => getThread(state, conversationId).messages.length > count);

  expect(getTexts(client, conversationId)).toEqual(['First', ...missedTexts]);
});

it('sends a message that was written while connecting', async () => {
  const { seeker, conversationId } = await createConversation(server);
  const { client, waitForState } = createDevice(seeker);

  client.connect();
  client.sendMessage(conversationId, content);
  await waitForState(({ outbox }) => outbox.length === 0);

  expect(getTexts(client, conversationId)).toEqual([content.text]);
});

it('clears the failed mark of a stored message whose acknowledgement was lost', async () => {
  const { seeker, poster, conversationId } = await createConversation(server);
  const posterChat = await connectChat(server, poster);
  const { client, sockets, waitForState } = createDevice(seeker);
  client.connect();
  await waitForState(({ isConnected }) => isConnected);
  sockets[0]?.removeAllListeners('message');
  client.sendMessage(conversationId, content);
  await posterChat.waitForFrame(({ type }) => type === 'message');

  sockets[0]?.terminate();
  await waitForState(({ outbox }) => outbox.length === 0);

  expect(getTexts(client, conversationId)).toEqual([content.text]);
});

it('reports a message that was read while disconnected', async () => {
  const { seeker, poster, conversationId } = await createConversation(server);
  await sendMessage(server, seeker, conversationId, content);
  const seekerChat = await connectChat(server, seeker);
  const { client } = createDevice(poster);

  client.markRead(conversationId, 1);
  client.connect();

  expect(await seekerChat.waitForFrame(({ type }) => type === 'read')).toMatchObject({
    userId: poster.id,
    sequence: 1,
  });
});

describe('after a restart with an unsent message', () => {
  async function restartDevice() {
    const { seeker, conversationId } = await createConversation(server);
    const { client, storage } = createDevice(seeker);
    const id = client.sendMessage(conversationId, content);
    await waitFor(async () => (await storage.getAllKeys()).length > 0);
    const device = createDevice(seeker, storage);
    device.client.connect();
    await device.waitForState(({ isConnected }) => isConnected);
    return { ...device, id, conversationId };
  }

  it('shows it as failed', async () => {
    const { client, id } = await restartDevice();

    expect(client.store.getState().outbox).toMatchObject([{ id, content, status: 'failed' }]);
  });

  it('sends it with the same id on a retry', async () => {
    const { client, id, conversationId, waitForState } = await restartDevice();

    client.retryMessage(id);
    await waitForState(({ outbox }) => outbox.length === 0);

    expect(getThread(client.store.getState(), conversationId).messages).toMatchObject([{ id }]);
  });

  it('removes the storage key once the outbox is empty', async () => {
    const { client, id, storage } = await restartDevice();

    client.discardMessage(id);

    expect(await storage.getAllKeys()).toEqual([]);
  });
});
