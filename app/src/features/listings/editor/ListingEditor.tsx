import type { OwnListing } from '@quadlet/core/listings/own-listing';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useDialogs } from '../../../ui/DialogProvider';
import { Screen } from '../../../ui/Screen';
import { useShowError, useShowToast } from '../../../ui/ToastProvider';
import { useRequestPushPermission } from '../../notifications/use-request-push-permission';
import { ListingUnavailable } from '../ListingUnavailable';
import type { EditorTarget } from './initial-draft';
import { ListingForm } from './ListingForm';
import { useRestoredDraft } from './use-restored-draft';

/** Restores unsaved work before the form mounts, and leaves the screen after a save. */
export function ListingEditor(target: EditorTarget) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { askToConfirm } = useDialogs();
  const showToast = useShowToast();
  const showError = useShowError();
  const requestPushPermission = useRequestPushPermission();
  const { formState, resetForm, discardDraft } = useRestoredDraft(target);

  async function discardChanges() {
    const isConfirmed = await askToConfirm({
      title: 'Discard your unsaved changes?',
      confirmLabel: 'Discard changes',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await discardDraft();
    resetForm();
  }

  async function closeEditor(savedListing: OwnListing) {
    await discardDraft();
    void queryClient.invalidateQueries();
    // The student may have gone back while the save was in flight.
    const isOpen = navigation.isFocused();
    if (savedListing.status === 'active' && target.listing?.status !== 'active') {
      showToast('Your listing is live');
      requestPushPermission();
      if (isOpen)
        navigation.dispatch(StackActions.popTo('ListingDetail', { listingId: savedListing.id }));
    } else {
      showToast(savedListing.status === 'draft' ? 'Draft saved to My Listings' : 'Changes saved');
      if (isOpen) navigation.goBack();
    }
  }

  if (!formState?.initialDraft) return <Screen>{formState && <ListingUnavailable />}</Screen>;
  return (
    <ListingForm
      key={formState.key}
      {...target}
      initialDraft={formState.initialDraft}
      isRestored={formState.isRestored}
      onDiscard={() => void discardChanges().catch(showError)}
      onSaved={closeEditor}
    />
  );
}
