import { BLANK_DRAFT_VERSION, type OwnListing } from '@quadlet/core/listings/own-listing';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAccountStorage, usePorts } from '../../../services';
import { useDialogs } from '../../../ui/DialogProvider';
import { Screen } from '../../../ui/Screen';
import { useShowError, useShowToast } from '../../../ui/ToastProvider';
import { useRequestPushPermission } from '../../notifications/use-request-push-permission';
import { discardLocalDraft, getDraftKey, readLocalDraft, type LocalDraft } from '../local-drafts';
import { convertToEditorValues, newListingValues } from './editor-values';
import { ListingForm } from './ListingForm';

/** Restores unsaved work before the form mounts, and leaves the screen after a save. */
export function ListingEditor({ listing }: { listing: OwnListing | null }) {
  const storage = useAccountStorage();
  const { createId, photoPicker } = usePorts();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { askToConfirm } = useDialogs();
  const showToast = useShowToast();
  const showError = useShowError();
  const requestPushPermission = useRequestPushPermission();
  const [formState, setFormState] = useState<{
    key: string;
    draft: LocalDraft;
    isRestored: boolean;
  }>();
  const draftKey = getDraftKey(listing?.id);

  function resetForm(storedDraft: LocalDraft | null) {
    const cleanDraft = listing
      ? {
          listingId: listing.id,
          baseVersion: listing.version,
          values: convertToEditorValues(listing),
        }
      : { listingId: createId(), baseVersion: BLANK_DRAFT_VERSION, values: newListingValues };
    setFormState({
      key: createId(),
      draft: storedDraft ?? cleanDraft,
      isRestored: storedDraft !== null,
    });
  }

  const handleDraftRead = useEffectEvent(resetForm);
  useEffect(() => {
    readLocalDraft(storage, draftKey).then((draft) => handleDraftRead(draft), showError);
  }, [storage, draftKey, showError]);

  async function discardChanges() {
    const isConfirmed = await askToConfirm({
      title: 'Discard your unsaved changes?',
      confirmLabel: 'Discard changes',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await discardLocalDraft(storage, photoPicker, draftKey);
    resetForm(null);
  }

  async function closeEditor(savedListing: OwnListing) {
    await discardLocalDraft(storage, photoPicker, draftKey);
    void queryClient.invalidateQueries();
    // The student may have gone back while the save was in flight.
    const isOpen = navigation.isFocused();
    if (savedListing.status === 'active' && listing?.status !== 'active') {
      showToast('Your listing is live');
      requestPushPermission();
      if (isOpen)
        navigation.dispatch(StackActions.popTo('ListingDetail', { listingId: savedListing.id }));
    } else {
      showToast(savedListing.status === 'draft' ? 'Draft saved to My Listings' : 'Changes saved');
      if (isOpen) navigation.goBack();
    }
  }

  if (!formState) return <Screen />;
  return (
    <ListingForm
      key={formState.key}
      listing={listing}
      initialDraft={formState.draft}
      isRestored={formState.isRestored}
      onDiscard={() => void discardChanges().catch(showError)}
      onSaved={closeEditor}
    />
  );
}
