import { html, type SafeHtml } from '@remix-run/html-template';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../../../../db/database';
import { parseForm } from '../../../../http/page-forms';
import { listCampusSummaries, type CampusSummary } from '../../../campuses/summaries';
import { renderList, renderSearchForm } from '../components';
import { listQuerySchema, type ConsolePage } from '../layout';
import { createActionFormRenderer, parseResourceId } from '../resource';
import { requireCampus } from './actions';
import { CAMPUSES_PATH, formatCampusCounts, formatLocationAndDomains } from './campus-row';

function renderTargetChoice(campus: CampusSummary): SafeHtml {
  return html`<label class="choice">
    <input type="radio" name="targetId" value="${campus.id}" required />
    <span>
      ${campus.name}<br />
      <span class="muted">${formatLocationAndDomains(campus)} · ${formatCampusCounts(campus)}</span>
    </span>
  </label>`;
}

export async function loadMergePage(db: Database, request: FastifyRequest): Promise<ConsolePage> {
  const source = await requireCampus(db, parseResourceId(request));
  const { search } = parseForm(listQuerySchema, request.query);
  const matches = search ? await listCampusSummaries(db, search) : [];
  const choices = matches.filter(({ id }) => id !== source.id).map(renderTargetChoice);
  const renderActionForm = createActionFormRenderer(request, `${CAMPUSES_PATH}/${source.id}`);
  const fields = html`${renderList(choices, search ? 'No other campus matches.' : 'Search for the campus to keep.')}
  ${choices.length > 0 ? html`<button class="danger">Merge permanently</button>` : null}`;

  return {
    section: 'Campuses',
    title: `Merge ${source.name}`,
    body: html`<p>
        Its domains and all that it has (${formatCampusCounts(source)}) move to the campus that you
        choose, which keeps its own name and pin. This can't be undone.
      </p>
      ${renderSearchForm('Name or domain', search)}${renderActionForm('merge_campuses', fields)}`,
  };
}
