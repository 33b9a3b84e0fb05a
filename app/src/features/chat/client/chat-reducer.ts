import type { Thread } from '@quadlet/core/chat/message';
import { commonErrors, type Problem } from '@quadlet/core/contract/errors';
import { getThread, type ChatAction, type ChatState, type OutboxEntry } from './chat-state';
import { mergeThread } from './thread';

/** A message that the server has is no longer unsent, even if its acknowledgement was lost. */
function updateThread(state: ChatState, conversationId: string, update: Thread): ChatState {
  const thread = mergeThread(getThread(state, conversationId), update);
  const storedIds = update.messages.map((message) => message.id);
  return {
    ...removeEntries(state, storedIds),
    threads: { ...state.threads, [conversationId]: thread },
  };
}

function removeEntries(state: ChatState, ids: string[]): ChatState {
  const outbox = state.outbox.filter((entry) => !ids.includes(entry.id));
  return outbox.length === state.outbox.length ? state : { ...state, outbox };
}

function setEntryStatus(
  state: ChatState,
  status: OutboxEntry['status'],
  isMatch: (entry: OutboxEntry) => boolean,
): ChatState {
  if (!state.outbox.some(isMatch)) return state;
  const outbox = state.outbox.map((entry) => (isMatch(entry) ? { ...entry, status } : entry));
  return { ...state, outbox };
}

function appendEntry(state: ChatState, entry: OutboxEntry): ChatState {
  const { messages } = getThread(state, entry.conversationId);
  if (messages.some((message) => message.id === entry.id)) return state;
  return { ...state, outbox: [...removeEntries(state, [entry.id]).outbox, entry] };
}

/** Text is always kept for a retry. An answer that the viewing's state rules out is dropped. */
function rejectEntry(state: ChatState, id: string | null, problem: Problem): ChatState {
  const rejectedEntry = state.outbox.find((entry) => entry.id === id);
  if (!rejectedEntry) return state;
  const isTransient = problem.status >= 500 || problem.code === commonErrors.rateLimited.code;
  return 'viewingId' in rejectedEntry.content && !isTransient
    ? removeEntries(state, [rejectedEntry.id])
    : setEntryStatus(state, 'failed', (entry) => entry === rejectedEntry);
}

export function reduceChatState(state: ChatState, action: ChatAction): ChatState {
  switch (action.type) {
    case 'ready':
      return { ...state, isConnected: true };
    case 'disconnected':
      return {
        ...setEntryStatus(state, 'failed', (entry) => entry.status === 'sending'),
        isConnected: false,
      };
    case 'message':
      return updateThread(state, action.message.conversationId, {
        messages: [action.message],
        readSequences: {},
      });
    case 'read':
      return updateThread(state, action.conversationId, {
        messages: [],
        readSequences: { [action.userId]: action.sequence },
      });
    case 'threadLoaded':
      return updateThread(state, action.conversationId, action.thread);
    case 'catchUpChanged':
      return {
        ...state,
        catchUpStatuses: { ...state.catchUpStatuses, [action.conversationId]: action.status },
      };
    case 'outboxRestored':
      return action.entries.reduce(
        (nextState, entry) => appendEntry(nextState, { ...entry, status: 'failed' }),
        state,
      );
    case 'entryQueued':
      return appendEntry(state, { ...action.entry, status: 'queued' });
    case 'entryTransmitted':
      return setEntryStatus(state, 'sending', (entry) => entry.id === action.id);
    case 'entryTimedOut':
      return setEntryStatus(state, 'failed', (entry) => entry.id === action.id);
    case 'entryDiscarded':
      return removeEntries(state, [action.id]);
    case 'rejected':
      return rejectEntry(state, action.messageId, action.problem);
    case 'pong':
      return state;
  }
}
