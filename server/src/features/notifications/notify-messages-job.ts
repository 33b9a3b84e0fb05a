import type { Context } from '../../context';
import { disableSequentialScans } from '../../db/prepared-query';
import { createJobHandler, type JobHandler } from '../../jobs/job';
import { notifyMessagesJob } from './message-notifications';
import { enqueueNotifications } from './notification-job';
import { enqueueUnreadMails } from './unread-mail-job';
import { findMessagesToPush } from './unread-messages';

export function createNotifyMessagesHandler({ db }: Context): JobHandler {
  return createJobHandler(notifyMessagesJob, ({ messageIds }) =>
    db.transaction().execute(async (transaction) => {
      await disableSequentialScans(transaction);
      const messages = await findMessagesToPush(transaction, { messageIds });
      await enqueueNotifications(
        transaction,
        messages.map(({ id, conversationId, recipientId, senderName, text }) => ({
          userId: recipientId,
          kind: 'message',
          notification: {
            title: senderName,
            body: text,
            link: { screen: 'conversation', id: conversationId },
          },
          messageId: id,
        })),
      );
      await enqueueUnreadMails(transaction, messageIds);
    }),
  );
}
