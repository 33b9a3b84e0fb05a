import { chatErrors } from '@quadlet/core/chat/errors';
import type { Message } from '@quadlet/core/chat/message';
import { answerViewing, proposeViewing, type Viewing } from '@quadlet/core/chat/viewing';
import { describeViewing } from '@quadlet/core/chat/viewing-text';
import { createNotFoundError, ProblemError } from '@quadlet/core/contract/errors';
import { serializeFrame } from '../serialize-frame';
import type { MessageWrite, WriteResult } from './chat-write';

interface LockedConversation {
  id: string;
  seekerId: string;
  posterId: string;
  lastSequence: number;
  isRestricted: boolean;
}

/** The stored rows that the writes of one batch refer to. */
interface StoredState {
  conversations: LockedConversation[];
  storedMessages: Message[];
  viewings: { conversationId: string; viewing: Viewing }[];
}

export interface NewMessage {
  message: Message;
  frameJson: string;
  recipientId: string;
  socketId: string | undefined;
}

/** The poster becomes a member with the seeker's first message. */
function isMember({ seekerId, posterId, lastSequence }: LockedConversation, userId: string) {
  return userId === seekerId || (userId === posterId && lastSequence > 0);
}

/** Includes the conversation, so that an answer cannot reach a viewing of another one. */
const getViewingKey = (conversationId: string, viewingId: string) =>
  `${conversationId}/${viewingId}`;

/** Checks and numbers the messages of one batch in memory. Each sees the effects of those before. */
export function createMessageSequencer(stored: StoredState, now: Date) {
  const sentAt = now.toISOString();
  const conversationById = new Map(stored.conversations.map((row) => [row.id, row]));
  const messageById = new Map(stored.storedMessages.map((message) => [message.id, message]));
  const viewingByKey = new Map(
    stored.viewings.map((row) => [getViewingKey(row.conversationId, row.viewing.id), row.viewing]),
  );
  const newMessages: NewMessage[] = [];

  function buildMessage(write: MessageWrite, sequence: number): Message {
    const { id, conversationId, content, author } = write;
    const header = {
      id,
      conversationId,
      sequence,
      senderId: author.userId,
      kind: content.kind,
      sentAt,
    };
    if ('text' in content) return { text: content.text, viewing: null, ...header };
    const viewing =
      content.kind === 'propose_viewing'
        ? proposeViewing(content, header)
        : answerViewing(
            viewingByKey.get(getViewingKey(conversationId, content.viewingId)),
            content,
            header,
          );
    return { text: describeViewing(viewing, author.timeZone), viewing, ...header };
  }

  function appendMessage(write: MessageWrite, conversation: LockedConversation): string {
    const message = buildMessage(write, conversation.lastSequence + 1);
    const { seekerId, posterId } = conversation;
    conversation.lastSequence = message.sequence;
    messageById.set(message.id, message);
    if (message.viewing) {
      viewingByKey.set(getViewingKey(conversation.id, message.viewing.id), message.viewing);
    }
    const recipientId = message.senderId === seekerId ? posterId : seekerId;
    const frameJson = serializeFrame({ type: 'message', message });
    newMessages.push({ message, frameJson, recipientId, socketId: write.author.socketId });
    return frameJson;
  }

  function acceptWrite(write: MessageWrite): string {
    const { userId } = write.author;
    const conversation = conversationById.get(write.conversationId);
    if (!conversation || !isMember(conversation, userId)) throw createNotFoundError();

    const existing = messageById.get(write.id);
    const isRetry = existing?.conversationId === conversation.id && existing.senderId === userId;
    if (isRetry) return serializeFrame({ type: 'message', message: existing });
    if (existing) throw new ProblemError(chatErrors.messageIdTaken);
    if (conversation.isRestricted) throw new ProblemError(chatErrors.recipientUnavailable);
    return appendMessage(write, conversation);
  }

  /** The result of a retry is the message as it was first stored. */
  function addWrite(write: MessageWrite): WriteResult {
    try {
      return acceptWrite(write);
    } catch (error) {
      if (error instanceof ProblemError) return error;
      throw error;
    }
  }

  return { addWrite, newMessages };
}
