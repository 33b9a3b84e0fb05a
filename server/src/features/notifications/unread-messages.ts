import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { isBlockedBetween } from '../safety/blocked-users';
import type { MessageReference } from './message-notifications';

/**
 * A table of the newest of `messages` for each conversation and recipient. Its fixed order keeps
 * concurrent upserts from deadlocking.
 */
function buildBatchTable(messages: MessageReference[]) {
  return sql<MessageReference>`(
    select "conversationId", "recipientId", max(sequence) as sequence
    from json_to_recordset(${JSON.stringify(messages)})
      as message ("conversationId" uuid, "recipientId" uuid, sequence integer)
    group by 1, 2
    order by 1, 2
  )`.as('batch');
}

/** Selects those of `messages` that their recipient has not read, muted or blocked. */
function selectUnreadMessages(db: Database, messages: MessageReference[]) {
  return db
    .selectFrom(buildBatchTable(messages))
    .innerJoin('conversation_members as member', (join) =>
      join
        .onRef('member.conversationId', '=', 'batch.conversationId')
        .onRef('member.userId', '=', 'batch.recipientId'),
    )
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('messages')
        .select(['senderId', 'text'])
        .whereRef('messages.conversationId', '=', 'batch.conversationId')
        .whereRef('messages.sequence', '=', 'batch.sequence')
        // In a plain join, PostgreSQL can choose to read the whole conversation for each message.
        .limit(1)
        .as('messages'),
    )
    .innerJoin('users as sender', 'sender.id', 'messages.senderId')
    .select(['batch.conversationId', 'batch.recipientId', 'batch.sequence'])
    .select('sender.displayName as senderName')
    .whereRef('batch.sequence', '>', 'member.lastReadSequence')
    .where('member.isMuted', '=', false)
    .where('sender.bannedAt', 'is', null)
    .where((eb) => eb.not(isBlockedBetween(eb.ref('batch.recipientId'), eb.ref('sender.id'))));
}

/** Also omits those that were pushed to any device. */
function selectUnannouncedMessages(db: Database, messages: MessageReference[]) {
  return selectUnreadMessages(db, messages)
    .leftJoin('message_notifications as announced', (join) =>
      join
        .onRef('announced.conversationId', '=', 'batch.conversationId')
        .onRef('announced.recipientId', '=', 'batch.recipientId'),
    )
    .where('batch.sequence', '>', sql<number>`coalesce(announced."lastPushedSequence", 0)`);
}

export function findUnreadMessages(db: Database, messages: MessageReference[]) {
  return selectUnreadMessages(db, messages).execute();
}

export function findMessagesToPush(db: Database, messages: MessageReference[]) {
  return selectUnannouncedMessages(db, messages).select('messages.text').execute();
}

export function findMessagesToMail(db: Database, messages: MessageReference[]) {
  return selectUnannouncedMessages(db, messages)
    .innerJoin('users as recipient', 'recipient.id', 'batch.recipientId')
    .leftJoin('notification_settings', 'notification_settings.userId', 'recipient.id')
    .select(['recipient.email', 'member.lastReadSequence', 'notification_settings.overrides'])
    .where('recipient.bannedAt', 'is', null)
    .where('recipient.deletedAt', 'is', null)
    .execute();
}

export async function recordPushedMessages(
  db: Database,
  messages: MessageReference[],
): Promise<void> {
  if (messages.length === 0) return;
  await db
    .insertInto('message_notifications')
    .columns(['conversationId', 'recipientId', 'lastPushedSequence'])
    .expression(db.selectFrom(buildBatchTable(messages)).selectAll())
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
  { conversationId, recipientId, sequence }: MessageReference,
  lastReadSequence: number,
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
