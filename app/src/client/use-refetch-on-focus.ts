import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

type RefetchableQuery = Pick<UseQueryResult, 'isPending' | 'isStale' | 'isFetching' | 'refetch'>;

/** A tab stays mounted, so its stale query is refetched when the student returns to it. */
export function useRefetchOnFocus(query: RefetchableQuery): void {
  const navigation = useNavigation();
  const refetchStaleQuery = useEffectEvent(() => {
    if (query.isStale && !query.isPending && !query.isFetching) void query.refetch();
  });
  useEffect(() => navigation.addListener('focus', () => refetchStaleQuery()), [navigation]);
}
