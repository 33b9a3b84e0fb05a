import type { UserDataStep } from '../../feature';
import { getSettings } from './settings';

/** Device tokens are deleted with their sessions. */
export const notificationUserData: UserDataStep = {
  async exportUserData(db, userId) {
    return {
      notificationSettings: await getSettings(db, userId),
      deviceTokens: await db
        .selectFrom('device_tokens')
        .innerJoin('sessions', 'sessions.id', 'device_tokens.sessionId')
        .select('token')
        .where('userId', '=', userId)
        .execute(),
      messageNotifications: await db
        .selectFrom('message_notifications')
        .select(['conversationId', 'lastPushedSequence', 'lastMailedSequence'])
        .where('recipientId', '=', userId)
        .execute(),
    };
  },
  async eraseUserData(transaction, userId) {
    await transaction.deleteFrom('notification_settings').where('userId', '=', userId).execute();
    await transaction
      .deleteFrom('message_notifications')
      .where('recipientId', '=', userId)
      .execute();
  },
};
