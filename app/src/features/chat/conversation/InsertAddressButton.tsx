import { listingEndpoints } from '@quadlet/core/listings/endpoints';
import { useMutation } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useApi } from '../../../services';
import { IconButton } from '../../../ui/IconButton';
import { useShowError, useShowToast } from '../../../ui/ToastProvider';

interface InsertAddressButtonProps {
  listingId: string;
  isDisabled: boolean;
  onInsert: (address: string) => void;
}

/** The address only reaches the input. The owner decides whether to send it. */
export function InsertAddressButton({ listingId, isDisabled, onInsert }: InsertAddressButtonProps) {
  const api = useApi();
  const showToast = useShowToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.request(listingEndpoints.getOwnListing, { params: { id: listingId } }),
    onSuccess: ({ addressText }) =>
      addressText ? onInsert(addressText) : showToast('This listing has a pin but no address'),
    onError: useShowError(),
  });
  return (
    <IconButton
      icon={MapPin}
      color="accent"
      label="Insert address"
      isDisabled={isDisabled || isPending}
      onPress={mutate}
    />
  );
}
