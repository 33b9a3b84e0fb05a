import type { MessageContent } from '@quadlet/core/chat/message';
import type { ProblemError } from '@quadlet/core/contract/errors';

export interface Author {
  userId: string;
  /** The campus's zone, in which the text of a viewing message states its times. */
  timeZone: string;
  /** Omitted for a write that came over HTTP. */
  socketId?: string;
}

export interface MessageWrite {
  type: 'send';
  author: Author;
  conversationId: string;
  id: string;
  content: MessageContent | { kind: 'closing'; text: string };
}

export interface ReadWrite {
  type: 'read';
  author: Author;
  conversationId: string;
  sequence: number;
}

export type ChatWrite = MessageWrite | ReadWrite;

/** The JSON of a stored message's frame, null for a read, or the reason for a refusal. */
export type WriteResult = string | null | ProblemError;
