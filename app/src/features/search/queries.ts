import type { EndpointInput } from '@quadlet/core/contract/endpoint';
import { MINUTE_MS } from '@quadlet/core/dates';
import type { BoundingBox } from '@quadlet/core/geo';
import { searchEndpoints } from '@quadlet/core/search/endpoints';
import { isEmptyFilter, type ListingFilter } from '@quadlet/core/search/filter';
import type { SearchResult } from '@quadlet/core/search/results';
import type { ListingSort } from '@quadlet/core/search/sort';
import { getStay } from '@quadlet/core/search/stay';
import {
  hashKey,
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { flattenPages, mapPageItems, pagedQueryOptions, type Pages } from '../../client/pages';
import { persistedQueryOptions } from '../../client/query-cache';
import { useRefetchOnFocus } from '../../client/use-refetch-on-focus';
import { useApi, useIsOnline } from '../../services';
import type { MapDetail } from './map/map-detail';
import { useIsOutdated } from './use-is-outdated';

type ResultPages = Pages<SearchResult>;

/** A cold start shows the default results. Their own kind keeps searches from evicting them. */
const DEFAULT_RESULTS_KIND = 'browse-results';
const SEARCH_RESULTS_KIND = 'search-results';
const SUMMARY_KIND = 'search-summary';

/** A refetch would insert new listings above the cards in view, and so shift them. */
const scrolledListOptions = { staleTime: 10 * MINUTE_MS };

/** Offline, no answer would ever replace the previous filter's data. */
function usePreviousDataOptions() {
  return { placeholderData: useIsOnline() ? keepPreviousData : undefined };
}

export function useSearchResults(
  filter: ListingFilter,
  sort: ListingSort,
  { isScrolled = false } = {},
) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isDefault = isEmptyFilter(filter) && sort === 'newest';
  const queryKey = isDefault ? [DEFAULT_RESULTS_KIND] : [SEARCH_RESULTS_KIND, filter, sort];
  const query = useInfiniteQuery({
    ...persistedQueryOptions,
    ...pagedQueryOptions,
    ...usePreviousDataOptions(),
    ...(isScrolled && scrolledListOptions),
    queryKey,
    queryFn: ({ pageParam: cursor }) =>
      api.request(searchEndpoints.searchListings, { query: { ...filter, sort, cursor } }),
    select: flattenPages,
  });

  /** `refetch` alone would request every loaded page, one after another. */
  function refetchFirstPage() {
    queryClient.setQueryData<ResultPages>(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
      { updatedAt: query.dataUpdatedAt },
    );
    void queryClient.invalidateQueries({ queryKey: [SUMMARY_KIND] });
    return query.refetch();
  }

  return { query, refetchFirstPage };
}

/** Every other result keeps its identity, so only this listing's row renders again. */
export function setResultSaved(queryClient: QueryClient, listingId: string, isSaved: boolean) {
  const updateResult = (result: SearchResult) =>
    result.id === listingId ? { ...result, isSaved } : result;
  const queries = [DEFAULT_RESULTS_KIND, SEARCH_RESULTS_KIND].flatMap((kind) =>
    queryClient.getQueryCache().findAll({ queryKey: [kind] }),
  );
  for (const { queryKey, state } of queries) {
    queryClient.setQueryData<ResultPages>(queryKey, (data) => mapPageItems(data, updateResult), {
      updatedAt: state.dataUpdatedAt,
    });
  }
}

export function useSearchMap(filter: ListingFilter) {
  const api = useApi();
  return useQuery({
    ...usePreviousDataOptions(),
    queryKey: ['search-map', filter],
    queryFn: () => api.request(searchEndpoints.getSearchMap, { query: filter }),
  });
}

/** While `bbox` loads, returns the previous detail for the same `filter`. A null `bbox` has none. */
export function useMapDetail(filter: ListingFilter, bbox: BoundingBox | null) {
  const api = useApi();
  const filterHash = hashKey([filter]);
  async function fetchDetail(detailBounds: BoundingBox): Promise<MapDetail> {
    const query = { ...filter, bbox: detailBounds };
    return { ...(await api.request(searchEndpoints.getSearchMap, { query })), bbox: detailBounds };
  }
  return useQuery({
    queryKey: ['map-detail', filterHash, bbox],
    queryFn: bbox ? () => fetchDetail(bbox) : skipToken,
    placeholderData: (previousDetail, previousQuery) =>
      bbox && previousQuery?.queryKey[1] === filterHash ? previousDetail : undefined,
  }).data;
}

/** A null `filter` requests nothing. `matchCount` is undefined while it is unknown. */
export function useSearchSummary(filter: ListingFilter | null) {
  const api = useApi();
  const query = useQuery({
    ...usePreviousDataOptions(),
    queryKey: [SUMMARY_KIND, filter],
    queryFn: filter
      ? () => api.request(searchEndpoints.getSearchSummary, { query: filter })
      : skipToken,
  });
  useRefetchOnFocus(query);
  return {
    matchCount: useIsOutdated(query) ? undefined : query.data?.matchCount,
    priceHistogram: query.data?.priceHistogram,
  };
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
