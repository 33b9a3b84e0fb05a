import { DAY_MS } from '@quadlet/core/dates';
import { createMemoryStorage } from '@quadlet/dev/testing/memory-storage';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createPersistOptions, createQueryClient, persistedQueryOptions } from './query-cache';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function cacheData(queryClient: QueryClient, queryKey: QueryKey, data: unknown) {
  return queryClient.query({ ...persistedQueryOptions, queryKey, queryFn: () => data });
}

/** Returns the query client of the next app start. */
async function saveAndRestoreCache(queryClient: QueryClient): Promise<QueryClient> {
  const options = createPersistOptions(createMemoryStorage());
  const restoredClient = createQueryClient();
  await persistQueryClientSave({ ...options, queryClient });
  await persistQueryClientRestore({ ...options, queryClient: restoredClient });
  return restoredClient;
}

test('data survives a failed refresh and two restarts', async () => {
  const queryClient = createQueryClient();
  await cacheData(queryClient, ['cards'], 'cached');
  const failedRefresh = queryClient.query({
    ...persistedQueryOptions,
    queryKey: ['cards'],
    queryFn: () => Promise.reject(new Error('Network failure')),
    staleTime: 0,
  });
  await Promise.allSettled([failedRefresh]);

  const restoredClient = await saveAndRestoreCache(await saveAndRestoreCache(queryClient));

  expect(restoredClient.getQueryData(['cards'])).toBe('cached');
});

test.each([
  [13, 'cached'],
  [15, undefined],
])('data that is %i days old is restored as %s', async (ageDays, expectedData) => {
  const queryClient = createQueryClient();
  await cacheData(queryClient, ['cards'], 'cached');
  jest.setSystemTime(Date.now() + ageDays * DAY_MS);

  expect((await saveAndRestoreCache(queryClient)).getQueryData(['cards'])).toBe(expectedData);
});

test('a query without persistedQueryOptions is not stored', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['geocode'], '12 Sample Street');

  expect((await saveAndRestoreCache(queryClient)).getQueryData(['geocode'])).toBeUndefined();
});

test('only the first three pages of a list are stored', async () => {
  const queryClient = createQueryClient();
  await cacheData(queryClient, ['cards'], { pages: [1, 2, 3, 4], pageParams: [0, 1, 2, 3] });

  expect((await saveAndRestoreCache(queryClient)).getQueryData(['cards'])).toEqual({
    pages: [1, 2, 3],
    pageParams: [0, 1, 2],
  });
});

test('an older query that would exceed the size limit is left out', async () => {
  const queryClient = createQueryClient();
  for (const [kind, length] of [
    ['cards', 100],
    ['older-thread', 400_000],
    ['newer-thread', 400_000],
  ] as const) {
    await cacheData(queryClient, [kind], 'x'.repeat(length));
    jest.advanceTimersByTime(1);
  }

  const restoredQueries = (await saveAndRestoreCache(queryClient)).getQueryCache().getAll();

  expect(restoredQueries.map(({ queryKey }) => queryKey)).toEqual([['newer-thread'], ['cards']]);
});
