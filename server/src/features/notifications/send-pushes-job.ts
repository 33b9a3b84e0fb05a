import { HOUR_MS, SECOND_MS } from '@quadlet/core/dates';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { createJobHandler, enqueueJob, type JobHandler } from '../../jobs/job';
import { deleteDeviceTokens, getTokensBySessionId } from './device-tokens';
import { sendPushesJob, type QueuedPush } from './notification-job';
import { findUnreadMessages, recordPushedMessages } from './unread-messages';

const FIRST_BACKOFF_MS = 10 * SECOND_MS;
const MAX_BACKOFF_MS = HOUR_MS;
const MAX_JITTER_RATIO = 0.25;
/** The retries span about 4.5 hours. */
const MAX_RETRY_COUNT = 12;

interface PushOutcome {
  pushedMessageIds: string[];
  unregisteredTokens: string[];
  failedPushes: QueuedPush[];
  /** The longest delay that the push service asked for. */
  retryAfterMs: number;
}

async function sendPushes({ db, clock, push, log }: Context, pushes: QueuedPush[]) {
  const sessionIds = pushes.map(({ sessionId }) => sessionId);
  const tokensBySessionId = await getTokensBySessionId(db, sessionIds, clock.now());
  const outcome: PushOutcome = {
    pushedMessageIds: [],
    unregisteredTokens: [],
    failedPushes: [],
    retryAfterMs: 0,
  };

  async function sendPush(queuedPush: QueuedPush) {
    const token = tokensBySessionId.get(queuedPush.sessionId);
    if (token === undefined) return;
    const result = await push.sendPush(token, queuedPush.notification);
    switch (result.status) {
      case 'sent':
        if (queuedPush.messageId) outcome.pushedMessageIds.push(queuedPush.messageId);
        break;
      case 'unregistered':
        outcome.unregisteredTokens.push(token);
        break;
      case 'retry':
        log.warn({ reason: result.reason }, 'Push failed temporarily');
        outcome.failedPushes.push(queuedPush);
        outcome.retryAfterMs = Math.max(outcome.retryAfterMs, result.retryAfterMs);
        break;
      case 'rejected':
        log.warn({ reason: result.reason }, 'Push was rejected');
    }
  }

  await Promise.all(pushes.map(sendPush));
  return outcome;
}

/** Queues only `failedPushes`, as a new job. Failing this job would repeat the pushes that were sent. */
async function enqueueRetry(
  db: Database,
  { failedPushes, retryAfterMs }: PushOutcome,
  retryCount: number,
) {
  if (failedPushes.length === 0 || retryCount >= MAX_RETRY_COUNT) return;
  const backoffMs = Math.min(FIRST_BACKOFF_MS * 2 ** retryCount, MAX_BACKOFF_MS);
  const jitterFactor = 1 + Math.random() * MAX_JITTER_RATIO;
  await enqueueJob(
    db,
    sendPushesJob,
    { pushes: failedPushes, retryCount: retryCount + 1 },
    { delayMs: Math.round(Math.max(backoffMs, retryAfterMs) * jitterFactor) },
  );
}

/** Removes each push whose message has since been read, muted, blocked or superseded. */
async function removeStalePushes(db: Database, pushes: QueuedPush[]): Promise<QueuedPush[]> {
  const messageIds = pushes.flatMap(({ messageId }) => messageId ?? []);
  const unreadMessages = await findUnreadMessages(db, messageIds);
  const unreadIds = new Set(unreadMessages.map(({ id }) => id));
  return pushes.filter(({ messageId }) => !messageId || unreadIds.has(messageId));
}

export function createSendPushesHandler(context: Context): JobHandler {
  const { db } = context;
  return createJobHandler(sendPushesJob, async ({ pushes, retryCount }) => {
    const currentPushes = retryCount > 0 ? await removeStalePushes(db, pushes) : pushes;
    const outcome = await sendPushes(context, currentPushes);
    await recordPushedMessages(db, outcome.pushedMessageIds);
    await deleteDeviceTokens(db, outcome.unregisteredTokens);
    await enqueueRetry(db, outcome, retryCount);
  });
}
