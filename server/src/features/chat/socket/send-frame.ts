import { serverFrameSchema, type ServerFrame } from '@quadlet/core/chat/frames';
import type { WebSocket } from 'ws';
import { z } from 'zod';

const MAX_BUFFERED_BYTES = 512 * 1024;

const compiledFrameSchema = z.compile(serverFrameSchema);

/** Parsing drops each field that the contract does not declare. */
export function serializeFrame(frame: ServerFrame): string {
  return JSON.stringify(compiledFrameSchema.parse(frame));
}

/** Drops a reader that has fallen behind. It catches up over HTTP when it reconnects. */
export function sendSerializedFrame(socket: WebSocket, json: string): void {
  if (socket.readyState !== socket.OPEN) return;
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(json);
}

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  sendSerializedFrame(socket, serializeFrame(frame));
}
