import { BLANK_DRAFT_VERSION, type OwnListing } from '@quadlet/core/listings/own-listing';
import type { LocalDraft } from '../local-drafts';
import { convertToEditorValues, newListingValues, type EditorValues } from './editor-values';

export interface EditorTarget {
  /** Undefined for a new listing. */
  listingId?: string;
  /** Null for a new listing, and for one that was deleted or rented. */
  listing: OwnListing | null;
}

/** Keeps only the photos on this device, because a stored photo belongs to its own listing. */
function createNewDraft(listingId: string, values: EditorValues): LocalDraft {
  const photoIds = values.photoIds.filter((id) => id in values.localUrisByPhotoId);
  return { listingId, baseVersion: BLANK_DRAFT_VERSION, values: { ...values, photoIds } };
}

/**
 * Returns what the form starts with, or null when there is nothing to edit.
 * Unsaved changes to a deleted or rented listing become a new listing with `newListingId`.
 */
export function getInitialDraft(
  { listingId, listing }: EditorTarget,
  storedDraft: LocalDraft | null,
  newListingId: string,
): LocalDraft | null {
  if (storedDraft) {
    const isOrphaned = listing === null && storedDraft.listingId === listingId;
    return isOrphaned ? createNewDraft(newListingId, storedDraft.values) : storedDraft;
  }
  if (listing) {
    const values = convertToEditorValues(listing);
    return { listingId: listing.id, baseVersion: listing.version, values };
  }
  return listingId === undefined ? createNewDraft(newListingId, newListingValues) : null;
}
