import type { WebSocket, WebSocketServer } from 'ws';

/** Returns a function that pings each socket, and drops those that ignored the previous ping. */
export function createHeartbeat(server: WebSocketServer): () => void {
  const awaitingPong = new WeakSet<WebSocket>();
  return () => {
    for (const socket of server.clients) {
      if (awaitingPong.has(socket)) {
        socket.terminate();
        continue;
      }
      awaitingPong.add(socket);
      socket.once('pong', () => awaitingPong.delete(socket));
      socket.ping();
    }
  };
}
