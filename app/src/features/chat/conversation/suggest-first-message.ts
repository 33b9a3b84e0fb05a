import { formatDate, type CalendarDate } from '@quadlet/core/dates';
import type { Stay } from '@quadlet/core/search/stay';

export function suggestFirstMessage(
  { otherUser, listing }: { otherUser: { displayName: string }; listing: { needsRoom: boolean } },
  stay: Stay | null,
  today: CalendarDate,
): string {
  const greeting = `Hi ${otherUser.displayName}!`;
  if (listing.needsRoom) return `${greeting} Are you still looking for a room?`;
  if (!stay) return `${greeting} Is this still available?`;
  return `${greeting} Is this available from ${formatDate(stay.from, today)} to ${formatDate(stay.to, today)}?`;
}
