import { listingEndpoints } from '@quadlet/core/listings/endpoints';
import { useMutation } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useApi } from '../../../services';
import { Chip } from '../../../ui/Chip';
import { useShowError, useShowToast } from '../../../ui/ToastProvider';

interface InsertAddressChipProps {
  listingId: string;
  onInsert: (address: string) => void;
}

/** The address only reaches the input. The owner decides whether to send it. */
export function InsertAddressChip({ listingId, onInsert }: InsertAddressChipProps) {
  const api = useApi();
  const showToast = useShowToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.request(listingEndpoints.getOwnListing, { params: { id: listingId } }),
    onSuccess: ({ addressText }) =>
      addressText ? onInsert(addressText) : showToast('This listing has a pin but no address'),
    onError: useShowError(),
  });

  function insertAddress() {
    if (!isPending) mutate();
  }

  return <Chip icon={MapPin} label="Insert address" onPress={insertAddress} />;
}
