import type { ListingCard } from '@quadlet/core/listings/card';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { getOpenedCardKey } from './queries';

/** Returns a function that opens Listing Detail, which shows `card` until the rest has loaded. */
export function useOpenListing(): (card: ListingCard) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return useCallback(
    (card) => {
      queryClient.setQueryData(getOpenedCardKey(card.id), card);
      navigation.navigate('ListingDetail', { listingId: card.id });
    },
    [navigation, queryClient],
  );
}
