import { chatEndpoints } from '@quadlet/core/chat/endpoints';
import { useQuery } from '@tanstack/react-query';
import { persistedQueryOptions } from '../../client/query-cache';
import { useApi } from '../../services';
import { chatKeys } from './queries';

export function useUnreadCount(): number {
  const api = useApi();
  const { data } = useQuery({
    ...persistedQueryOptions,
    queryKey: chatKeys.unreadCount,
    queryFn: () => api.request(chatEndpoints.getUnreadCount),
  });
  return data?.unreadCount ?? 0;
}
