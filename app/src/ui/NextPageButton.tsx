import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { loadNextPage } from '../client/pages';
import { useIsOnline } from '../services';
import { Button } from './Button';

/** Ends a paged list, so that it never looks complete after a page has failed to load. */
export function NextPageButton({ query }: { query: UseInfiniteQueryResult }) {
  const isOnline = useIsOnline();
  if (!query.hasNextPage) return null;
  return (
    <Button
      label="Show more"
      variant="plain"
      isDisabled={!isOnline}
      isLoading={query.isFetching}
      onPress={() => void loadNextPage(query)}
    />
  );
}
