import { html, type SafeHtml } from '@remix-run/html-template';
import type { FastifyRequest } from 'fastify';
import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../../../../db/database';
import { reasonLabels, targetKindLabels } from '../../labels';
import { renderHistory } from '../audit-page';
import { renderBadge, renderList, renderTime } from '../components';
import type { ConsolePage } from '../layout';
import { CASES_PATH, renderCaseRow } from './case-row';
import { renderDecisionCards } from './decision-cards';
import {
  findCaseListing,
  listCaseReports,
  listRelatedCases,
  requireCase,
  type CaseReport,
} from './queries';

function hasNewEvidence({ evidence }: CaseReport, previousReport: CaseReport | undefined): boolean {
  if (!previousReport) return true;
  const { photos, ...content } = evidence;
  const { photos: previousPhotos, ...previousContent } = previousReport.evidence;
  const previousDigests = new Set(previousPhotos.map(({ digest }) => digest));
  const hasNewPhoto = photos.some(({ digest }) => !previousDigests.has(digest));
  return hasNewPhoto || !isDeepStrictEqual(content, previousContent);
}

function renderEvidence(casePath: string, { evidence, createdAt }: CaseReport): SafeHtml {
  const photos = evidence.photos.map(({ digest, caption }) => {
    const photoPath = `${casePath}/photos/${digest}`;
    return html`<figure>
      <a href="${photoPath}"><img src="${photoPath}" alt="${caption}, at full size" /></a>
      <figcaption class="muted">${caption}</figcaption>
    </figure>`;
  });
  return html`<section class="card">
    <h2>${evidence.title || 'Message'}</h2>
    <p class="muted">As it was on ${renderTime(createdAt)}</p>
    <p>${evidence.facts.map((fact) => renderBadge(fact))}</p>
    ${evidence.text && html`<blockquote class="verbatim">${evidence.text}</blockquote>`}
    <div class="photos">${photos}</div>
  </section>`;
}

function renderReport({ reason, note, reporterName, createdAt }: CaseReport): SafeHtml {
  const source = reporterName === null ? 'Automatic check' : `Reported by ${reporterName}`;
  return html`<p class="row">
      <strong>${reasonLabels[reason]}</strong>
      <span class="muted">${source} · ${renderTime(createdAt)}</span>
    </p>
    ${note && html`<p class="verbatim">${note}</p>`}`;
}

export async function loadCasePage(
  db: Database,
  request: FastifyRequest,
  caseId: string,
): Promise<ConsolePage> {
  const casePath = `${CASES_PATH}/${caseId}`;
  const moderationCase = await requireCase(db, caseId);
  const listing = await findCaseListing(db, moderationCase);
  const reports = await listCaseReports(db, caseId);
  const relatedCases = await listRelatedCases(db, moderationCase);
  const reportsWithNewEvidence = reports.filter((report, index) =>
    hasNewEvidence(report, reports[index - 1]),
  );
  const relatedSection = html`<h2>Other cases about ${moderationCase.subjectName}</h2>
    ${renderList(relatedCases.map(renderCaseRow))}`;

  return {
    section: moderationCase.closedAt ? 'Closed' : 'Queue',
    title: `Reported ${targetKindLabels[moderationCase.targetKind].toLowerCase()}`,
    body: html`<div class="columns">
      <div>
        ${reportsWithNewEvidence.map((report) => renderEvidence(casePath, report))}
        <h2>Reports</h2>
        ${renderList(reports.map(renderReport))} ${relatedCases.length > 0 ? relatedSection : null}
        ${await renderHistory(db, casePath)}
      </div>
      <div>${renderDecisionCards(request, moderationCase, listing)}</div>
    </div>`,
  };
}
