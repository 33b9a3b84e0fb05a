import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { UserDataStep } from '../../feature';

export const chatUserData: UserDataStep = {
  async exportUserData(db, userId) {
    const conversations = await db
      .selectFrom('conversation_members as member')
      .innerJoin('conversations', 'conversations.id', 'member.conversationId')
      .select(['conversations.id', 'listingId', 'createdAt', 'isMuted', 'isArchived'])
      .select((eb) =>
        jsonArrayFrom(
          eb
            .selectFrom('messages')
            .select(['kind', 'text', 'sentAt'])
            .whereRef('messages.conversationId', '=', 'conversations.id')
            .where('senderId', '=', userId)
            .orderBy('sequence'),
        ).as('sentMessages'),
      )
      .where('member.userId', '=', userId)
      .where('member.lastActivityAt', 'is not', null)
      .orderBy('createdAt')
      .execute();
    return { conversations };
  },

  /** Conversations with messages stay, so that the other member can still read them. */
  async eraseUserData(transaction, userId) {
    await transaction
      .deleteFrom('conversations')
      .where('seekerId', '=', userId)
      .where('lastSequence', '=', 0)
      .execute();
  },
};
