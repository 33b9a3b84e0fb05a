import type { Conversation } from '@quadlet/core/chat/conversation';
import type { chatEndpoints } from '@quadlet/core/chat/endpoints';
import type { ParsedInput } from '@quadlet/core/contract/endpoint';
import { createNotFoundError } from '@quadlet/core/contract/errors';
import { PAGE_SIZE, type Page } from '@quadlet/core/contract/page';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { buildPage, decodeCursor, timestampKeySchema } from '../../db/cursor';
import type { Database } from '../../db/database';
import { prepareQuery, type BindParameter } from '../../db/prepared-query';
import type { Viewer } from '../../http/viewer';
import { bindViewer } from '../listings/visibility';
import { buildConversation, selectConversations } from './conversation-row';

const FIRST_PAGE_KEY = ['infinity', '00000000-0000-0000-0000-000000000000'] as const;

interface PageParameters extends Viewer {
  isArchived: boolean;
  beforeTime: string;
  beforeId: string;
}

function buildPageQuery(db: Database, bind: BindParameter<PageParameters>) {
  return selectConversations(db, bindViewer(bind))
    .where('member.isArchived', '=', bind('isArchived'))
    .where(
      sql<boolean>`(member."lastActivityAt", member."conversationId")
        < (${bind('beforeTime')}, ${bind('beforeId')})`,
    )
    .orderBy('member.lastActivityAt', 'desc')
    .orderBy('member.conversationId', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1));
}

const selectPage = prepareQuery(buildPageQuery);

const selectListingPage = prepareQuery(
  (db, bind: BindParameter<PageParameters & { listingId: string }>) =>
    buildPageQuery(db, bind).where('conversations.listingId', '=', bind('listingId')),
);

const selectById = prepareQuery((db, bind: BindParameter<Viewer & { conversationId: string }>) =>
  selectConversations(db, bindViewer(bind)).where(
    'member.conversationId',
    '=',
    bind('conversationId'),
  ),
);

export async function listConversations(
  context: Context,
  viewer: Viewer,
  { cursor, view, listingId }: ParsedInput<typeof chatEndpoints.listConversations>['query'],
): Promise<Page<Conversation>> {
  const [beforeTime, beforeId] = cursor ? decodeCursor(cursor, timestampKeySchema) : FIRST_PAGE_KEY;
  const parameters = { ...viewer, isArchived: view === 'archived', beforeTime, beforeId };
  const rows = listingId
    ? await selectListingPage(context.db, { ...parameters, listingId })
    : await selectPage(context.db, parameters);
  const conversations = rows.map((row) => buildConversation(context, row));
  return buildPage(conversations, PAGE_SIZE, ({ lastActivityAt, id }) => [lastActivityAt, id]);
}

/** Throws `not_found` unless `viewer` is a member. */
export async function getConversation(
  context: Context,
  viewer: Viewer,
  conversationId: string,
): Promise<Conversation> {
  const [row] = await selectById(context.db, { ...viewer, conversationId });
  if (!row) throw createNotFoundError();
  return buildConversation(context, row);
}
