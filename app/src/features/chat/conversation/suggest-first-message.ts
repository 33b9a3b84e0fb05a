import type { Conversation } from '@quadlet/core/chat/conversation';
import { formatDate, type CalendarDate } from '@quadlet/core/dates';

/** Returns an empty string once the conversation has begun. */
export function suggestFirstMessage(
  { lastMessage, otherUser, listing }: Conversation,
  stay: { from: CalendarDate; to: CalendarDate } | null,
  today: CalendarDate,
): string {
  if (lastMessage) return '';
  const greeting = `Hi ${otherUser.displayName}!`;
  if (listing.needsRoom) return `${greeting} Are you still looking for a room?`;
  if (!stay) return `${greeting} Is this still available?`;
  return `${greeting} Is this available from ${formatDate(stay.from, today)} to ${formatDate(stay.to, today)}?`;
}
