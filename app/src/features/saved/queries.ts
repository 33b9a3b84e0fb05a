import { savedEndpoints } from '@quadlet/core/saved/endpoints';
import type { Favorite } from '@quadlet/core/saved/favorite';
import {
  infiniteQueryOptions,
  noop,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import type { ApiClient } from '../../client/api-client';
import { getErrorMessage } from '../../client/errors';
import { flattenPages, mapPageItems, pagedQueryOptions, type Pages } from '../../client/pages';
import { persistedQueryOptions } from '../../client/query-cache';
import { useApi } from '../../services';
import { useShowToast } from '../../ui/ToastProvider';
import { setDetailSaved } from '../listings/queries';
import { setResultSaved } from '../search/queries';

interface SavedChange {
  listingId: string;
  isSaved: boolean;
}

const favoritesKey = ['favorites'];

function createFavoritesQuery(api: ApiClient) {
  return infiniteQueryOptions({
    ...persistedQueryOptions,
    ...pagedQueryOptions,
    queryKey: favoritesKey,
    queryFn: ({ pageParam: cursor }) =>
      api.request(savedEndpoints.listFavorites, { query: { cursor } }),
    select: flattenPages,
    // Availability can change at any time, so each visit to the tab refetches.
    staleTime: 0,
  });
}

export function useFavorites() {
  return useInfiniteQuery(createFavoritesQuery(useApi()));
}

/** Fetches even when Saved has not been opened yet, so that it is complete offline. */
async function refreshFavorites(queryClient: QueryClient, api: ApiClient): Promise<void> {
  await queryClient.cancelQueries({ queryKey: favoritesKey });
  // The query keeps its error, and Saved shows it.
  await queryClient.infiniteQuery(createFavoritesQuery(api)).catch(noop);
}

/** Updates `isSaved` wherever the listing is cached: results, Listing Detail and Saved. */
function setCachedSaved(queryClient: QueryClient, { listingId, isSaved }: SavedChange): void {
  setResultSaved(queryClient, listingId, isSaved);
  setDetailSaved(queryClient, listingId, isSaved);

  const updateFavorite = (favorite: Favorite) =>
    favorite.listing?.id === listingId
      ? { ...favorite, listing: { ...favorite.listing, isSaved } }
      : favorite;
  queryClient.setQueryData<Pages<Favorite>>(favoritesKey, (data) =>
    mapPageItems(data, updateFavorite),
  );
}

/** Updates `isSaved` optimistically, and rolls it back with a toast if the request fails. */
export function useSetSaved() {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  return useMutation({
    mutationKey: favoritesKey,
    // One scope sends the changes in order, so a double tap ends in the state that it shows.
    scope: { id: 'favorites' },
    mutationFn: ({ listingId, isSaved }: SavedChange) =>
      isSaved
        ? api.request(savedEndpoints.addFavorite, { body: { listingId } })
        : api.request(savedEndpoints.removeFavorite, { params: { listingId } }),
    onMutate: (change) => setCachedSaved(queryClient, change),
    onError(error, change) {
      setCachedSaved(queryClient, { ...change, isSaved: !change.isSaved });
      showToast(`Couldn't update Saved. ${getErrorMessage(error)}`);
    },
    onSuccess(_output, change) {
      const isLatestChange = queryClient.isMutating({ mutationKey: favoritesKey }) === 1;
      if (!isLatestChange) return;
      // A refresh that was in flight can have overwritten the optimistic value.
      setCachedSaved(queryClient, change);
      void refreshFavorites(queryClient, api);
    },
  });
}
