import type { ListingContent } from '@quadlet/core/listings/content';
import type { OwnListing } from '@quadlet/core/listings/own-listing';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useForm } from '../../../ui/form/use-form';
import { useCampus, useToday } from '../../accounts/session';
import { usePhotoUploads, type PendingUpload } from '../../photos/use-photo-uploads';
import { getDraftKey, type LocalDraft } from '../local-drafts';
import { convertToEditorValues, createEditorSchema, newListingValues } from './editor-values';
import type { EditorTarget } from './initial-draft';
import { useDraftAutosave } from './use-draft-autosave';
import { useSaveListing } from './use-save-listing';

/** `save` keeps the listing's status. `publish` makes it active. */
export type SubmitIntent = 'save' | 'publish';

export interface EditorFormOptions extends EditorTarget {
  initialDraft: LocalDraft;
  onSaved: (savedListing: OwnListing) => Promise<void>;
}

function describePendingUploads(uploads: PendingUpload[]): string {
  return uploads.some(({ status }) => status === 'rejected')
    ? "Remove each photo that can't be used"
    : 'Every photo has to finish uploading first';
}

export function useEditorForm(options: EditorFormOptions) {
  const { listing, initialDraft, onSaved } = options;
  const { ensureListing, saveListing } = useSaveListing(initialDraft, listing);
  const [submitRequest, setSubmitRequest] = useState<{ intent: SubmitIntent }>();
  const requestedStatus = submitRequest?.intent === 'publish' ? 'active' : undefined;
  // The rules for publishing apply from the first submit, so they do not interrupt typing.
  const validationStatus = submitRequest
    ? (requestedStatus ?? listing?.status ?? 'draft')
    : 'draft';

  const today = useToday();
  const campus = useCampus();
  const schema = useMemo(
    () => createEditorSchema(validationStatus, today, campus),
    [validationStatus, today, campus],
  );
  const form = useForm({ schema, initialValues: initialDraft.values, onSubmit: saveContent });
  const { localUrisByPhotoId } = form.values;
  const { listingId } = initialDraft;
  const pendingUploads = usePhotoUploads({ listingId, localUrisByPhotoId, ensureListing });
  useDraftAutosave(
    getDraftKey(options.listingId),
    { ...initialDraft, values: form.values },
    listing ? convertToEditorValues(listing) : newListingValues,
  );

  async function saveContent(content: ListingContent): Promise<void> {
    // The photo field reports the unfinished uploads.
    if (pendingUploads.size > 0) return;
    const localPhotoIds = Object.keys(localUrisByPhotoId);
    const savedListing = await saveListing({ ...content, status: requestedStatus }, localPhotoIds);
    if (savedListing) await onSaved(savedListing);
  }

  // The schema depends on the intent, so the form is submitted after the render that applies it.
  const submitForm = useEffectEvent(form.submit);
  useEffect(() => {
    if (submitRequest) submitForm();
  }, [submitRequest]);

  const getError: typeof form.getError = (name) =>
    name === 'photoIds' && form.submitCount > 0 && pendingUploads.size > 0
      ? describePendingUploads([...pendingUploads.values()])
      : form.getError(name);

  return {
    ...form,
    listingId,
    pendingUploads,
    getError,
    submittingIntent: form.isSubmitting ? submitRequest?.intent : undefined,
    submit: (intent: SubmitIntent) => setSubmitRequest({ intent }),
  };
}

export type EditorForm = ReturnType<typeof useEditorForm>;
