import type { ConversationSettings } from '@quadlet/core/chat/conversation';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { prepareQuery, type BindParameter } from '../../db/prepared-query';

const selectUnreadCount = prepareQuery((db, bind: BindParameter<{ userId: string }>) =>
  db
    .selectFrom('conversation_members')
    .select(sql<number | null>`sum("unreadCount")`.as('unreadCount'))
    .where('userId', '=', bind('userId'))
    .where('isArchived', '=', false)
    .where('isMuted', '=', false),
);

export async function getUnreadCount(db: Database, userId: string): Promise<number> {
  const [row] = await selectUnreadCount(db, { userId });
  return row?.unreadCount ?? 0;
}

export async function updateConversationSettings(
  db: Database,
  userId: string,
  conversationId: string,
  { isMuted, isArchived }: ConversationSettings,
): Promise<void> {
  if (isMuted === undefined && isArchived === undefined) return;
  await db
    .updateTable('conversation_members')
    .set({ isMuted, isArchived })
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .execute();
}
