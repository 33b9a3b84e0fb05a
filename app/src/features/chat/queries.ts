import type { Conversation, ConversationSettings } from '@quadlet/core/chat/conversation';
import { chatEndpoints } from '@quadlet/core/chat/endpoints';
import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { ApiClient } from '../../client/api-client';
import { flattenPages, pagedQueryOptions } from '../../client/pages';
import { persistedQueryOptions } from '../../client/query-cache';
import { useApi } from '../../services';
import { useShowError } from '../../ui/ToastProvider';

export interface ChatsFilter {
  view: 'inbox' | 'archived';
  listingId?: string;
}

export const chatKeys = {
  conversations: ['conversations'],
  conversation: ['conversation'],
  unreadCount: ['unread-count'],
  enquiredListings: ['enquired-listings'],
  waitingEnquiries: ['waiting-enquiries'],
  recentMessages: ['recent-messages'],
} as const;

async function refreshQuery(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // Invalidating alone would join a first load that is in flight and predates the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export function refreshConversationLists(queryClient: QueryClient): Promise<void> {
  return refreshQuery(queryClient, chatKeys.conversations);
}

/** Refetches every query that a new message, a read or a changed setting can affect. */
export async function refreshChatQueries(queryClient: QueryClient): Promise<void> {
  const { conversations, conversation, unreadCount, enquiredListings } = chatKeys;
  const queryKeys = [conversations, conversation, unreadCount, enquiredListings];
  await Promise.all(queryKeys.map((queryKey) => refreshQuery(queryClient, queryKey)));
}

export function useConversations(filter: ChatsFilter) {
  const api = useApi();
  return useInfiniteQuery({
    ...persistedQueryOptions,
    ...pagedQueryOptions,
    queryKey: [...chatKeys.conversations, filter],
    queryFn: ({ pageParam }) =>
      api.request(chatEndpoints.listConversations, { query: { ...filter, cursor: pageParam } }),
    select: flattenPages,
  });
}

export function cacheConversation(queryClient: QueryClient, conversation: Conversation): void {
  queryClient.setQueryData([...chatKeys.conversation, conversation.id], conversation);
}

export function useConversation(id: string) {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: [...chatKeys.conversation, id],
    queryFn: () => api.request(chatEndpoints.getConversation, { params: { id } }),
    // No socket frame reports a change to the listing or to the other account.
    staleTime: 0,
  });
}

export function useUpdateConversation(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ConversationSettings) =>
      api.request(chatEndpoints.updateConversation, { params: { id }, body }),
    onSuccess: () => refreshChatQueries(queryClient),
    onError: useShowError(),
  });
}

export function useEnquiredListings() {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: chatKeys.enquiredListings,
    queryFn: () => api.request(chatEndpoints.listEnquiredListings),
  });
}

export function createWaitingEnquiriesQuery(api: ApiClient, listingId: string) {
  return queryOptions({
    queryKey: [...chatKeys.waitingEnquiries, listingId],
    queryFn: () => api.request(chatEndpoints.listWaitingEnquiries, { params: { id: listingId } }),
    staleTime: 0,
  });
}

export function useUnreadCount(): number {
  const api = useApi();
  const { data } = useQuery({
    ...persistedQueryOptions,
    queryKey: chatKeys.unreadCount,
    queryFn: () => api.request(chatEndpoints.getUnreadCount),
  });
  return data?.unreadCount ?? 0;
}
