import { defineError } from '../contract/errors';
import { MAX_NEW_CONVERSATIONS_PER_DAY } from './conversation';

export const chatErrors = {
  ownListing: defineError('own_listing', 422, "You can't message your own listing"),
  conversationLimit: defineError(
    'conversation_limit',
    429,
    `You can start ${MAX_NEW_CONVERSATIONS_PER_DAY} new chats a day. Try again later`,
  ),
  recipientUnavailable: defineError('recipient_unavailable', 403, "You can't message this person"),
  messageIdTaken: defineError('message_id_taken', 409, "This message couldn't be sent"),
  viewingAnswered: defineError('viewing_answered', 409, 'This viewing was already answered'),
  ownViewing: defineError('own_viewing', 403, 'Only the other person can answer your proposal'),
  viewingTimeInvalid: defineError('viewing_time_invalid', 422, 'Choose a different time'),
};
