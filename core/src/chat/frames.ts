import { z } from 'zod';
import { problemSchema } from '../contract/errors';
import { idSchema } from '../contract/fields';
import { MAX_SEQUENCE, messageContentSchema, messageSchema } from './message';

export const CHAT_SOCKET_PATH = '/chat';

/** After any code but `unauthenticated`, a client reconnects and catches up. */
export const closeCodes = {
  serverStopping: 1001,
  protocolViolation: 1008,
  frameTooLarge: 1009,
  reconnectRequired: 1012,
  unavailable: 1013,
  unauthenticated: 4401,
  forbidden: 4403,
  tooManySockets: 4429,
} as const;

export const clientFrameSchema = z.discriminatedUnion('type', [
  /** The first frame. Nothing else may be sent before `ready`. */
  z.object({ type: z.literal('authenticate'), token: z.string().max(1024) }),
  /** A retry reuses `id`, and is stored at most once. */
  z.object({
    type: z.literal('send'),
    id: idSchema,
    conversationId: idSchema,
    content: messageContentSchema,
  }),
  z.object({
    type: z.literal('read'),
    conversationId: idSchema,
    sequence: z.int().min(1).max(MAX_SEQUENCE),
  }),
  /** React Native hides protocol pings from JavaScript, so the app has its own heartbeat. */
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

export const serverFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  /** A committed message. For the socket that sent it, this is the acknowledgement. */
  z.object({ type: z.literal('message'), message: messageSchema }),
  z.object({
    type: z.literal('read'),
    conversationId: z.string(),
    userId: z.string(),
    sequence: z.int(),
  }),
  /** `messageId` is null when the refused frame named no message. */
  z.object({
    type: z.literal('rejected'),
    messageId: z.string().nullable(),
    problem: problemSchema,
  }),
  z.object({ type: z.literal('pong') }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;

/** Returns undefined for malformed JSON, which each frame schema then refuses. */
export function tryParseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
