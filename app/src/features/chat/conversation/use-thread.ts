import { MESSAGE_PAGE_SIZE } from '@quadlet/core/chat/endpoints';
import type { Thread } from '@quadlet/core/chat/message';
import { commonErrors, ProblemError } from '@quadlet/core/contract/errors';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { persistedQueryOptions } from '../../../client/query-cache';
import { useChatClient, useChatState } from '../chat-context';
import { getThread } from '../client/chat-state';
import { chatKeys } from '../queries';

const getCacheKey = (conversationId: string) => [...chatKeys.recentMessages, conversationId];

/**
 * Keeps the thread current while it is mounted, and returns it in the shape of a query. Its newest
 * messages are copied to the persisted cache, from which they show offline and on a cold start.
 */
export function useThread(conversationId: string) {
  const client = useChatClient();
  const queryClient = useQueryClient();
  const thread = useChatState((state) => getThread(state, conversationId));
  const status = useChatState((state) => state.catchUpStatuses[conversationId]);
  const outbox = useChatState(
    useShallow((state) => state.outbox.filter((entry) => entry.conversationId === conversationId)),
  );

  useEffect(() => {
    const cached = queryClient.getQueryData<Thread>(getCacheKey(conversationId));
    if (cached) client.store.dispatch({ type: 'threadLoaded', conversationId, thread: cached });
    return client.watchThread(conversationId);
  }, [client, queryClient, conversationId]);

  useEffect(() => {
    if (status !== 'complete') return;
    const messages = thread.messages.slice(-MESSAGE_PAGE_SIZE);
    queryClient.setQueryDefaults(chatKeys.recentMessages, persistedQueryOptions);
    queryClient.setQueryData(getCacheKey(conversationId), { ...thread, messages });
  }, [queryClient, conversationId, status, thread]);

  const hasContent = status === 'complete' || thread.messages.length > 0 || outbox.length > 0;
  return {
    data: hasContent ? { thread, outbox } : undefined,
    error: status === 'failed' ? new ProblemError(commonErrors.unavailable) : null,
    isFetching: status === 'loading',
    refetch() {
      client.refreshThread(conversationId);
      return Promise.resolve();
    },
  };
}
