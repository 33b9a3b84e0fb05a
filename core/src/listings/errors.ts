import { defineError } from '../contract/errors';
import { MAX_ACTIVE_LISTINGS, MAX_DRAFTS } from './limits';

export const listingErrors = {
  staleEdit: defineError('stale_edit', 409, 'This listing was changed on another device'),
  invalidTransition: defineError(
    'invalid_status_transition',
    409,
    "This listing's status doesn't allow that",
  ),
  rented: defineError(
    'listing_rented',
    409,
    "A rented listing can't be changed. Post it again instead",
  ),
  hidden: defineError(
    'listing_hidden',
    409,
    "A moderator hid this listing, so it can't be resumed or posted again",
  ),
  activeLimit: defineError(
    'active_listing_limit',
    409,
    `You can have ${MAX_ACTIVE_LISTINGS} active listings. Pause one to make room`,
  ),
  draftLimit: defineError(
    'draft_limit',
    409,
    `You can keep ${MAX_DRAFTS} drafts. Delete one to make room`,
  ),
};
