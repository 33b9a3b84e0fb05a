import { listingEndpoints, type ListingEdit } from '@quadlet/core/listings/endpoints';
import type { OwnListing } from '@quadlet/core/listings/own-listing';
import { canChangeStatus } from '@quadlet/core/listings/status';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useAccountStorage, useApi, useIsOnline, usePorts } from '../../services';
import { useDialogs } from '../../ui/DialogProvider';
import { useShowError, useShowToast } from '../../ui/ToastProvider';
import { useOfferClosingMessage } from '../chat/use-offer-closing-message';
import { discardLocalDraft, getDraftKey } from './local-drafts';

type ManagedListing = Pick<OwnListing, 'id' | 'type' | 'status' | 'hiddenReason'>;

/**
 * Returns the owner's actions as props for a row or a button. One that the status forbids is null.
 * `onClosed` runs once the listing is rented or deleted.
 */
export function useListingActions(listing: ManagedListing, onClosed?: () => void) {
  const api = useApi();
  const storage = useAccountStorage();
  const { createId, photoPicker } = usePorts();
  const isOnline = useIsOnline();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { askToConfirm } = useDialogs();
  const showToast = useShowToast();
  const offerClosingMessage = useOfferClosingMessage();
  const mutation = useMutation({
    mutationFn: (runAction: () => Promise<void>) => runAction(),
    onError: useShowError(),
    onSettled: () => void queryClient.invalidateQueries(),
  });
  const params = { id: listing.id };
  const rentedLabel = listing.type === 'roommate' ? 'Found a roommate' : 'Mark Rented';

  async function changeStatus(status: ListingEdit['status'], successMessage: string) {
    await api.request(listingEndpoints.updateListing, { params, body: { status } });
    showToast(successMessage);
  }

  async function markRented() {
    const isConfirmed = await askToConfirm({
      title: 'Close this listing?',
      message: 'Students will no longer find it. Your chats stay open, and you can post it again.',
      confirmLabel: rentedLabel,
    });
    if (!isConfirmed) return;
    await changeStatus('rented', 'Congratulations! Your listing is closed');
    await discardLocalDraft(storage, photoPicker, getDraftKey(listing.id));
    onClosed?.();
    offerClosingMessage(listing.id);
  }

  async function deleteListing() {
    const isConfirmed = await askToConfirm({
      title: 'Delete this listing?',
      message: "Its photos are deleted too. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.request(listingEndpoints.deleteListing, { params });
    showToast('Listing deleted');
    await discardLocalDraft(storage, photoPicker, getDraftKey(listing.id));
    onClosed?.();
  }

  async function copyListing() {
    const body = { draftId: createId() };
    const draft = await api.request(listingEndpoints.copyListing, { params, body });
    navigation.navigate('ListingEditor', { listingId: draft.id });
  }

  function createAction(label: string, icon: LucideIcon, runAction: () => Promise<void>) {
    const isDisabled = !isOnline || mutation.isPending;
    return { label, icon, isDisabled, onPress: () => mutation.mutate(runAction) };
  }

  const { status } = listing;
  const isHidden = listing.hiddenReason !== null;
  const pause = createAction('Pause', Pause, () => changeStatus('paused', 'Listing paused'));
  const resume = createAction('Resume', Play, () => changeStatus('active', 'Your listing is live'));
  const close = createAction(rentedLabel, CircleCheck, markRented);
  const postAgain = createAction('Post again', Copy, copyListing);
  return {
    pause: canChangeStatus(status, 'paused') ? pause : null,
    resume: status === 'paused' && !isHidden ? resume : null,
    markRented: canChangeStatus(status, 'rented') ? close : null,
    postAgain: status === 'rented' && !isHidden ? postAgain : null,
    delete: { ...createAction('Delete', Trash, deleteListing), isDestructive: true },
  };
}
