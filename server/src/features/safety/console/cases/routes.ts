import { createNotFoundError } from '@quadlet/core/contract/errors';
import { idSchema } from '@quadlet/core/contract/fields';
import { html } from '@remix-run/html-template';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../../../context';
import { parseForm } from '../../../../http/page-forms';
import { findEvidencePhoto } from '../../evidence';
import { renderList, renderNextPageLink } from '../components';
import { listQuerySchema, sendConsolePage } from '../layout';
import { registerResource } from '../resource';
import { createCaseActions } from './actions';
import { loadCasePage } from './case-page';
import { CASES_PATH, renderCaseRow } from './case-row';
import { listClosedCases, listOpenCases } from './queries';

const photoParamsSchema = z.object({ id: idSchema, digest: z.hash('sha256') });

export function registerCaseRoutes(scope: FastifyInstance, context: Context): void {
  const { db } = context;

  scope.get('/console/', (_request, reply) => reply.redirect('/console'));

  scope.get('/console', async ({ query }, reply) => {
    const { items, nextCursor } = await listOpenCases(db, parseForm(listQuerySchema, query).cursor);
    return sendConsolePage(reply, {
      section: 'Queue',
      title: 'Review queue',
      body: html`<p class="muted">Most reporters first. Nothing is hidden until you decide.</p>
        ${renderList(items.map(renderCaseRow), 'All clear. New reports are mailed to you.')}
        ${renderNextPageLink(nextCursor)}`,
    });
  });

  scope.get('/console/closed', async ({ query }, reply) => {
    const { items, nextCursor } = await listClosedCases(
      db,
      parseForm(listQuerySchema, query).cursor,
    );
    return sendConsolePage(reply, {
      section: 'Closed',
      title: 'Closed cases',
      body: html`<p class="muted">Open a case to unhide its listing or to lift a ban.</p>
        ${renderList(items.map(renderCaseRow), 'No case has been closed yet.')}
        ${renderNextPageLink(nextCursor)}`,
    });
  });

  scope.get(`${CASES_PATH}/:id/photos/:digest`, async ({ params }, reply) => {
    const { id, digest } = parseForm(photoParamsSchema, params);
    const photo = await findEvidencePhoto(db, id, digest);
    if (!photo) throw createNotFoundError();
    return reply.header('cache-control', 'no-store').type('image/jpeg').send(photo.content);
  });

  registerResource(scope, context, {
    basePath: CASES_PATH,
    loadPage: (request, id) => loadCasePage(db, request, id),
    actions: createCaseActions(context),
  });
}
