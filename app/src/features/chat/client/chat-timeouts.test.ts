import { closeCodes, type ClientFrame, type ServerFrame } from '@quadlet/core/chat/frames';
import { createMemoryStorage } from '@quadlet/dev/testing/memory-storage';
import { EventEmitter } from 'node:events';
import { createChatClient } from './chat-client';
import { MAX_RECONNECT_DELAY_MS, PING_INTERVAL_MS, REPLY_TIMEOUT_MS } from './chat-socket';
import { SEND_TIMEOUT_MS } from './message-sender';
import { READ_RETRY_DELAY_MS } from './read-reporter';

let sockets: ScriptedWebSocket[];

/** A socket that receives only what a test gives it. */
class ScriptedWebSocket extends EventEmitter {
  readonly sentFrames: ClientFrame[] = [];
  readonly addEventListener = this.on;

  constructor(readonly url: string) {
    super();
    sockets.push(this);
  }

  send(data: string) {
    this.sentFrames.push(JSON.parse(data));
  }

  close() {
    this.emit('close', {});
  }

  receiveFrame(frame: ServerFrame) {
    this.emit('message', { data: JSON.stringify(frame) });
  }
}

function connectClient() {
  const client = createChatClient({
    WebSocket: ScriptedWebSocket,
    serverUrl: 'https://quadlet.example',
    token: 'token',
    userId: 'seeker',
    api: { request: () => new Promise(() => undefined) },
    storage: createMemoryStorage(),
    createId: () => 'id',
  });
  client.connect();
  const [socket] = sockets;
  if (!socket) throw new Error('connect opened no socket');
  socket.emit('open');
  socket.receiveFrame({ type: 'ready' });
  return { client, socket };
}

beforeEach(() => {
  sockets = [];
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

it('sends the token in the first frame and not in the URL', () => {
  const { socket } = connectClient();

  expect(socket.url).toBe('wss://quadlet.example/chat');
  expect(socket.sentFrames).toEqual([{ type: 'authenticate', token: 'token' }]);
});

it('reconnects when a ping goes unanswered', () => {
  connectClient();

  jest.advanceTimersByTime(PING_INTERVAL_MS + REPLY_TIMEOUT_MS);
  jest.advanceTimersToNextTimer();

  expect(sockets).toHaveLength(2);
});

it('stays connected when a ping is answered', () => {
  const { client, socket } = connectClient();

  jest.advanceTimersByTime(PING_INTERVAL_MS);
  socket.receiveFrame({ type: 'pong' });
  jest.advanceTimersByTime(REPLY_TIMEOUT_MS);

  expect(client.store.getState().isConnected).toBe(true);
});

it('does not reconnect after the session has ended', () => {
  const { socket } = connectClient();

  socket.emit('close', { code: closeCodes.unauthenticated });
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS);

  expect(sockets).toHaveLength(1);
});

it('fails a message that is not acknowledged in time', () => {
  const { client } = connectClient();

  client.sendMessage('conversation', { kind: 'text', text: 'Hello' });
  jest.advanceTimersByTime(SEND_TIMEOUT_MS);

  expect(client.store.getState().outbox).toMatchObject([{ status: 'failed' }]);
});

it('repeats a read until the server confirms it', () => {
  const { client, socket } = connectClient();

  client.markRead('conversation', 3);
  jest.advanceTimersByTime(READ_RETRY_DELAY_MS);
  socket.receiveFrame({
    type: 'read',
    conversationId: 'conversation',
    userId: 'seeker',
    sequence: 3,
  });
  jest.advanceTimersByTime(3 * READ_RETRY_DELAY_MS);

  expect(socket.sentFrames.filter((frame) => frame.type === 'read')).toHaveLength(2);
});
