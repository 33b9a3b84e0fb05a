import { WebSocket } from 'ws';
import { eventEmitterMethods, type EmitEvent } from './native-module';

/** The native side of React Native's `WebSocket`, for text frames. */
export function createWebSocketModule(emitEvent: EmitEvent) {
  const socketById = new Map<number, WebSocket>();

  return {
    ...eventEmitterMethods,
    connect(url: string, protocols: string[] | null, options: WebSocket.ClientOptions, id: number) {
      const socket = new WebSocket(url, protocols ?? [], options);
      socketById.set(id, socket);
      socket.on('open', () => emitEvent('websocketOpen', { id, protocol: socket.protocol }));
      socket.on('message', (data) =>
        emitEvent('websocketMessage', { id, type: 'text', data: String(data) }),
      );
      socket.on('close', (code, reason) =>
        emitEvent('websocketClosed', { id, code, reason: String(reason) }),
      );
      socket.on('error', ({ message }) => emitEvent('websocketFailed', { id, message }));
    },
    send: (data: string, id: number) => socketById.get(id)?.send(data),
    close: (code: number, reason: string, id: number) => socketById.get(id)?.close(code, reason),
  };
}
