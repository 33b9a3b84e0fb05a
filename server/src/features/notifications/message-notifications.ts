import { SECOND_MS } from '@quadlet/core/dates';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { enqueueJob, type Job } from '../../jobs/job';

/** A device that shows the conversation reports the message as read within this time. */
export const READ_RECEIPT_TIMEOUT_MS = 3 * SECOND_MS;

export const messageReferenceSchema = z.object({
  conversationId: z.string(),
  sequence: z.int(),
  recipientId: z.string(),
});
export type MessageReference = z.infer<typeof messageReferenceSchema>;

export const notifyMessagesJob: Job<{ messages: MessageReference[] }> = {
  name: 'notify_messages',
  payloadSchema: z.object({ messages: z.array(messageReferenceSchema) }),
};

/** Queues one job for all of `messages`, in one statement. */
export async function enqueueMessageNotifications(
  transaction: Database,
  messages: MessageReference[],
): Promise<void> {
  if (messages.length === 0) return;
  await enqueueJob(
    transaction,
    notifyMessagesJob,
    { messages },
    { delayMs: READ_RECEIPT_TIMEOUT_MS },
  );
}
