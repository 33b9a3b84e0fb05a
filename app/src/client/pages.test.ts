import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { flattenPages, loadNextPage } from './pages';

it('completes a refetch in flight before it loads the next page', async () => {
  let version = 'old';
  const observer = new InfiniteQueryObserver(new QueryClient(), {
    queryKey: ['items'],
    queryFn: ({ pageParam }) => Promise.resolve({ items: [version + pageParam], nextCursor: '2' }),
    initialPageParam: '1',
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    gcTime: Infinity,
  });
  await observer.refetch();
  version = 'new';
  void observer.refetch();
  observer.updateResult();

  await loadNextPage(observer.getCurrentResult());

  expect(observer.getCurrentResult().data).toEqual(['new1', 'new2']);
});
