import { useState } from 'react';
import { useIsOnline } from '../services';

/** Tracks a refresh that the student asked for. A background refresh shows no spinner. */
export function useManualRefresh(refetch: () => Promise<unknown>) {
  const isOnline = useIsOnline();
  const [isPending, setIsPending] = useState(false);

  function startRefresh() {
    if (!isOnline) return;
    setIsPending(true);
    void refetch().finally(() => setIsPending(false));
  }

  return { isRefreshing: isPending && isOnline, canRefresh: isOnline && !isPending, startRefresh };
}
