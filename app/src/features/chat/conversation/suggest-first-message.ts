import { formatDate, type CalendarDate } from '@quadlet/core/dates';

export function suggestFirstMessage(
  { otherUser, listing }: { otherUser: { displayName: string }; listing: { needsRoom: boolean } },
  stay: { from: CalendarDate; to: CalendarDate } | null,
  today: CalendarDate,
): string {
  const greeting = `Hi ${otherUser.displayName}!`;
  if (listing.needsRoom) return `${greeting} Are you still looking for a room?`;
  if (!stay) return `${greeting} Is this still available?`;
  return `${greeting} Is this available from ${formatDate(stay.from, today)} to ${formatDate(stay.to, today)}?`;
}
