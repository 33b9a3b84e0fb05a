import { SECOND_MS } from '@quadlet/core/dates';
import type { ChatSocket } from './chat-socket';
import type { OutboxEntry } from './chat-state';
import type { ChatStore } from './chat-store';

export const SEND_TIMEOUT_MS = 10 * SECOND_MS;

/** Transmits outbox entries in order, and fails those that are not acknowledged in time. */
export function createMessageSender(store: ChatStore, socket: ChatSocket) {
  const timerById = new Map<string, ReturnType<typeof setTimeout>>();

  store.subscribe(({ outbox }, previousState) => {
    if (outbox === previousState.outbox) return;
    const pendingEntries = outbox.filter((entry) => entry.status !== 'failed');
    const pendingIds = new Set(pendingEntries.map((entry) => entry.id));
    for (const [id, timer] of timerById) {
      if (pendingIds.has(id)) continue;
      clearTimeout(timer);
      timerById.delete(id);
    }
  });

  function transmitQueuedEntries(): void {
    for (const { status, ...entry } of store.getState().outbox) {
      if (status === 'queued' && socket.sendFrame({ type: 'send', ...entry })) {
        store.dispatch({ type: 'entryTransmitted', id: entry.id });
      }
    }
  }

  function enqueueEntry(entry: Omit<OutboxEntry, 'status'>): void {
    const { id } = entry;
    const failEntry = () => store.dispatch({ type: 'entryTimedOut', id });
    timerById.set(id, setTimeout(failEntry, SEND_TIMEOUT_MS));
    store.dispatch({ type: 'entryQueued', entry });
    transmitQueuedEntries();
  }

  function retryEntry(id: string): void {
    const entry = store.getState().outbox.find((candidate) => candidate.id === id);
    if (entry?.status === 'failed') enqueueEntry(entry);
  }

  return { enqueueEntry, retryEntry, transmitQueuedEntries };
}
