import { createTextSchema } from '@quadlet/core/contract/fields';
import { pageQuerySchema } from '@quadlet/core/contract/page';
import { html, type SafeHtml } from '@remix-run/html-template';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { sendPage } from '../../../http/page';
import { renderForm } from './components';
import { STYLESHEET_PATH } from './styles';

const pathsBySection = {
  Queue: '/console',
  Closed: '/console/closed',
  Banned: '/console/banned',
  Campuses: '/console/campuses',
  'Audit log': '/console/audit',
};

export const listQuerySchema = pageQuerySchema.extend({
  search: createTextSchema({ label: 'Search', max: 254 }).default(''),
});

export interface ConsolePage {
  section: keyof typeof pathsBySection;
  title: string;
  body: SafeHtml;
}

function renderNavigation(request: FastifyRequest, currentSection: string): SafeHtml {
  const links = Object.entries(pathsBySection).map(
    ([section, path]) =>
      html`<a href="${path}" aria-current="${section === currentSection}">${section}</a>`,
  );
  return html`<nav aria-label="Console">${links}</nav>
    ${renderForm(request, '/console/sign-out', html`<button class="secondary">Sign out</button>`)}`;
}

export function sendConsolePage(reply: FastifyReply, { section, title, body }: ConsolePage) {
  return sendPage(reply, {
    title,
    body,
    head: html`<link rel="stylesheet" href="${STYLESHEET_PATH}" />`,
    navigation: renderNavigation(reply.request, section),
  });
}
