import { clientFrameSchema, type ServerFrame } from '@quadlet/core/chat/frames';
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
import { sendFrame } from './send-frame';

const compiledFrameSchema = z.compile(clientFrameSchema);

export type FrameHandler = (connection: Connection, input: unknown) => Promise<void>;

/** Handles the frames of authenticated sockets. A refused frame leaves its socket open. */
export function createFrameHandler(writer: ChatWriter, clock: Clock): FrameHandler {
  const isWithinRateLimit = createFrameRateLimit(clock);

  async function getReply(connection: Connection, input: unknown): Promise<ServerFrame | null> {
    const { data: frame, error } = compiledFrameSchema.safeParse(input);
    if (error) throw createFieldError(getFieldErrors(error));
    if (frame.type === 'authenticate') throw createFieldError({ type: 'Already authenticated' });
    if (frame.type === 'ping') return { type: 'pong' };
    if (!isWithinRateLimit(`${frame.type}:${connection.userId}`)) {
      throw new ProblemError(commonErrors.rateLimited, { detail: "You're sending too fast" });
    }
    const message = await writer.enqueueWrite({ author: connection, ...frame });
    return message && { type: 'message', message };
  }

  return async (connection, input) => {
    try {
      const reply = await getReply(connection, input);
      if (reply) sendFrame(connection.socket, reply);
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
