import { closeCodes } from '@quadlet/core/chat/frames';
import { commonErrors, ProblemError } from '@quadlet/core/contract/errors';
import { DAY_MS, MINUTE_MS } from '@quadlet/core/dates';
import { LRUCache } from 'lru-cache';
import { randomUUID } from 'node:crypto';
import type { WebSocket } from 'ws';
import type { Viewer } from '../../../http/viewer';
import type { Clock } from '../../../ports';
import type { Delivery } from '../deliveries';
import type { Author } from '../write/chat-write';
import { sendSerializedFrame } from './send-frame';

export const MAX_SOCKETS_PER_STUDENT = 10;
/** Authenticating renews a session for far longer than this, so no socket outlives its session. */
const MAX_CONNECTION_AGE_MS = DAY_MS;

/** An authenticated socket. */
export interface Connection extends Required<Author> {
  socket: WebSocket;
  sessionId: string;
  expiresAtMs: number;
}

export type ConnectionRegistry = ReturnType<typeof createConnectionRegistry>;

/** Tracks the authenticated sockets of this node. */
export function createConnectionRegistry(clock: Clock) {
  const connectionsByUserId = new Map<string, Connection[]>();
  // A revocation can arrive between a socket's session check and its registration.
  const revokedSessionIds = new LRUCache<string, true>({ max: 10_000, ttl: MINUTE_MS });

  const getConnections = (userId: string) => connectionsByUserId.get(userId) ?? [];

  function removeConnection(connection: Connection): void {
    const remaining = getConnections(connection.userId).filter((other) => other !== connection);
    if (remaining.length > 0) connectionsByUserId.set(connection.userId, remaining);
    else connectionsByUserId.delete(connection.userId);
  }

  function addConnection(socket: WebSocket, { userId, sessionId, campus }: Viewer): Connection {
    const others = getConnections(userId);
    if (revokedSessionIds.has(sessionId)) throw new ProblemError(commonErrors.unauthenticated);
    if (others.length >= MAX_SOCKETS_PER_STUDENT) throw new ProblemError(commonErrors.rateLimited);
    const connection = {
      socket,
      socketId: randomUUID(),
      userId,
      sessionId,
      timeZone: campus.timeZone,
      expiresAtMs: clock.now().getTime() + MAX_CONNECTION_AGE_MS,
    };
    connectionsByUserId.set(userId, [...others, connection]);
    socket.on('close', () => removeConnection(connection));
    return connection;
  }

  function closeIfExpired({ socket, expiresAtMs }: Connection): void {
    if (clock.now().getTime() >= expiresAtMs) socket.close(closeCodes.reconnectRequired);
  }

  function deliverFrame({ userIds, frameJson, excludedSocketId }: Delivery): void {
    for (const userId of userIds) {
      for (const connection of getConnections(userId)) {
        if (connection.socketId === excludedSocketId) continue;
        closeIfExpired(connection);
        sendSerializedFrame(connection.socket, frameJson);
      }
    }
  }

  function closeSession({ userId, sessionId }: { userId: string; sessionId: string }): void {
    revokedSessionIds.set(sessionId, true);
    for (const connection of getConnections(userId)) {
      if (connection.sessionId === sessionId) connection.socket.close(closeCodes.unauthenticated);
    }
  }

  return { addConnection, closeIfExpired, deliverFrame, closeSession };
}
