import { clientFrameSchema } from '@quadlet/core/chat/frames';
import {
  commonErrors,
  createFieldError,
  getFieldErrors,
  ProblemError,
} from '@quadlet/core/contract/errors';
import { idParamsSchema } from '@quadlet/core/contract/fields';
import { z } from 'zod';
import { convertToProblem } from '../../../http/problem';
import type { Clock } from '../../../ports';
import type { ChatWriter } from '../write/chat-writer';
import type { Connection } from './connection-registry';
import { createFrameRateLimit } from './frame-rate-limit';
import { sendFrame, sendSerializedFrame } from './send-frame';

const compiledFrameSchema = z.compile(clientFrameSchema);

export type FrameHandler = (connection: Connection, input: unknown) => Promise<void>;

function parseFrame(input: unknown) {
  const { data: frame, error } = compiledFrameSchema.safeParse(input);
  if (error) throw createFieldError(getFieldErrors(error));
  if (frame.type === 'authenticate') throw createFieldError({ type: 'Already authenticated' });
  return frame;
}

/** Handles the frames of authenticated sockets. A refused frame leaves its socket open. */
export function createFrameHandler(writer: ChatWriter, clock: Clock): FrameHandler {
  const isWithinRateLimit = {
    send: createFrameRateLimit(clock),
    read: createFrameRateLimit(clock),
  };

  return async (connection, input) => {
    try {
      const frame = parseFrame(input);
      if (frame.type === 'ping') {
        sendFrame(connection.socket, { type: 'pong' });
        return;
      }
      if (!isWithinRateLimit[frame.type](connection.userId)) {
        throw new ProblemError(commonErrors.rateLimited, { detail: "You're sending too fast" });
      }
      const acknowledgement = await writer.enqueueWrite({ author: connection, ...frame });
      if (acknowledgement) sendSerializedFrame(connection.socket, acknowledgement);
    } catch (error) {
      const messageId = idParamsSchema.safeParse(input).data?.id ?? null;
      sendFrame(connection.socket, {
        type: 'rejected',
        messageId,
        problem: convertToProblem(error),
      });
    }
  };
}
