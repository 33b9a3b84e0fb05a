import { createApiClient } from '@quadlet/app/client/api-client';
import { createChatClient } from '@quadlet/app/features/chat/client/chat-client';
import { chatEndpoints } from '@quadlet/core/chat/endpoints';
import type { Message } from '@quadlet/core/chat/message';
import type { TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { createConversation } from '@quadlet/dev/testing/fixtures/chat';
import { createMemoryStorage } from '@quadlet/dev/testing/memory-storage';
import type { ServerProcess } from '@quadlet/dev/testing/server-process';
import { randomUUID } from 'node:crypto';
import waitFor from 'p-wait-for';
import { WebSocket } from 'ws';
import { type Deployment, startDeployment } from './deployment';

const CONVERSATION_COUNT = 50;
const MESSAGES_PER_DEVICE = 100;
const MESSAGE_COUNT = CONVERSATION_COUNT * 2 * MESSAGES_PER_DEVICE;
const MAX_UNACKNOWLEDGED_PER_DEVICE = 3;
/** Each device reads up to this sequence, so the unread counts depend on reads and on sends. */
const READ_SEQUENCE = 60;
const TIMEOUT_MS = 300_000;

type Device = ReturnType<typeof connectDevice>;

let deployment: Deployment;
let nodes: ServerProcess[];
let storedMessages: Message[];
const devices: Device[] = [];
const acknowledgedSequenceById = new Map<string, number>();
let retryCount = 0;

function connectDevice(student: TestStudent, conversationId: string, { url }: ServerProcess) {
  const client = createChatClient({
    WebSocket,
    serverUrl: url,
    token: student.token,
    userId: student.id,
    api: createApiClient({ serverUrl: url, token: student.token }),
    storage: createMemoryStorage(),
    createId: randomUUID,
    onFrame(frame) {
      if (frame.type !== 'message') return;
      const { id, sequence } = frame.message;
      if (!acknowledgedSequenceById.has(id)) acknowledgedSequenceById.set(id, sequence);
    },
  });
  client.connect();
  client.watchThread(conversationId);
  const getMessages = () => client.store.getState().threads[conversationId]?.messages ?? [];
  const sentIds: string[] = [];
  return { student, conversationId, client, getMessages, sentIds };
}

/** Acts as the student: retries what failed, sends the next message and reads. */
function driveDevice(
  { client, conversationId, getMessages, sentIds }: Device,
  maxSentCount: number,
) {
  const { outbox, isConnected } = client.store.getState();
  if (!isConnected) return;
  for (const { id } of outbox.filter(({ status }) => status === 'failed')) {
    client.retryMessage(id);
    retryCount += 1;
  }
  if (outbox.length < MAX_UNACKNOWLEDGED_PER_DEVICE && sentIds.length < maxSentCount) {
    sentIds.push(
      client.sendMessage(conversationId, { kind: 'text', text: `Message ${sentIds.length}` }),
    );
  }
  if (getMessages().length >= READ_SEQUENCE) client.markRead(conversationId, READ_SEQUENCE);
}

function driveDevicesUntil(isFinished: () => boolean, maxSentCount = MESSAGES_PER_DEVICE) {
  return waitFor(
    () => {
      for (const device of devices) driveDevice(device, maxSentCount);
      return isFinished();
    },
    { interval: 10, timeout: TIMEOUT_MS },
  );
}

async function restartNode(index: number) {
  await nodes[index].stop('SIGKILL');
  nodes[index] = await deployment.startNode({ PORT: new URL(nodes[index].url).port });
}

async function exchangeMessagesThroughFaults() {
  const { dropConnections } = deployment.proxies.database;
  const faults = [
    () => restartNode(0),
    dropConnections,
    () => restartNode(1),
    dropConnections,
    () => Promise.all([restartNode(0), restartNode(1)]),
    dropConnections,
  ];
  const countSentMessages = () => devices.reduce((sum, { sentIds }) => sum + sentIds.length, 0);
  for (const [index, injectFault] of faults.entries()) {
    const sentRatio = (index + 1) / (faults.length + 1);
    // The cap is above the threshold, so messages are in flight when the fault is injected.
    await driveDevicesUntil(
      () => countSentMessages() >= sentRatio * MESSAGE_COUNT,
      sentRatio * MESSAGES_PER_DEVICE + 5,
    );
    await injectFault();
  }
  await driveDevicesUntil(() =>
    devices.every(({ getMessages }) => getMessages().length >= 2 * MESSAGES_PER_DEVICE),
  );
}

beforeAll(async () => {
  deployment = await startDeployment();
  nodes = [await deployment.startNode(), await deployment.startNode({ PORT: undefined })];
  for (let index = 0; index < CONVERSATION_COUNT; index += 1) {
    const { seeker, poster, conversationId } = await createConversation(deployment);
    devices.push(
      connectDevice(seeker, conversationId, nodes[0]),
      connectDevice(poster, conversationId, nodes[1]),
    );
  }
  await exchangeMessagesThroughFaults();
  storedMessages = await deployment.db
    .selectFrom('messages')
    .selectAll()
    .orderBy('sequence')
    .execute();
}, TIMEOUT_MS);

afterAll(async () => {
  for (const { client } of devices) client.disconnect();
  await deployment.stop();
});

const getIds = (messages: Message[]) => messages.map(({ id }) => id);
const getStoredThread = (conversationId: string) =>
  storedMessages.filter((message) => message.conversationId === conversationId);

describe('10,000 messages across two nodes, with SIGKILL and dropped database connections', () => {
  it('interrupts messages that are in flight', () => {
    expect(retryCount).toBeGreaterThan(0);
  });

  it('stores each message exactly once', () => {
    expect(storedMessages).toHaveLength(MESSAGE_COUNT);
    expect(getIds(storedMessages).sort()).toEqual(devices.flatMap(({ sentIds }) => sentIds).sort());
  });

  it('keeps each message at the sequence that was acknowledged', () => {
    const sequenceById = new Map(storedMessages.map(({ id, sequence }) => [id, sequence]));

    expect(
      [...acknowledgedSequenceById].filter(([id, sequence]) => sequenceById.get(id) !== sequence),
    ).toEqual([]);
  });

  it('shows every device its whole conversation in the stored order', () => {
    for (const { conversationId, getMessages } of devices) {
      expect(getIds(getMessages())).toEqual(getIds(getStoredThread(conversationId)));
    }
  });

  it('ends with the right unread counts', async () => {
    for (const { student, conversationId } of devices) {
      const unreadMessages = getStoredThread(conversationId)
        .slice(READ_SEQUENCE)
        .filter(({ senderId }) => senderId !== student.id);
      expect(await student.api.request(chatEndpoints.getUnreadCount)).toEqual({
        unreadCount: unreadMessages.length,
      });
    }
  });
});
