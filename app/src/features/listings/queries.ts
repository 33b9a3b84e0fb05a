import { commonErrors, isProblem } from '@quadlet/core/contract/errors';
import type { ListingCard } from '@quadlet/core/listings/card';
import { listingEndpoints } from '@quadlet/core/listings/endpoints';
import {
  queryOptions,
  useInfiniteQuery,
  useQuery,
  skipToken,
  type QueryClient,
} from '@tanstack/react-query';
import type { ApiClient } from '../../client/api-client';
import { flattenPages, pagedQueryOptions } from '../../client/pages';
import { persistedQueryOptions } from '../../client/query-cache';
import { useAccountStorage, useApi } from '../../services';
import { listLocalDrafts } from './local-drafts';

const getListingKey = (listingId: string) => ['listing', listingId];
export const getOpenedCardKey = (listingId: string) => ['opened-listing-card', listingId];

/** Caching a 404 as null replaces the cached listing, which an error would leave on screen. */
function convertNotFoundToNull(error: unknown): null {
  if (isProblem(error, commonErrors.notFound)) return null;
  throw error;
}

/** `data` is null when the listing is no longer available. */
export function useListing(id: string) {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: getListingKey(id),
    queryFn: () =>
      api.request(listingEndpoints.getListing, { params: { id } }).catch(convertNotFoundToNull),
  });
}

export function useOpenedCard(listingId: string): ListingCard | undefined {
  return useQuery<ListingCard>({ queryKey: getOpenedCardKey(listingId), queryFn: skipToken }).data;
}

/** Updates `isSaved` on Listing Detail, whether it shows the listing or still the card. */
export function setDetailSaved(queryClient: QueryClient, listingId: string, isSaved: boolean) {
  for (const queryKey of [getListingKey(listingId), getOpenedCardKey(listingId)]) {
    queryClient.setQueryData<ListingCard | null>(
      queryKey,
      (listing) => listing && { ...listing, isSaved },
    );
  }
}

/** `data` is null when the listing was deleted. */
export function createOwnListingQuery(api: ApiClient, id: string) {
  return queryOptions({
    ...persistedQueryOptions,
    queryKey: ['own-listing', id],
    queryFn: () =>
      api.request(listingEndpoints.getOwnListing, { params: { id } }).catch(convertNotFoundToNull),
    staleTime: 0,
  });
}

export function useOwnListing(listingId: string) {
  return useQuery(createOwnListingQuery(useApi(), listingId));
}

export function useOwnListings() {
  const api = useApi();
  return useInfiniteQuery({
    ...persistedQueryOptions,
    ...pagedQueryOptions,
    queryKey: ['own-listings'],
    queryFn: ({ pageParam: cursor }) =>
      api.request(listingEndpoints.listOwnListings, { query: { cursor } }),
    select: flattenPages,
  });
}

export function useLocalDrafts() {
  const storage = useAccountStorage();
  return useQuery({
    queryKey: ['local-drafts'],
    queryFn: () => listLocalDrafts(storage),
    networkMode: 'always',
  });
}
