import { z } from 'zod';
import { createTextSchema } from '../contract/fields';
import { viewingAnswerSchema, viewingProposalSchema, viewingSchema } from './viewing';

const MAX_MESSAGE_LENGTH = 2000;
/** The largest value of a PostgreSQL `integer`. */
export const MAX_SEQUENCE = 2 ** 31 - 1;

export const messageTextSchema = createTextSchema({
  label: 'Message',
  min: 1,
  max: MAX_MESSAGE_LENGTH,
});

/** What a student sends over the socket. */
export const messageContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: messageTextSchema }),
  viewingProposalSchema,
  viewingAnswerSchema,
]);
export type MessageContent = z.infer<typeof messageContentSchema>;

export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  /** Counts from 1 in each conversation, with no gaps. It gives the order and the read state. */
  sequence: z.int(),
  senderId: z.string(),
  kind: z.enum([
    'text',
    'closing',
    'propose_viewing',
    'accept_viewing',
    'decline_viewing',
    'cancel_viewing',
  ]),
  /** Readable for every kind. */
  text: z.string(),
  /** The state of the viewing after this message. */
  viewing: viewingSchema.nullable(),
  sentAt: z.string(),
});
export type Message = z.infer<typeof messageSchema>;

/** Messages of one conversation, with its read state. */
export const threadSchema = z.object({
  /** In order of `sequence`. */
  messages: z.array(messageSchema),
  /** The sequence of the last message that each member has read, by user id. */
  readSequences: z.record(z.string(), z.int()),
});
export type Thread = z.infer<typeof threadSchema>;
