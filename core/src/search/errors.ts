import { defineError } from '../contract/errors';
import { MAX_SAVED_SEARCHES } from './saved-search';

export const searchErrors = {
  savedSearchLimit: defineError(
    'saved_search_limit',
    409,
    `You can save up to ${MAX_SAVED_SEARCHES} searches. Delete one in Saved first`,
  ),
};
