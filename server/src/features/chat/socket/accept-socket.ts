import { clientFrameSchema, closeCodes, tryParseJson } from '@quadlet/core/chat/frames';
import { SECOND_MS } from '@quadlet/core/dates';
import type { WebSocket } from 'ws';
import { convertToProblem } from '../../../http/problem';
import type { Authenticator } from '../../../http/viewer';
import type { ConnectionRegistry } from './connection-registry';
import type { FrameHandler } from './frame-handler';
import { sendFrame } from './send-frame';

const AUTHENTICATION_TIMEOUT_MS = 10 * SECOND_MS;

const closeCodeByStatus: Partial<Record<number, number>> = {
  401: closeCodes.unauthenticated,
  403: closeCodes.forbidden,
  429: closeCodes.tooManySockets,
};

export interface SocketServices {
  authenticate: Authenticator;
  registry: ConnectionRegistry;
  handleFrame: FrameHandler;
}

async function startConnection(socket: WebSocket, token: string, services: SocketServices) {
  const { authenticate, registry, handleFrame } = services;
  const viewer = await authenticate.student(token);
  if (socket.readyState !== socket.OPEN) return;
  const connection = registry.addConnection(socket, viewer);
  socket.removeAllListeners('message');
  socket.on('message', (data: Buffer) => {
    registry.closeIfExpired(connection);
    // ws still emits frames while it waits for the peer to confirm a close.
    if (socket.readyState !== socket.OPEN) return;
    void handleFrame(connection, tryParseJson(data.toString()));
  });
  sendFrame(socket, { type: 'ready' });
}

/** The token comes in the first frame, because a URL would put it in proxy logs. */
export function acceptSocket(socket: WebSocket, services: SocketServices): void {
  const closeForViolation = () =>
    socket.close(closeCodes.protocolViolation, 'Send authenticate first, then wait for ready');
  const timer = setTimeout(closeForViolation, AUTHENTICATION_TIMEOUT_MS);
  function clearTimer(): void {
    clearTimeout(timer);
    socket.off('close', clearTimer);
  }
  socket.on('close', clearTimer);

  socket.once('message', (data: Buffer) => {
    clearTimer();
    const frame = clientFrameSchema.safeParse(tryParseJson(data.toString())).data;
    if (frame?.type !== 'authenticate') {
      closeForViolation();
      return;
    }
    socket.once('message', closeForViolation);
    startConnection(socket, frame.token, services).catch((error: unknown) => {
      const { status, code } = convertToProblem(error);
      socket.close(closeCodeByStatus[status] ?? closeCodes.unavailable, code);
    });
  });
}
