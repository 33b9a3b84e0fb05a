import { SECOND_MS } from '@quadlet/core/dates';
import type { ChatSocket } from './chat-socket';
import { getThread } from './chat-state';
import type { ChatStore } from './chat-store';
import { getReadSequence } from './thread';

export const READ_RETRY_DELAY_MS = 2 * SECOND_MS;

/** Reports what the student has seen, and repeats it until the server's read state agrees. */
export function createReadReporter(store: ChatStore, socket: ChatSocket, userId: string) {
  const unconfirmedSequences = new Map<string, number>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelRetry(): void {
    clearTimeout(retryTimer);
  }

  function sendRead(conversationId: string, sequence: number): void {
    if (sequence <= getReadSequence(getThread(store.getState(), conversationId), userId)) {
      unconfirmedSequences.delete(conversationId);
    } else if (socket.sendFrame({ type: 'read', conversationId, sequence })) {
      cancelRetry();
      retryTimer = setTimeout(resendReads, READ_RETRY_DELAY_MS);
    }
  }

  function resendReads(): void {
    for (const [conversationId, sequence] of unconfirmedSequences) {
      sendRead(conversationId, sequence);
    }
  }

  function markRead(conversationId: string, sequence: number): void {
    if (sequence <= (unconfirmedSequences.get(conversationId) ?? 0)) return;
    unconfirmedSequences.set(conversationId, sequence);
    sendRead(conversationId, sequence);
  }

  return { markRead, resendReads, cancelRetry };
}
