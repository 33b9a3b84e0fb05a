import { SECOND_MS } from '@quadlet/core/dates';
import { placeEndpoints } from '@quadlet/core/places/endpoints';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useApi } from '../../services';

const DEBOUNCE_MS = 300;
const MIN_REQUEST_INTERVAL_MS = SECOND_MS;

const waitForDelay = (delayMs: number) =>
  new Promise<void>((resolve) => setTimeout(resolve, delayMs));

/** Searches as `text` changes, with at most one request a second. Null searches for nothing. */
export function useGeocodeResults(text: string | null) {
  const api = useApi();
  const nextRequestTimeRef = useRef(0);

  return useQuery({
    queryKey: ['geocode', text],
    enabled: text !== null,
    placeholderData: text === null ? undefined : keepPreviousData,
    queryFn: async ({ signal }) => {
      await waitForDelay(Math.max(DEBOUNCE_MS, nextRequestTimeRef.current - Date.now()));
      // The signal aborts when `text` changes, and this result is then discarded.
      if (signal.aborted || text === null) return [];
      nextRequestTimeRef.current = Date.now() + MIN_REQUEST_INTERVAL_MS;
      return api.request(placeEndpoints.geocode, { query: { q: text } });
    },
  });
}
