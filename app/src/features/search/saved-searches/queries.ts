import { searchEndpoints } from '@quadlet/core/search/endpoints';
import type { ListingFilter } from '@quadlet/core/search/filter';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../../../client/api-client';
import { persistedQueryOptions } from '../../../client/query-cache';
import { useApi } from '../../../services';
import { useShowError } from '../../../ui/ToastProvider';

const savedSearchesKey = ['saved-searches'];

export function createSavedSearchesQuery(api: ApiClient) {
  return queryOptions({
    ...persistedQueryOptions,
    queryKey: savedSearchesKey,
    queryFn: () => api.request(searchEndpoints.listSavedSearches),
  });
}

export function useSavedSearches() {
  return useQuery(createSavedSearchesQuery(useApi()));
}

function useSavedSearchMutation<Input>(mutationFn: (input: Input) => Promise<unknown>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: savedSearchesKey }),
    onError: useShowError(),
  });
}

export function useSaveSearch() {
  const api = useApi();
  return useSavedSearchMutation((filter: ListingFilter) =>
    api.request(searchEndpoints.saveSearch, { body: { filter } }),
  );
}

export function useDeleteSavedSearch() {
  const api = useApi();
  return useSavedSearchMutation((id: string) =>
    api.request(searchEndpoints.deleteSavedSearch, { params: { id } }),
  );
}
