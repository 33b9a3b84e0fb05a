import { html } from '@remix-run/html-template';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../../../context';
import { parseForm } from '../../../../http/page-forms';
import { listCampusSummaries } from '../../../campuses/summaries';
import { renderList, renderSearchForm } from '../components';
import { listQuerySchema, sendConsolePage } from '../layout';
import { registerResource } from '../resource';
import { campusActions } from './actions';
import { loadCampusPage } from './campus-page';
import { CAMPUSES_PATH, renderCampusRow } from './campus-row';
import { loadMergePage } from './merge-page';

export function registerCampusRoutes(scope: FastifyInstance, context: Context): void {
  const { db } = context;

  scope.get(CAMPUSES_PATH, async ({ query }, reply) => {
    const { search } = parseForm(listQuerySchema, query);
    const campuses = await listCampusSummaries(db, search);
    return sendConsolePage(reply, {
      section: 'Campuses',
      title: 'Campuses',
      body: html`<p class="muted">
          Those that need you come first, then the largest. Search for any other.
        </p>
        ${renderSearchForm('Name or domain', search)}
        ${renderList(campuses.map(renderCampusRow), 'No campus matches.')}`,
    });
  });

  scope.get(`${CAMPUSES_PATH}/:id/merge`, async (request, reply) =>
    sendConsolePage(reply, await loadMergePage(db, request)),
  );

  registerResource(scope, context, {
    basePath: CAMPUSES_PATH,
    loadPage: (request, id) => loadCampusPage(db, request, id),
    actions: campusActions,
  });
}
