import type { Message } from '@quadlet/core/chat/message';
import { formatViewingTime, viewingTitles } from '@quadlet/core/chat/viewing-text';
import { HOUR_MS } from '@quadlet/core/dates';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { createJobHandler, enqueueJob, type Job, type JobHandler } from '../../jobs/job';
import { enqueueNotifications } from '../notifications/notification-job';
import { getViewings } from './messages';
import { isRestricted } from './restriction';

const REMINDER_LEAD_TIME_MS = HOUR_MS;

const viewingReminderJob: Job<{ viewingId: string }> = {
  name: 'remind_of_viewing',
  payloadSchema: z.object({ viewingId: z.string() }),
};

export async function enqueueViewingReminders(
  transaction: Database,
  messages: Message[],
): Promise<void> {
  for (const { kind, viewing, sentAt } of messages) {
    if (kind !== 'accept_viewing' || !viewing?.acceptedTime) continue;
    const leadTimeMs = Date.parse(viewing.acceptedTime) - Date.parse(sentAt);
    const delayMs = Math.max(0, leadTimeMs - REMINDER_LEAD_TIME_MS);
    await enqueueJob(transaction, viewingReminderJob, { viewingId: viewing.id }, { delayMs });
  }
}

/** Returns both members, each with the other's name, or none when the conversation is restricted. */
function listReminderRecipients(db: Database, conversationId: string) {
  return db
    .selectFrom('conversations')
    .innerJoin('conversation_members as member', 'member.conversationId', 'conversations.id')
    .innerJoin('conversation_members as peer', 'peer.conversationId', 'conversations.id')
    .innerJoin('users as other', 'other.id', 'peer.userId')
    .innerJoin('universities', 'universities.id', 'other.universityId')
    .select(['member.userId', 'other.displayName as otherUserName', 'universities.timeZone'])
    .where('conversations.id', '=', conversationId)
    .whereRef('member.userId', '<>', 'peer.userId')
    .where((eb) => eb.not(isRestricted))
    .execute();
}

export function createViewingReminderHandler({ db, clock }: Context): JobHandler {
  return createJobHandler(viewingReminderJob, async ({ viewingId }) => {
    const [current] = await getViewings(db, [viewingId]);
    if (!current) return;
    const { status, acceptedTime, mode } = current.viewing;
    if (status !== 'accepted' || acceptedTime === null) return;
    // After an outage, the job can run later than the viewing.
    if (Date.parse(acceptedTime) < clock.now().getTime()) return;

    const recipients = await listReminderRecipients(db, current.conversationId);
    await enqueueNotifications(
      db,
      recipients.map(({ userId, otherUserName, timeZone }) => ({
        userId,
        kind: 'viewing_reminder',
        notification: {
          title: `${viewingTitles[mode]} with ${otherUserName}`,
          body: `Coming up: ${formatViewingTime(acceptedTime, timeZone)}`,
          link: { screen: 'conversation', id: current.conversationId },
        },
      })),
    );
  });
}
