import { html, type SafeHtml } from '@remix-run/html-template';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { parseForm } from '../../../http/page-forms';
import { auditActionLabels } from '../labels';
import { listAuditEntries } from './audit-log';
import { renderList, renderNextPageLink, renderTime } from './components';
import { listQuerySchema, sendConsolePage } from './layout';

type AuditEntry = Awaited<ReturnType<typeof listAuditEntries>>['items'][number];

function renderAuditEntry(entry: AuditEntry, path: string | null): SafeHtml {
  const label = auditActionLabels[entry.action];
  const detail = [entry.subjectName, entry.detail].filter(Boolean).join(' · ');
  return html`<p class="row">
      ${path ? html`<a class="row-link" href="${path}">${label}</a>` : html`<strong>${label}</strong>`}
      <span class="muted">${entry.operatorEmail} · ${renderTime(entry.createdAt)}</span>
    </p>
    ${detail && html`<p class="verbatim">${detail}</p>`}`;
}

/** Renders the latest actions on one case or campus, or nothing when there are none. */
export async function renderHistory(db: Database, targetPath: string): Promise<SafeHtml | null> {
  const { items } = await listAuditEntries(db, { targetPath });
  if (items.length === 0) return null;
  const rows = items.map((entry) => renderAuditEntry(entry, null));
  return html`<h2>History</h2>
    ${renderList(rows)}`;
}

export function registerAuditPage(scope: FastifyInstance, { db }: Context): void {
  scope.get('/console/audit', async ({ query }, reply) => {
    const { items, nextCursor } = await listAuditEntries(db, parseForm(listQuerySchema, query));
    const rows = items.map((entry) => renderAuditEntry(entry, entry.targetPath));
    return sendConsolePage(reply, {
      section: 'Audit log',
      title: 'Audit log',
      body: html`${renderList(rows)}${renderNextPageLink(nextCursor)}`,
    });
  });
}
