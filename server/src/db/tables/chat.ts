import type { Message } from '@quadlet/core/chat/message';
import type { Viewing } from '@quadlet/core/chat/viewing';
import type { Generated } from 'kysely';
import type { Timestamp } from './common';

export interface ChatTables {
  conversations: {
    id: Generated<string>;
    listingId: string;
    seekerId: string;
    posterId: string;
    /** The sequence of the newest message, and 0 before the first. */
    lastSequence: Generated<number>;
    createdAt: Timestamp;
  };
  conversation_members: {
    conversationId: string;
    userId: string;
    lastReadSequence: Generated<number>;
    /** The other member's messages after `lastReadSequence`. */
    unreadCount: Generated<number>;
    isMuted: Generated<boolean>;
    isArchived: Generated<boolean>;
    /** Orders Chats. Null hides the conversation, as from the poster before the first message. */
    lastActivityAt: Timestamp | null;
  };
  messages: {
    id: string;
    conversationId: string;
    /** Counts from 1 in each conversation, with no gaps. */
    sequence: number;
    senderId: string;
    kind: Generated<Message['kind']>;
    text: string;
    /** The state of the viewing after this message. The newest one is its current state. */
    viewing: Viewing | null;
    sentAt: Timestamp;
  };
}
