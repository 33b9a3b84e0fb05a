import { setTimeout as sleep } from 'node:timers/promises';
import type { WebSocket, WebSocketServer } from 'ws';

/** Pinging thousands of sockets at once would stall every message for a tenth of a second. */
const PINGS_PER_BURST = 100;
const BURST_INTERVAL_MS = 20;

/** Returns a function that pings each socket, and drops those that ignored the previous ping. */
export function createHeartbeat(server: WebSocketServer): () => void {
  const awaitingPong = new WeakSet<WebSocket>();

  function checkSocket(socket: WebSocket): void {
    if (awaitingPong.has(socket)) {
      socket.terminate();
      return;
    }
    awaitingPong.add(socket);
    socket.once('pong', () => awaitingPong.delete(socket));
    socket.ping();
  }

  async function checkAllSockets(): Promise<void> {
    const sockets = [...server.clients];
    while (sockets.length > 0) {
      sockets.splice(0, PINGS_PER_BURST).forEach(checkSocket);
      await sleep(BURST_INTERVAL_MS, undefined, { ref: false });
    }
  }

  return () => void checkAllSockets();
}
