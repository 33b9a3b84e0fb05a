import type { ServerFrame } from '@quadlet/core/chat/frames';
import type { WebSocket } from 'ws';
import { serializeFrame } from '../serialize-frame';

const MAX_BUFFERED_BYTES = 512 * 1024;

/** Drops a reader that has fallen behind. It catches up over HTTP when it reconnects. */
export function sendSerializedFrame(socket: WebSocket, json: string): void {
  if (socket.readyState !== socket.OPEN) return;
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(json);
}

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  sendSerializedFrame(socket, serializeFrame(frame));
}
