import type { Context } from '../../context';
import { createJobHandler, type JobHandler } from '../../jobs/job';
import { notifyMessagesJob } from './message-notifications';
import { enqueueNotifications, type UserNotification } from './notification-job';
import { enqueueUnreadMails } from './unread-mail-job';
import { findMessagesToPush } from './unread-messages';

export function createNotifyMessagesHandler({ db }: Context): JobHandler {
  return createJobHandler(notifyMessagesJob, async ({ messages }) => {
    const unreadMessages = await findMessagesToPush(db, messages);
    if (unreadMessages.length === 0) return;

    const notifications = unreadMessages.map(
      ({ senderName, text, ...message }): Required<UserNotification> => ({
        userId: message.recipientId,
        kind: 'message',
        notification: {
          title: senderName,
          body: text,
          link: { screen: 'conversation', id: message.conversationId },
        },
        message,
      }),
    );
    await db.transaction().execute(async (transaction) => {
      await enqueueNotifications(transaction, notifications);
      await enqueueUnreadMails(
        transaction,
        notifications.map(({ message }) => message),
      );
    });
  });
}
