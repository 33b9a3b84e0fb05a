import { MESSAGE_PAGE_SIZE } from '@quadlet/core/chat/endpoints';
import { MAX_SEQUENCE, messageSchema, type Thread } from '@quadlet/core/chat/message';
import { createNotFoundError } from '@quadlet/core/contract/errors';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../db/database';
import { prepareQuery, type BindParameter } from '../../db/prepared-query';

export const messageColumns = messageSchema.keyof().options;

const selectMembers = prepareQuery((db, bind: BindParameter<{ conversationId: string }>) =>
  db
    .selectFrom('conversation_members')
    .select(['userId', 'lastReadSequence'])
    .where('conversationId', '=', bind('conversationId'))
    .where('lastActivityAt', 'is not', null),
);

const selectMessagesBefore = prepareQuery(
  (db, bind: BindParameter<{ conversationId: string; before: number }>) =>
    db
      .selectFrom('messages')
      .select(messageColumns)
      .where('conversationId', '=', bind('conversationId'))
      .where('sequence', '<', bind('before'))
      .orderBy('sequence', 'desc')
      .limit(sql.lit(MESSAGE_PAGE_SIZE)),
);

/** Throws `not_found` unless `userId` is a member. */
export async function getThreadPage(
  db: Database,
  userId: string,
  conversationId: string,
  before = MAX_SEQUENCE,
): Promise<Thread> {
  const members = await selectMembers(db, { conversationId });
  if (!members.some((member) => member.userId === userId)) throw createNotFoundError();
  const messages = await selectMessagesBefore(db, { conversationId, before });
  return {
    messages: messages.reverse(),
    readSequences: Object.fromEntries(
      members.map((member) => [member.userId, member.lastReadSequence]),
    ),
  };
}

/** Returns the current state of each viewing, which its newest message holds. */
export async function getViewings(db: Database, viewingIds: string[]) {
  if (viewingIds.length === 0) return [];
  const viewingId = sql<string>`(viewing ->> 'id')`;
  return db
    .selectFrom('messages')
    .distinctOn(viewingId)
    .select(['conversationId', 'viewing'])
    .where('viewing', 'is not', null)
    .where(viewingId, 'in', viewingIds)
    .orderBy(viewingId)
    .orderBy('sequence', 'desc')
    .$narrowType<{ viewing: NotNull }>()
    .execute();
}
