import { MINUTE_MS } from '@quadlet/core/dates';
import { APP_NAME, buildWebLink } from '@quadlet/core/links';
import { UNREAD_MAIL_DELAY_MINUTES } from '@quadlet/core/notifications/settings';
import type { Config } from '../../config';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { createJobHandler, enqueueJob, type JobHandler } from '../../jobs/job';
import { composeMail } from '../../mail/compose-mail';
import { enqueueMail } from '../../mail/send-mail-job';
import type { Mail } from '../../ports';
import { notifyMessagesJob } from './message-notifications';
import { applyOverrides } from './settings';
import { findMessagesToMail, recordMailedMessage, type MessageToMail } from './unread-messages';
import { buildUnsubscribeUrl } from './unsubscribe-page';

const mailUnreadMessagesJob = { ...notifyMessagesJob, name: 'mail_unread_messages' };

export function enqueueUnreadMails(db: Database, messageIds: string[]): Promise<void> {
  const delayMs = UNREAD_MAIL_DELAY_MINUTES * MINUTE_MS;
  return enqueueJob(db, mailUnreadMessagesJob, { messageIds }, { delayMs });
}

/** Omits the message's text, which would reach the student without the app's scam warning. */
function composeUnreadMail(config: Config, message: MessageToMail): Mail {
  const unsubscribeUrl = buildUnsubscribeUrl(config, message.recipientId);
  return composeMail({
    to: message.email,
    subject: `${message.senderName} sent you a message`,
    paragraphs: [`You have an unread message from ${message.senderName} on ${APP_NAME}.`],
    action: {
      label: 'Read and reply',
      url: buildWebLink(config.PUBLIC_URL, { screen: 'conversation', id: message.conversationId }),
    },
    footer: `To stop these emails, go to Notification settings in the app, or to ${unsubscribeUrl}`,
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  });
}

export function createUnreadMailHandler({ config, db }: Context): JobHandler {
  return createJobHandler(mailUnreadMessagesJob, async ({ messageIds }) => {
    for (const message of await findMessagesToMail(db, messageIds)) {
      if (!applyOverrides(message.overrides).unreadMailEnabled) continue;
      await db.transaction().execute(async (transaction) => {
        const isRecorded = await recordMailedMessage(transaction, message);
        if (isRecorded) await enqueueMail(transaction, composeUnreadMail(config, message));
      });
    }
  });
}
