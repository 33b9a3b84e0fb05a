import { html, type SafeHtml } from '@remix-run/html-template';
import type { FastifyRequest } from 'fastify';
import { formatTimestamp } from '../format-timestamp';
import { getCsrfToken } from './cookies';

export const CONSOLE_PAGE_SIZE = 50;

export function renderForm(request: FastifyRequest, path: string, fields: SafeHtml): SafeHtml {
  return html`<form method="post" action="${path}">
    <input type="hidden" name="_csrf" value="${getCsrfToken(request)}" />
    ${fields}
  </form>`;
}

export function renderSearchForm(label: string, search: string): SafeHtml {
  return html`<form role="search" class="inline">
    <label>${label} <input name="search" type="search" value="${search}" /></label>
    <button class="secondary">Search</button>
  </form>`;
}

export function renderBadge(
  label: string,
  tone: 'neutral' | 'warning' | 'danger' = 'neutral',
): SafeHtml {
  return html`<span class="badge ${tone}">${label}</span> `;
}

export function renderTime(timestamp: string): SafeHtml {
  return html`<time datetime="${timestamp}">${formatTimestamp(timestamp)}</time>`;
}

export function renderList(items: SafeHtml[], emptyMessage = ''): SafeHtml {
  if (items.length === 0) return html`<p class="card empty muted">${emptyMessage}</p>`;
  return html`<ul class="list">
    ${items.map((item) => html`<li>${item}</li>`)}
  </ul>`;
}

export function renderNextPageLink(nextCursor: string | null): SafeHtml | null {
  if (!nextCursor) return null;
  return html`<p><a class="button secondary" href="?cursor=${nextCursor}">Next page</a></p>`;
}
