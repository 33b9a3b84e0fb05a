import { useDebouncedValue } from '../../client/use-debounced-value';

/** Whether `query` shows the previous filter's data. Debounced, so a fast response does not flicker. */
export function useIsOutdated({ isPlaceholderData }: { isPlaceholderData: boolean }): boolean {
  return useDebouncedValue(isPlaceholderData) && isPlaceholderData;
}
