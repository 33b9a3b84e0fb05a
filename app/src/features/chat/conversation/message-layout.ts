import type { Message } from '@quadlet/core/chat/message';
import { MINUTE_MS } from '@quadlet/core/dates';

const MAX_GROUP_INTERVAL_MS = 5 * MINUTE_MS;

export interface MessageLayout {
  isFirstOfDay: boolean;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

function isSameDay(first: Message, second: Message): boolean {
  return new Date(first.sentAt).toDateString() === new Date(second.sentAt).toDateString();
}

function isSameGroup(earlier: Message | undefined, later: Message | undefined): boolean {
  if (!earlier || !later || earlier.viewing || later.viewing) return false;
  const intervalMs = Date.parse(later.sentAt) - Date.parse(earlier.sentAt);
  return (
    earlier.senderId === later.senderId &&
    intervalMs < MAX_GROUP_INTERVAL_MS &&
    isSameDay(earlier, later)
  );
}

/** Looks only at the two neighbors, so its cost does not grow with the thread. */
export function getMessageLayout(
  previous: Message | undefined,
  message: Message,
  next: Message | undefined,
): MessageLayout {
  return {
    isFirstOfDay: !previous || !isSameDay(previous, message),
    isFirstInGroup: !isSameGroup(previous, message),
    isLastInGroup: !isSameGroup(message, next),
  };
}

/** Returns the id of the newest message of each viewing, which is the one shown as its card. */
export function getCurrentViewingMessageIds(messages: Message[]): Set<string> {
  const messageIdByViewingId = new Map<string, string>();
  for (const { id, viewing } of messages) {
    if (viewing) messageIdByViewingId.set(viewing.id, id);
  }
  return new Set(messageIdByViewingId.values());
}
