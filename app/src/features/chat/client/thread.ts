import type { Message, Thread } from '@quadlet/core/chat/message';

export const emptyThread: Thread = { messages: [], readSequences: {} };

export function getLastSequence({ messages }: Thread): number {
  return messages.at(-1)?.sequence ?? 0;
}

export function getReadSequence({ readSequences }: Thread, userId: string): number {
  return readSequences[userId] ?? 0;
}

/** A known message keeps its identity, so that its row does not render again. */
function mergeMessages(thread: Thread, incoming: Message[]): Message[] {
  const [firstIncoming] = incoming;
  if (!firstIncoming) return thread.messages;
  if (firstIncoming.sequence > getLastSequence(thread)) return [...thread.messages, ...incoming];
  const messageBySequence = new Map(
    [...incoming, ...thread.messages].map((message) => [message.sequence, message]),
  );
  return [...messageBySequence.values()].sort((first, second) => first.sequence - second.sequence);
}

/** The result is the same in whatever order updates arrive, and however often. */
export function mergeThread(thread: Thread, update: Thread): Thread {
  const readSequences = { ...thread.readSequences };
  for (const [userId, sequence] of Object.entries(update.readSequences)) {
    readSequences[userId] = Math.max(sequence, getReadSequence(thread, userId));
  }
  return { messages: mergeMessages(thread, update.messages), readSequences };
}

/** Returns the sequence of the first message that follows missing ones, if any are missing. */
export function findSequenceAfterGap({ messages }: Thread): number | undefined {
  const firstSequence = messages[0]?.sequence ?? 0;
  return messages.find((message, index) => message.sequence !== firstSequence + index)?.sequence;
}

export function hasEarlierMessages({ messages }: Thread): boolean {
  return (messages[0]?.sequence ?? 1) > 1;
}
