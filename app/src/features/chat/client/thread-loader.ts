import { chatEndpoints } from '@quadlet/core/chat/endpoints';
import { commonErrors, isProblem } from '@quadlet/core/contract/errors';
import { SECOND_MS } from '@quadlet/core/dates';
import type { ApiClient } from '../../../client/api-client';
import { getThread, type CatchUpStatus } from './chat-state';
import type { ChatStore } from './chat-store';
import { coalesceCalls } from './coalesce-calls';
import { findSequenceAfterGap, hasEarlierMessages } from './thread';

const RETRY_DELAY_MS = 3 * SECOND_MS;

export type ThreadLoader = ReturnType<typeof createThreadLoader>;

/** Loads the messages of one conversation over HTTP. */
export function createThreadLoader(store: ChatStore, api: ApiClient, conversationId: string) {
  let watcherCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const getCurrentThread = () => getThread(store.getState(), conversationId);
  const setStatus = (status: CatchUpStatus) =>
    store.dispatch({ type: 'catchUpChanged', conversationId, status });

  async function loadPage(before?: number): Promise<void> {
    const input = { params: { id: conversationId }, query: { before } };
    const thread = await api.request(chatEndpoints.listMessages, input);
    store.dispatch({ type: 'threadLoaded', conversationId, thread });
  }

  async function fillGaps(): Promise<void> {
    let previousSequence: number | undefined;
    let sequence = findSequenceAfterGap(getCurrentThread());
    // A gap stays if the server was restored from a backup that is older than this device's cache.
    while (sequence !== undefined && sequence !== previousSequence) {
      await loadPage(sequence);
      previousSequence = sequence;
      sequence = findSequenceAfterGap(getCurrentThread());
    }
  }

  /** Loads the newest messages and any that were missed, if the thread is shown or has unsent ones. */
  const catchUp: () => void = coalesceCalls(async () => {
    const { outbox } = store.getState();
    const hasUnsentMessages = outbox.some((entry) => entry.conversationId === conversationId);
    if (watcherCount === 0 && !hasUnsentMessages) return;
    cancelRetry();
    setStatus('loading');
    try {
      await loadPage();
      await fillGaps();
      setStatus('complete');
    } catch (error) {
      setStatus('failed');
      // While disconnected, the next connection is what retries.
      const shouldRetry = store.getState().isConnected && !isProblem(error, commonErrors.notFound);
      if (shouldRetry) retryTimer = setTimeout(catchUp, RETRY_DELAY_MS);
    }
  });

  function cancelRetry(): void {
    clearTimeout(retryTimer);
  }

  function catchUpIfIncomplete(): void {
    if (findSequenceAfterGap(getCurrentThread()) !== undefined) catchUp();
  }

  function watchThread(): () => void {
    watcherCount += 1;
    catchUp();
    return () => {
      watcherCount -= 1;
    };
  }

  async function loadEarlierMessages(): Promise<void> {
    const thread = getCurrentThread();
    if (hasEarlierMessages(thread)) await loadPage(thread.messages[0]?.sequence);
  }

  return { watchThread, catchUp, catchUpIfIncomplete, cancelRetry, loadEarlierMessages };
}
