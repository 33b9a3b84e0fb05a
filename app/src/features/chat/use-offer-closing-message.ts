import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../services';
import { useShowError } from '../../ui/ToastProvider';
import { createWaitingEnquiriesQuery } from './queries';

/** Returns a function that opens the closing message of a listing, if anyone is still waiting. */
export function useOfferClosingMessage(): (listingId: string) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const showError = useShowError();
  return (listingId) => {
    queryClient.query(createWaitingEnquiriesQuery(api, listingId)).then(({ items }) => {
      if (items.length > 0) navigation.navigate('ClosingMessage', { listingId });
    }, showError);
  };
}
