import { CHAT_SOCKET_PATH, closeCodes } from '@quadlet/core/chat/frames';
import { SECOND_MS } from '@quadlet/core/dates';
import type { FastifyInstance } from 'fastify';
import { setImmediate } from 'node:timers/promises';
import { WebSocketServer } from 'ws';
import type { Context } from '../../../context';
import { createAuthenticator } from '../../accounts/authenticate';
import { subscribeToRevocations } from '../../accounts/sessions';
import { subscribeToDeliveries } from '../deliveries';
import type { ChatWriter } from '../write/chat-writer';
import { acceptSocket, type SocketServices } from './accept-socket';
import { createConnectionRegistry } from './connection-registry';
import { createFrameHandler } from './frame-handler';
import { createHeartbeat } from './heartbeat';

/** Holds 2,000 characters even when each is escaped as a surrogate pair. */
export const MAX_FRAME_BYTES = 32 * 1024;
const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;

const serverOptions = {
  noServer: true,
  path: CHAT_SOCKET_PATH,
  maxPayload: MAX_FRAME_BYTES,
  closeTimeout: 2 * SECOND_MS,
};

/** ws closes the socket by itself after an error. Without a listener, the error would be thrown. */
function ignoreSocketError(): void {}

function closeAllSockets(server: WebSocketServer, code: number): void {
  for (const socket of server.clients) socket.close(code);
}

/** Stops reading frames, acknowledges those already read, then tells the clients to reconnect. */
async function drainSockets(server: WebSocketServer, writer: ChatWriter): Promise<void> {
  server.close();
  for (const socket of server.clients) socket.pause();
  await writer.waitUntilIdle();
  // The last batch is acknowledged by promise callbacks, which all run before this resolves.
  await setImmediate();
  closeAllSockets(server, closeCodes.serverStopping);
  for (const socket of server.clients) socket.resume();
}

/** Uses ws directly: @fastify/websocket keeps a request and a reply in memory for each socket. */
export function registerChatSocket(scope: FastifyInstance, context: Context, writer: ChatWriter) {
  const { events, clock } = context;
  const server = new WebSocketServer(serverOptions);
  const services: SocketServices = {
    authenticate: createAuthenticator(context),
    registry: createConnectionRegistry(clock),
    handleFrame: createFrameHandler(writer, clock),
  };

  subscribeToDeliveries(events, services.registry.deliverFrame);
  subscribeToRevocations(events, services.registry.closeSession);
  // Deliveries and revocations were missed, so each client authenticates again and catches up.
  events.onReconnect(() => closeAllSockets(server, closeCodes.reconnectRequired));

  scope.server.on('upgrade', (request, stream, head) => {
    server.handleUpgrade(request, stream, head, (socket) => {
      socket.on('error', ignoreSocketError);
      acceptSocket(socket, services);
    });
  });

  let heartbeatTimer: Parameters<typeof clearInterval>[0];
  scope.server.once('listening', () => {
    heartbeatTimer = setInterval(createHeartbeat(server), HEARTBEAT_INTERVAL_MS);
  });
  scope.addHook('preClose', async () => {
    clearInterval(heartbeatTimer);
    await drainSockets(server, writer);
  });
}
