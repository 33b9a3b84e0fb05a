import type { AppLink } from '@quadlet/core/links';
import {
  truncateNotification,
  type PushNotification,
} from '@quadlet/core/notifications/notification';
import { isPushEnabled, type NotificationKind } from '@quadlet/core/notifications/settings';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { enqueueJob, type Job } from '../../jobs/job';
import { getPushRecipientsByUserId } from './device-tokens';

/** A job sends its pushes concurrently, so this also bounds its connections. */
const MAX_PUSHES_PER_JOB = 100;

/** Names a session and not a token, so that signing out cancels what is still queued. */
const queuedPushSchema = z.object({
  sessionId: z.string(),
  notification: z.object({ title: z.string(), body: z.string(), link: z.custom<AppLink>() }),
  messageId: z.string().optional(),
});
export type QueuedPush = z.infer<typeof queuedPushSchema>;

export const sendPushesJob: Job<{ pushes: QueuedPush[]; retryCount: number }> = {
  name: 'send_pushes',
  payloadSchema: z.object({ pushes: z.array(queuedPushSchema), retryCount: z.int() }),
};

export interface UserNotification {
  userId: string;
  kind: NotificationKind;
  notification: PushNotification;
  /** The chat message that `notification` announces. Once it is pushed, it is not mailed. */
  messageId?: string;
}

/** Queues a push to each device of each user whose settings allow its `kind`. */
export async function enqueueNotifications(
  transaction: Database,
  notifications: UserNotification[],
): Promise<void> {
  if (notifications.length === 0) return;
  const userIds = notifications.map(({ userId }) => userId);
  const recipientsByUserId = await getPushRecipientsByUserId(transaction, userIds);

  const allPushes = notifications.flatMap(({ userId, kind, notification, messageId }) => {
    const recipient = recipientsByUserId.get(userId);
    if (!recipient || !isPushEnabled(recipient.settings, kind)) return [];
    return recipient.sessionIds.map((sessionId) => ({
      sessionId,
      notification: truncateNotification(notification),
      messageId,
    }));
  });

  for (let startIndex = 0; startIndex < allPushes.length; startIndex += MAX_PUSHES_PER_JOB) {
    const pushes = allPushes.slice(startIndex, startIndex + MAX_PUSHES_PER_JOB);
    await enqueueJob(transaction, sendPushesJob, { pushes, retryCount: 0 });
  }
}
