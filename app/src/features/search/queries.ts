import type { EndpointInput } from '@quadlet/core/contract/endpoint';
import type { Page } from '@quadlet/core/contract/page';
import { searchEndpoints } from '@quadlet/core/search/endpoints';
import { isEmptyFilter, type ListingFilter } from '@quadlet/core/search/filter';
import type { SearchResult } from '@quadlet/core/search/results';
import type { ListingSort } from '@quadlet/core/search/sort';
import { getStay } from '@quadlet/core/search/stay';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { persistedQueryOptions } from '../../client/query-cache';
import { useApi, useIsOnline } from '../../services';

type ResultPages = InfiniteData<Page<SearchResult>>;

/** A cold start shows the default results. Their own kind keeps searches from evicting them. */
const DEFAULT_RESULTS_KIND = 'browse-results';
const SEARCH_RESULTS_KIND = 'search-results';

/** Offline, no answer would ever replace the previous filter's data. */
function usePreviousDataOptions() {
  return { placeholderData: useIsOnline() ? keepPreviousData : undefined };
}

export function useSearchResults(filter: ListingFilter, sort: ListingSort) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isDefault = isEmptyFilter(filter) && sort === 'newest';
  const queryKey = isDefault ? [DEFAULT_RESULTS_KIND] : [SEARCH_RESULTS_KIND, filter, sort];
  const query = useInfiniteQuery({
    ...persistedQueryOptions,
    ...usePreviousDataOptions(),
    queryKey,
    queryFn: ({ pageParam: cursor }) =>
      api.request(searchEndpoints.searchListings, { query: { ...filter, sort, cursor } }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });

  /** `refetch` alone would request every loaded page, one after another. */
  function refetchFirstPage() {
    queryClient.setQueryData<ResultPages>(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
      { updatedAt: query.dataUpdatedAt },
    );
    return query.refetch();
  }

  return { query, refetchFirstPage };
}

function flattenPages({ pages }: ResultPages): SearchResult[] {
  return pages.flatMap((page) => page.items);
}

/** Every other result keeps its identity, so only this listing's row renders again. */
export function setResultSaved(queryClient: QueryClient, listingId: string, isSaved: boolean) {
  const updatePage = (page: Page<SearchResult>) => ({
    ...page,
    items: page.items.map((item) => (item.id === listingId ? { ...item, isSaved } : item)),
  });
  const queries = [DEFAULT_RESULTS_KIND, SEARCH_RESULTS_KIND].flatMap((kind) =>
    queryClient.getQueryCache().findAll({ queryKey: [kind] }),
  );
  for (const { queryKey, state } of queries) {
    queryClient.setQueryData<ResultPages>(
      queryKey,
      (data) => data && { ...data, pages: data.pages.map(updatePage) },
      { updatedAt: state.dataUpdatedAt },
    );
  }
}

/** A null `filter` requests nothing. */
export function useSearchMap(filter: ListingFilter | null) {
  const api = useApi();
  return useQuery({
    ...usePreviousDataOptions(),
    queryKey: ['search-map', filter],
    queryFn: filter
      ? () => api.request(searchEndpoints.getSearchMap, { query: filter })
      : skipToken,
  });
}

/** A null `filter` requests nothing. */
export function useSearchSummary(filter: ListingFilter | null) {
  const api = useApi();
  return useQuery({
    ...usePreviousDataOptions(),
    queryKey: ['search-summary', filter],
    queryFn: filter
      ? () => api.request(searchEndpoints.getSearchSummary, { query: filter })
      : skipToken,
  });
}

export function useFilterToDrop(filter: ListingFilter) {
  const api = useApi();
  return useQuery({
    queryKey: ['filter-to-drop', filter],
    queryFn: () => api.request(searchEndpoints.getFilterToDrop, { query: filter }),
  });
}

export function useSubletPairs(filter: ListingFilter) {
  const api = useApi();
  return useQuery({
    queryKey: ['sublet-pairs', filter],
    queryFn: () => api.request(searchEndpoints.listSubletPairs, { query: filter }),
    enabled: getStay(filter) !== null,
  });
}

type ComparisonQuery = EndpointInput<typeof searchEndpoints.getComparablePrices>['query'];

export function useComparablePrices(query: ComparisonQuery) {
  const api = useApi();
  return useQuery({
    queryKey: ['comparable-prices', query],
    queryFn: () => api.request(searchEndpoints.getComparablePrices, { query }),
  });
}
