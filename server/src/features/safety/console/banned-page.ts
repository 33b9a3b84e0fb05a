import { getEmailKey } from '@quadlet/core/accounts/email';
import { html } from '@remix-run/html-template';
import type { FastifyInstance } from 'fastify';
import { sql, type NotNull } from 'kysely';
import type { z } from 'zod';
import type { Context } from '../../../context';
import { buildPage, decodeCursor, timestampKeySchema } from '../../../db/cursor';
import type { Database } from '../../../db/database';
import { parseForm } from '../../../http/page-forms';
import {
  CONSOLE_PAGE_SIZE,
  renderList,
  renderNextPageLink,
  renderSearchForm,
  renderTime,
} from './components';
import { listQuerySchema, sendConsolePage } from './layout';

async function listBannedUsers(db: Database, { cursor, search }: z.infer<typeof listQuerySchema>) {
  let query = db
    .selectFrom('users')
    .leftJoin('universities', 'universities.id', 'users.universityId')
    .select(['users.id', 'displayName', 'bannedAt', 'universities.name as campusName'])
    // A ban is made from a case, and that case is kept for as long as the ban.
    .select(
      sql<string>`(select id from moderation_cases
        where "subjectId" = users.id order by "closedAt" desc limit 1)`.as('caseId'),
    )
    .where('bannedAt', 'is not', null)
    .$narrowType<{ bannedAt: NotNull }>()
    .orderBy('bannedAt', 'desc')
    .orderBy('users.id', 'desc')
    .limit(CONSOLE_PAGE_SIZE + 1);
  if (search) query = query.where('emailKey', '=', getEmailKey(search));
  if (cursor) {
    const sortKey = decodeCursor(cursor, timestampKeySchema);
    query = query.where(sql<boolean>`("bannedAt", users.id) < (${sql.join(sortKey)})`);
  }
  return buildPage(await query.execute(), CONSOLE_PAGE_SIZE, ({ bannedAt, id }) => [bannedAt, id]);
}

export function registerBannedPage(scope: FastifyInstance, { db }: Context): void {
  scope.get('/console/banned', async (request, reply) => {
    const query = parseForm(listQuerySchema, request.query);
    const { items, nextCursor } = await listBannedUsers(db, query);
    const rows = items.map(
      ({ caseId, displayName, campusName, bannedAt }) =>
        html`<p class="row">
            <a class="row-link" href="/console/cases/${caseId}">${displayName}</a>
            <span class="muted">Banned ${renderTime(bannedAt)}</span>
          </p>
          <p class="muted">${campusName}</p>`,
    );
    const emptyMessage = query.search ? 'No banned student has that email.' : 'Nobody is banned.';
    return sendConsolePage(reply, {
      section: 'Banned',
      title: 'Banned students',
      body: html`${renderSearchForm('Full email address', query.search)}
      ${renderList(rows, emptyMessage)}${renderNextPageLink(nextCursor)}`,
    });
  });
}
