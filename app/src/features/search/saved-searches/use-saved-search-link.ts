import { useRoute, type RouteProp } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { TabParams } from '../../../navigation/routes';
import { useApi } from '../../../services';
import { useShowError, useShowToast } from '../../../ui/ToastProvider';
import { useSearchState } from '../search-state';
import { createSavedSearchesQuery } from './queries';

/** Applies the saved search that a tapped alert passes to Browse, with the new matches first. */
export function useSavedSearchLink(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const showError = useShowError();
  const { setFilter, setSort } = useSearchState();
  const { params } = useRoute<RouteProp<TabParams, 'Browse'>>();

  const openSavedSearch = useEffectEvent(async (savedSearchId: string) => {
    void queryClient.invalidateQueries();
    const { items } = await queryClient.query(createSavedSearchesQuery(api));
    const search = items.find(({ id }) => id === savedSearchId);
    if (search) {
      setFilter(search.filter);
      setSort('newest');
    } else {
      showToast('That saved search was deleted');
    }
  });

  // Each tap gives a new `params` object, also for the same search.
  useEffect(() => {
    if (params) openSavedSearch(params.savedSearchId).catch(showError);
  }, [params, showError]);
}
