import type { ServerFrame } from '@quadlet/core/chat/frames';
import type { MessageContent, Thread } from '@quadlet/core/chat/message';
import { emptyThread } from './thread';

/** A message that the server has not acknowledged. */
export interface OutboxEntry {
  id: string;
  conversationId: string;
  content: MessageContent;
  /** `queued` waits for a connection, and `sending` for the acknowledgement. */
  status: 'queued' | 'sending' | 'failed';
}

export type CatchUpStatus = 'loading' | 'complete' | 'failed';

export interface ChatState {
  isConnected: boolean;
  /** By conversation id. */
  threads: Partial<Record<string, Thread>>;
  /** By conversation id. */
  catchUpStatuses: Partial<Record<string, CatchUpStatus>>;
  /** Oldest first. */
  outbox: OutboxEntry[];
}

export type ChatAction =
  | ServerFrame
  | { type: 'disconnected' }
  | { type: 'threadLoaded'; conversationId: string; thread: Thread }
  | { type: 'catchUpChanged'; conversationId: string; status: CatchUpStatus }
  | { type: 'outboxRestored'; entries: Omit<OutboxEntry, 'status'>[] }
  | { type: 'entryQueued'; entry: Omit<OutboxEntry, 'status'> }
  | { type: 'entryTransmitted' | 'entryTimedOut' | 'entryDiscarded'; id: string };

export const initialChatState: ChatState = {
  isConnected: false,
  threads: {},
  catchUpStatuses: {},
  outbox: [],
};

export function getThread(state: ChatState, conversationId: string): Thread {
  return state.threads[conversationId] ?? emptyThread;
}
