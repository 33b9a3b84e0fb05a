import { buildMessage } from '@quadlet/dev/testing/fixtures/messages';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocket, WebSocketServer } from 'ws';
import { createHeartbeat } from './heartbeat';
import { sendFrame } from './send-frame';

let server: WebSocketServer;
let socket: WebSocket;
let peer: WebSocket;

beforeEach(async () => {
  server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  // The address of a TCP server is never a string.
  peer = new WebSocket(`ws://127.0.0.1:${(server.address() as AddressInfo).port}`);
  [[socket]] = await Promise.all([once(server, 'connection'), once(peer, 'open')]);
});

afterEach(() => {
  peer.terminate();
  server.close();
});

it('drops a peer that stops reading', () => {
  const message = buildMessage(1, { text: '房'.repeat(2000) });
  peer.pause();

  for (let count = 0; count < 10_000; count += 1) sendFrame(socket, { type: 'message', message });

  expect(socket.readyState).not.toBe(WebSocket.OPEN);
});

it('drops a peer that ignores a ping', () => {
  const checkSockets = createHeartbeat(server);
  peer.pause();

  checkSockets();
  checkSockets();

  expect(socket.readyState).not.toBe(WebSocket.OPEN);
});

it('keeps a peer that answers a ping', async () => {
  const checkSockets = createHeartbeat(server);

  checkSockets();
  await once(socket, 'pong');
  checkSockets();

  expect(socket.readyState).toBe(WebSocket.OPEN);
});
