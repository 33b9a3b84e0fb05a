import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { isIdInList, prepareQuery, type BindParameter, type IdList } from '../../db/prepared-query';
import { isBlockedBetween } from '../safety/blocked-users';

/**
 * Selects the newest of `messageIds` for each conversation and recipient, who is joined as `member`.
 * The fixed order keeps concurrent upserts from deadlocking.
 */
function selectReceivedMessages(db: Database, messageIds: IdList) {
  return db
    .selectFrom('messages')
    .innerJoin('conversation_members as member', (join) =>
      join
        .onRef('member.conversationId', '=', 'messages.conversationId')
        .onRef('member.userId', '<>', 'messages.senderId'),
    )
    .select(['messages.conversationId', 'member.userId as recipientId', 'messages.sequence'])
    .where(isIdInList('messages.id', messageIds))
    .distinctOn(['messages.conversationId', 'member.userId'])
    .orderBy('messages.conversationId')
    .orderBy('member.userId')
    .orderBy('messages.sequence', 'desc');
}

/** Omits the messages that their recipient has read, muted or blocked. */
function selectUnreadMessages(db: Database, messageIds: IdList) {
  return selectReceivedMessages(db, messageIds)
    .innerJoin('users as sender', 'sender.id', 'messages.senderId')
    .select(['messages.id', 'sender.displayName as senderName'])
    .whereRef('messages.sequence', '>', 'member.lastReadSequence')
    .where('member.isMuted', '=', false)
    .where('sender.bannedAt', 'is', null)
    .where((eb) => eb.not(isBlockedBetween(eb.ref('member.userId'), eb.ref('sender.id'))));
}

/** Also omits those that were pushed to any device. */
function selectUnannouncedMessages(db: Database, messageIds: IdList) {
  return selectUnreadMessages(db, messageIds)
    .leftJoin('message_notifications as announced', (join) =>
      join
        .onRef('announced.conversationId', '=', 'member.conversationId')
        .onRef('announced.recipientId', '=', 'member.userId'),
    )
    .where('messages.sequence', '>', sql<number>`coalesce(announced."lastPushedSequence", 0)`);
}

export function findUnreadMessages(db: Database, messageIds: string[]) {
  return selectUnreadMessages(db, messageIds).execute();
}

export const findMessagesToPush = prepareQuery(
  (db, bind: BindParameter<{ messageIds: string[] }>) =>
    selectUnannouncedMessages(db, bind('messageIds')).select('messages.text'),
);

export function findMessagesToMail(db: Database, messageIds: string[]) {
  return selectUnannouncedMessages(db, messageIds)
    .innerJoin('users as recipient', 'recipient.id', 'member.userId')
    .leftJoin('notification_settings', 'notification_settings.userId', 'recipient.id')
    .select(['recipient.email', 'member.lastReadSequence', 'notification_settings.overrides'])
    .where('recipient.bannedAt', 'is', null)
    .where('recipient.deletedAt', 'is', null)
    .execute();
}

export type MessageToMail = Awaited<ReturnType<typeof findMessagesToMail>>[number];

export async function recordPushedMessages(db: Database, messageIds: string[]): Promise<void> {
  if (messageIds.length === 0) return;
  await db
    .insertInto('message_notifications')
    .columns(['conversationId', 'recipientId', 'lastPushedSequence'])
    .expression(selectReceivedMessages(db, messageIds))
    .onConflict((conflict) =>
      conflict.columns(['conversationId', 'recipientId']).doUpdateSet({
        lastPushedSequence: sql`greatest(message_notifications."lastPushedSequence", excluded."lastPushedSequence")`,
      }),
    )
    .execute();
}

/** Returns false, and records nothing, while the previously mailed message is still unread. */
export async function recordMailedMessage(
  db: Database,
  { conversationId, recipientId, sequence, lastReadSequence }: MessageToMail,
): Promise<boolean> {
  const row = await db
    .insertInto('message_notifications')
    .values({ conversationId, recipientId, lastMailedSequence: sequence })
    .onConflict((conflict) =>
      conflict
        .columns(['conversationId', 'recipientId'])
        .doUpdateSet({ lastMailedSequence: sequence })
        .where('message_notifications.lastMailedSequence', '<=', lastReadSequence),
    )
    .returning('conversationId')
    .executeTakeFirst();
  return row !== undefined;
}
