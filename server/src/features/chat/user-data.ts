import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { UserDataStep } from '../../feature';

export const chatUserData: UserDataStep = {
  async exportUserData(db, userId) {
    const conversations = await db
      .selectFrom('conversation_members as member')
      .innerJoin('conversations', 'conversations.id', 'member.conversationId')
      .select(['conversations.id', 'listingId', 'createdAt'])
      .select(['isMuted', 'isArchived', 'lastReadSequence', 'unreadCount'])
      .select((eb) =>
        jsonArrayFrom(
          eb
            .selectFrom('messages')
            .select(['sequence', 'kind', 'text', 'viewing', 'sentAt'])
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
    await transaction
      .updateTable('conversation_members')
      .set({ isMuted: false, isArchived: false })
      .where('userId', '=', userId)
      .where((eb) => eb('isMuted', '=', true).or('isArchived', '=', true))
      .execute();
  },
};
