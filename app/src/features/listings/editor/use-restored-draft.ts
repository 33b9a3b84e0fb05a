import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAccountStorage, usePorts } from '../../../services';
import { useShowError, useShowToast } from '../../../ui/ToastProvider';
import { discardLocalDraft, getDraftKey, readLocalDraft, type LocalDraft } from '../local-drafts';
import { getInitialDraft, type EditorTarget } from './initial-draft';

interface FormState {
  /** Changes with each reset, which remounts the form. */
  key: string;
  initialDraft: LocalDraft | null;
  isRestored: boolean;
}

/** Reads the unsaved work for `target`. `formState` is undefined until that has finished. */
export function useRestoredDraft(target: EditorTarget) {
  const storage = useAccountStorage();
  const { createId, photoPicker } = usePorts();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const showError = useShowError();
  const [formState, setFormState] = useState<FormState>();
  const draftKey = getDraftKey(target.listingId);

  function resetForm(storedDraft: LocalDraft | null = null) {
    setFormState({
      key: createId(),
      initialDraft: getInitialDraft(target, storedDraft, createId()),
      isRestored: storedDraft !== null,
    });
  }

  const handleDraftRead = useEffectEvent(resetForm);
  useEffect(() => {
    readLocalDraft(storage, draftKey).then((draft) => handleDraftRead(draft), showError);
  }, [storage, draftKey, showError]);

  const reportUnsavedWork = useEffectEvent(async () => {
    if (await readLocalDraft(storage, draftKey)) showToast('Not saved yet. Finish it from Profile');
  });
  useEffect(
    () => navigation.addListener('beforeRemove', () => void reportUnsavedWork()),
    [navigation],
  );

  const discardDraft = () => discardLocalDraft(storage, photoPicker, draftKey);
  return { formState, resetForm, discardDraft };
}
