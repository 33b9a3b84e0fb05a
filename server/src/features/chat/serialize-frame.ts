import { serverFrameSchema, type ServerFrame } from '@quadlet/core/chat/frames';
import { z } from 'zod';

const compiledFrameSchema = z.compile(serverFrameSchema);

/** Returns the JSON of `frame`, without any field that the contract does not declare. */
export function serializeFrame(frame: ServerFrame): string {
  return JSON.stringify(compiledFrameSchema.parse(frame));
}
