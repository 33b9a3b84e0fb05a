import { SECOND_MS } from '@quadlet/core/dates';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { enqueueJob, type Job } from '../../jobs/job';

/** A device that shows the conversation reports the message as read within this time. */
export const READ_RECEIPT_TIMEOUT_MS = 3 * SECOND_MS;

export const notifyMessagesJob: Job<{ messageIds: string[] }> = {
  name: 'notify_messages',
  payloadSchema: z.object({ messageIds: z.array(z.string()) }),
};

/** Queues one job for all of `messageIds`. */
export function enqueueMessageNotifications(
  transaction: Database,
  messageIds: string[],
): Promise<void> {
  const delayMs = READ_RECEIPT_TIMEOUT_MS;
  return enqueueJob(transaction, notifyMessagesJob, { messageIds }, { delayMs });
}
