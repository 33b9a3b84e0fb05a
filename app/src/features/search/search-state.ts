import type { ListingFilter } from '@quadlet/core/search/filter';
import type { ListingSort } from '@quadlet/core/search/sort';
import { createRequiredContext } from '../../required-context';

interface SearchState {
  /** Always normalized. */
  filter: ListingFilter;
  sort: ListingSort;
  setFilter: (filter: ListingFilter) => void;
  setSort: (sort: ListingSort) => void;
}

export const [SearchContext, useSearchState] = createRequiredContext<SearchState>('SearchContext');
