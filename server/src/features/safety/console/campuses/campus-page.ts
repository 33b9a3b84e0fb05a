import { campusReportReasonLabels, type CampusReport } from '@quadlet/core/campuses/campus-report';
import { html, type SafeHtml } from '@remix-run/html-template';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../../../../db/database';
import type { CampusSummary } from '../../../campuses/summaries';
import { renderHistory } from '../audit-page';
import { renderList } from '../components';
import type { ConsolePage } from '../layout';
import { createActionFormRenderer, type RenderActionForm } from '../resource';
import { requireCampus } from './actions';
import { CAMPUSES_PATH, formatCampusCounts, formatLocationAndDomains } from './campus-row';

function renderOverview(campus: CampusSummary): SafeHtml {
  const mapUrl = `https://www.openstreetmap.org/?mlat=${campus.lat}&mlon=${campus.lon}`;
  return html`<section class="card">
    <h2>${formatCampusCounts(campus)}</h2>
    <p class="muted">${formatLocationAndDomains(campus)} · ${campus.timeZone}</p>
    <p><a href="${mapUrl}">See its pin on OpenStreetMap</a></p>
  </section>`;
}

function renderApprovalCard(renderActionForm: RenderActionForm): SafeHtml {
  return html`<section class="card">
    <h2>Needs approval</h2>
    <p class="muted">A student added this campus, and it already works. Check its name and pin.</p>
    ${renderActionForm('approve_campus', html`<button>Approve</button>`)}
  </section>`;
}

function renderReports(renderActionForm: RenderActionForm, reports: CampusReport[]): SafeHtml {
  const rows = reports.map(
    ({ reason, note }) =>
      html`<p><strong>${campusReportReasonLabels[reason]}</strong></p>
        <p class="verbatim">${note}</p>`,
  );
  const button = html`<button class="secondary">Dismiss reports</button>`;
  return html`<h2>Reports from students</h2>
    ${renderList(rows)}${renderActionForm('dismiss_campus_reports', button)}`;
}

function renderEditCards(renderActionForm: RenderActionForm, { name, lat, lon }: CampusSummary) {
  const forms = [
    renderActionForm(
      'rename_campus',
      html`<label>Name <input name="name" value="${name}" required /></label>
        <button class="secondary">Rename</button>`,
    ),
    renderActionForm(
      'move_campus',
      html`<label
          >Latitude
          <input name="lat" type="number" step="any" min="-90" max="90" value="${lat}" required
        /></label>
        <label
          >Longitude
          <input name="lon" type="number" step="any" min="-180" max="180" value="${lon}" required
        /></label>
        <button class="secondary">Move</button>`,
    ),
    renderActionForm(
      'add_campus_domain',
      html`<label>Mail domain <input name="domain" placeholder="college.edu" required /></label>
        <button class="secondary">Add domain</button>`,
    ),
  ];
  return forms.map((form) => html`<div class="card">${form}</div>`);
}

export async function loadCampusPage(
  db: Database,
  request: FastifyRequest,
  universityId: string,
): Promise<ConsolePage> {
  const campus = await requireCampus(db, universityId);
  const campusPath = `${CAMPUSES_PATH}/${universityId}`;
  const renderActionForm = createActionFormRenderer(request, campusPath);
  return {
    section: 'Campuses',
    title: campus.name,
    body: html`<div class="columns">
      <div>
        ${renderOverview(campus)}
        ${campus.isProvisional ? renderApprovalCard(renderActionForm) : null}
        ${campus.reports.length > 0 ? renderReports(renderActionForm, campus.reports) : null}
        ${await renderHistory(db, campusPath)}
      </div>
      <div>
        ${renderEditCards(renderActionForm, campus)}
        <p class="card"><a href="${campusPath}/merge">Merge into another campus</a></p>
      </div>
    </div>`,
  };
}
