import type { Context } from '../../context';
import { disableSequentialScans } from '../../db/prepared-query';
import { createJobHandler, type JobHandler } from '../../jobs/job';
import { notifyMessagesJob } from './message-notifications';
import { enqueueNotifications, type UserNotification } from './notification-job';
import { enqueueUnreadMails } from './unread-mail-job';
import { findUnannouncedMessages } from './unread-messages';

export function createNotifyMessagesHandler({ db }: Context): JobHandler {
  return createJobHandler(notifyMessagesJob, ({ messageIds }) =>
    db.transaction().execute(async (transaction) => {
      await disableSequentialScans(transaction);
      const messages = await findUnannouncedMessages(transaction, { messageIds });
      if (messages.length === 0) return;

      const notifications = messages.flatMap(({ id, push }): UserNotification[] => {
        if (!push) return [];
        const link = { screen: 'conversation', id: push.conversationId } as const;
        const notification = { title: push.senderName, body: push.text, link };
        return [{ userId: push.recipientId, kind: 'message', notification, messageId: id }];
      });
      const unannouncedIds = messages.map(({ id }) => id);
      await enqueueNotifications(transaction, notifications);
      await enqueueUnreadMails(transaction, unannouncedIds);
    }),
  );
}
