import type { Page } from '@quadlet/core/contract/page';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

export type Pages<Item> = InfiniteData<Page<Item>>;

/** Spread into the options of an infinite query whose endpoint returns a `Page`. */
export const pagedQueryOptions = {
  initialPageParam: '',
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};

export function flattenPages<Item>({ pages }: Pages<Item>): Item[] {
  return pages.flatMap((page) => page.items);
}

export function mapPageItems<Item>(
  data: Pages<Item> | undefined,
  mapItem: (item: Item) => Item,
): Pages<Item> | undefined {
  const mapPage = (page: Page<Item>) => ({ ...page, items: page.items.map(mapItem) });
  return data && { ...data, pages: data.pages.map(mapPage) };
}

/** Waits for a refetch in flight, which `fetchNextPage` would cancel, leaving stale pages. */
export async function loadNextPage(query: UseInfiniteQueryResult): Promise<void> {
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
}
