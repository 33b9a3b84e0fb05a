import { DAY_MS, SECOND_MS } from '@quadlet/core/dates';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';
import type { KeyValueStorage, ObservableValue, Ports } from '../ports';

const CACHE_LIFETIME_MS = 14 * DAY_MS;
/** Change this when the shape of a persisted query changes. Older caches are then discarded. */
const CACHE_VERSION = '1';
// The cache is serialized on the JavaScript thread after each change, so its size is bounded.
const MAX_PERSISTED_QUERIES_PER_KIND = 12;
const MAX_PERSISTED_PAGES = 3;
/** Android cannot read a stored value over 2 MB, and a character takes up to three bytes. */
const MAX_PERSISTED_CHARACTERS = 600_000;

/** Spread into a query's options to keep its data for offline use and cold starts. */
export const persistedQueryOptions = { gcTime: CACHE_LIFETIME_MS, meta: { isPersisted: true } };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The student is offered a retry after the first failure, with the cached data still shown.
      queries: { retry: false, staleTime: 15 * SECOND_MS },
      // A write fails at once while offline, and is never replayed later.
      mutations: { networkMode: 'always' },
    },
  });
}

const infiniteDataSchema = z.object({
  pages: z.array(z.unknown()),
  pageParams: z.array(z.unknown()),
});

function dropLaterPages(data: unknown): unknown {
  const infiniteData = infiniteDataSchema.safeParse(data).data;
  if (!infiniteData) return data;
  return {
    pages: infiniteData.pages.slice(0, MAX_PERSISTED_PAGES),
    pageParams: infiniteData.pageParams.slice(0, MAX_PERSISTED_PAGES),
  };
}

/** Keeps the most recent queries that fit the limits. A query's kind is its key's first element. */
function serializeRecentQueries(client: PersistedClient): string {
  const recentQueries = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries: typeof recentQueries = [];
  let characterCount = 0;
  for (const query of recentQueries) {
    const sameKindCount = queries.filter(
      ({ queryKey }) => queryKey[0] === query.queryKey[0],
    ).length;
    if (sameKindCount >= MAX_PERSISTED_QUERIES_PER_KIND) continue;
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength > MAX_PERSISTED_CHARACTERS) continue;
    characterCount += queryLength;
    queries.push({
      ...query,
      state: { ...query.state, status: 'success', error: null, isInvalidated: true },
    });
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(
  storage: KeyValueStorage,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: 'query-cache',
      serialize: serializeRecentQueries,
    }),
    maxAge: CACHE_LIFETIME_MS,
    buster: CACHE_VERSION,
    hydrateOptions: { defaultOptions: { queries: { gcTime: CACHE_LIFETIME_MS } } },
    dehydrateOptions: {
      serializeData: dropLaterPages,
      // The default rule would drop a query whose latest refresh failed.
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && Date.now() - state.dataUpdatedAt < CACHE_LIFETIME_MS,
    },
  };
}

function forwardValue(source: ObservableValue<boolean>, setValue: (value: boolean) => void) {
  setValue(source.getValue());
  return source.subscribe(() => setValue(source.getValue()));
}

/** Makes queries pause while offline, and refresh on reconnect and on return to the foreground. */
export function observeDeviceState({ isOnline, isForeground }: Ports): void {
  onlineManager.setEventListener((setOnline) => forwardValue(isOnline, setOnline));
  focusManager.setEventListener((setFocused) => forwardValue(isForeground, setFocused));
}
