import { normalizeFilter, type ListingFilter } from '@quadlet/core/search/filter';
import { listApplicableSorts, type ListingSort } from '@quadlet/core/search/sort';
import { useMemo, useState, type PropsWithChildren } from 'react';
import { SearchContext } from './search-state';

/** Holds the one filter that Browse and Map share. */
export function SearchProvider({ children }: PropsWithChildren) {
  const [filter, setFilter] = useState<ListingFilter>({});
  const [sort, setSort] = useState<ListingSort>('newest');
  const state = useMemo(
    () => ({
      filter: normalizeFilter(filter),
      sort: listApplicableSorts(filter).includes(sort) ? sort : 'newest',
      setFilter,
      setSort,
    }),
    [filter, sort],
  );
  return <SearchContext value={state}>{children}</SearchContext>;
}
