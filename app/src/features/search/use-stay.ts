import { getStay, type Stay } from '@quadlet/core/search/stay';
import { useSearchState } from './search-state';

/** Returns the dates in the current filter, once both are chosen. */
export function useStay(): Stay | null {
  return getStay(useSearchState().filter);
}
