import { useEffect, useState } from 'react';
import { useAccountStorage } from '../../../services';
import { useShowToast } from '../../../ui/ToastProvider';
import type { LocalDraft } from '../local-drafts';
import { editorValuesSchema, type EditorValues } from './editor-values';

/** Parsing puts the keys in the schema's order, so equal values give equal text. */
const serializeValues = (values: EditorValues) => JSON.stringify(editorValuesSchema.parse(values));

/** Keeps `draft` in storage under `key` for as long as its values differ from `savedValues`. */
export function useDraftAutosave(key: string, draft: LocalDraft, savedValues: EditorValues): void {
  const storage = useAccountStorage();
  const showToast = useShowToast();
  // Fixed at mount: a change from another device does not make this form's values unsaved work.
  const [savedJson] = useState(() => serializeValues(savedValues));
  const draftJson = serializeValues(draft.values) === savedJson ? null : JSON.stringify(draft);

  useEffect(() => {
    const write = draftJson === null ? storage.removeItem(key) : storage.setItem(key, draftJson);
    write.catch(() => showToast("Couldn't keep your changes on this phone. Save before you leave"));
  }, [storage, key, draftJson, showToast]);
}
