import type { Context } from '../../context';
import { disableSequentialScans } from '../../db/prepared-query';
import { createJobHandler, type JobHandler } from '../../jobs/job';
import { notifyMessagesJob } from './message-notifications';
import { enqueueNotifications, type UserNotification } from './notification-job';
import { enqueueUnreadMails } from './unread-mail-job';
import { findMessagesToPush } from './unread-messages';

export function createNotifyMessagesHandler({ db }: Context): JobHandler {
  return createJobHandler(notifyMessagesJob, ({ messageIds }) =>
    db.transaction().execute(async (transaction) => {
      await disableSequentialScans(transaction);
      const messages = await findMessagesToPush(transaction, { messageIds });
      if (messages.length === 0) return;

      const notifications = messages.map((message): UserNotification => ({
        userId: message.recipientId,
        kind: 'message',
        notification: {
          title: message.senderName,
          body: message.text,
          link: { screen: 'conversation', id: message.conversationId },
        },
        messageId: message.id,
      }));
      const unannouncedIds = messages.map(({ id }) => id);
      await enqueueNotifications(transaction, notifications);
      await enqueueUnreadMails(transaction, unannouncedIds);
    }),
  );
}
