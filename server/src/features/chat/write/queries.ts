import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { isIdInList, prepareQuery, type BindParameter } from '../../../db/prepared-query';
import { messageColumns } from '../messages';
import { isRestricted } from '../restriction';
import type { ReadWrite } from './chat-write';

/** Every node locks in order of id, so two batches cannot deadlock. */
export const lockConversations = prepareQuery(
  (db, bind: BindParameter<{ conversationIds: string[] }>) =>
    db
      .selectFrom('conversations')
      .select(['id', 'seekerId', 'posterId', 'lastSequence', isRestricted.as('isRestricted')])
      .where(isIdInList('id', bind('conversationIds')))
      .orderBy('id')
      .forNoKeyUpdate(),
);

export const getMessagesById = prepareQuery((db, bind: BindParameter<{ messageIds: string[] }>) =>
  db
    .selectFrom('messages')
    .select(messageColumns)
    .where(isIdInList('id', bind('messageIds'))),
);

const messageColumnList = sql.join(messageColumns.map((column) => sql.id(column)));

const insertMessagesJson = prepareQuery((db, bind: BindParameter<{ json: string }>) => ({
  compile: () =>
    sql`
      with input as (
        select (message).* from json_to_recordset(${bind('json')}) as frames (message messages)
      ), inserted as (
        insert into messages (${messageColumnList}) select ${messageColumnList} from input
        returning "conversationId", sequence, "senderId", "sentAt"
      ), added as (
        select "conversationId", max(sequence) as sequence, max("sentAt") as "sentAt",
          array_agg("senderId") as "senderIds"
        from inserted group by "conversationId"
      ), updated_conversations as (
        update conversations set "lastSequence" = added.sequence
        from added where conversations.id = added."conversationId"
      )
      update conversation_members as member set
        "lastActivityAt" = added."sentAt",
        "unreadCount" = "unreadCount" + cardinality(array_remove("senderIds", "userId")),
        "isArchived" = "isArchived" and ("isMuted" or "userId" = all("senderIds"))
      from added where member."conversationId" = added."conversationId"`.compile(db),
}));

/**
 * Stores the `message` of each frame as a row, and updates both members. An incoming message
 * unarchives a conversation that is not muted.
 */
export async function insertMessages(transaction: Database, frameJsons: string[]): Promise<void> {
  await insertMessagesJson(transaction, { json: `[${frameJsons.join()}]` });
}

interface ReadChange {
  conversationId: string;
  userId: string;
  sequence: number;
  /** Both members. */
  userIds: string[];
}

const advanceReadStateJson = prepareQuery((db, bind: BindParameter<{ json: string }>) => ({
  compile: () =>
    sql<ReadChange>`
      with reads as (
        select conversations.id as "conversationId", "userId", array["seekerId", "posterId"] as "userIds",
          least(max(sequence), "lastSequence") as sequence
        from json_to_recordset(${bind('json')}) as input("conversationId" uuid, "userId" uuid, sequence integer)
        join conversations on conversations.id = input."conversationId"
        group by conversations.id, "userId"
      )
      update conversation_members as member set
        "lastReadSequence" = reads.sequence,
        "unreadCount" = (select count(*) from messages where messages."conversationId" = reads."conversationId"
          and messages.sequence > reads.sequence and messages."senderId" <> reads."userId")
      from reads
      where (member."conversationId", member."userId") = (reads."conversationId", reads."userId")
        and member."lastReadSequence" < reads.sequence
      returning reads.*`.compile(db),
}));

/** Returns what changed. A read by a non-member, or of an earlier message, changes nothing. */
export function advanceReadState(
  transaction: Database,
  writes: ReadWrite[],
): Promise<ReadChange[]> {
  const reads = writes.map(({ conversationId, author, sequence }) => ({
    conversationId,
    userId: author.userId,
    sequence,
  }));
  return advanceReadStateJson(transaction, { json: JSON.stringify(reads) });
}
