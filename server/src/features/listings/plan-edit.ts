import { createFieldError, ProblemError } from '@quadlet/core/contract/errors';
import type { CalendarDate } from '@quadlet/core/dates';
import { normalizeContent, type ListingContent } from '@quadlet/core/listings/content';
import type { ListingEdit } from '@quadlet/core/listings/endpoints';
import { listingErrors } from '@quadlet/core/listings/errors';
import { BLANK_DRAFT_VERSION } from '@quadlet/core/listings/own-listing';
import {
  canChangeStatus,
  getEffectiveStatus,
  type ListingStatus,
} from '@quadlet/core/listings/status';
import { getContentErrors } from '@quadlet/core/listings/validation';
import { isDeepStrictEqual } from 'node:util';
import type { ListingRow } from './own-listing';

export interface EditPlan {
  content: ListingContent;
  status: ListingStatus;
  hasContentChanged: boolean;
  /** The edit saves the first content of a blank draft without publishing it. */
  isNewDraft: boolean;
  /** The edit publishes or resumes the listing, or moves the end date of an expired one. */
  isActivation: boolean;
  /** Other students can see the listing after the edit. */
  isPublic: boolean;
}

function assertStatusChangeAllowed(listing: ListingRow, from: ListingStatus, to: ListingStatus) {
  if (to === 'active' && listing.hiddenReason !== null) {
    throw new ProblemError(listingErrors.hidden);
  }
  if (to !== from && !canChangeStatus(from, to)) {
    throw new ProblemError(listingErrors.invalidTransition);
  }
}

/** Checks `edit` against every rule that needs no query, and returns what it would change. */
export function planEdit(
  listing: ListingRow,
  currentContent: ListingContent,
  { status: requestedStatus, version = listing.version, ...changes }: ListingEdit,
  today: CalendarDate,
): EditPlan {
  const currentStatus = getEffectiveStatus(listing, today);
  const content = normalizeContent({ ...currentContent, ...changes });
  // A retry of an edit that was already applied changes nothing, so it is not a conflict.
  const hasContentChanged = !isDeepStrictEqual(content, currentContent);

  if (hasContentChanged && currentStatus === 'rented') throw new ProblemError(listingErrors.rented);
  if (hasContentChanged && version !== listing.version) {
    throw new ProblemError(listingErrors.staleEdit);
  }
  if (requestedStatus) assertStatusChangeAllowed(listing, currentStatus, requestedStatus);
  if (hasContentChanged || requestedStatus === 'active') {
    const errors = getContentErrors(content, requestedStatus ?? currentStatus, today);
    if (Object.keys(errors).length > 0) throw createFieldError(errors);
  }

  const status = requestedStatus ?? listing.status;
  const isActive = getEffectiveStatus({ ...content, status }, today) === 'active';
  return {
    content,
    status,
    hasContentChanged,
    isNewDraft: hasContentChanged && status === 'draft' && listing.version === BLANK_DRAFT_VERSION,
    isActivation: isActive && currentStatus !== 'active',
    isPublic: isActive && listing.hiddenReason === null,
  };
}
