import { safetyEndpoints } from '@quadlet/core/safety/endpoints';
import type { ReportInput } from '@quadlet/core/safety/report';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../services';

export function useBlockedUsers() {
  const api = useApi();
  return useQuery({
    queryKey: ['blocked-users'],
    queryFn: () => api.request(safetyEndpoints.listBlockedUsers),
  });
}

export function useCreateReport() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: ReportInput) => api.request(safetyEndpoints.createReport, { body }),
  });
}

export function useBlockMutation(operation: 'blockUser' | 'unblockUser') {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.request(safetyEndpoints[operation], { params: { id } }),
    // A block changes Browse, Map, Saved and Chats.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
