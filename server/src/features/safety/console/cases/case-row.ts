import { formatCount, truncateText } from '@quadlet/core/text';
import { html, type SafeHtml } from '@remix-run/html-template';
import { reasonLabels, resolutionLabels, targetKindLabels } from '../../labels';
import { renderBadge, renderTime } from '../components';
import type { ModerationCase } from './queries';

export const CASES_PATH = '/console/cases';

const MAX_EXCERPT_LENGTH = 70;

export function renderCaseStatus({ resolution, reporterCount }: ModerationCase): SafeHtml {
  if (resolution) return renderBadge(resolutionLabels[resolution]);
  if (reporterCount === 0) return renderBadge('Automatic');
  return renderBadge(formatCount(reporterCount, 'reporter'), 'danger');
}

export function renderCaseRow(moderationCase: ModerationCase): SafeHtml {
  const { id, targetKind, firstEvidence, reasons, subjectName, campusName } = moderationCase;
  const excerpt = truncateText(firstEvidence.title || firstEvidence.text, MAX_EXCERPT_LENGTH);
  const facts = [targetKindLabels[targetKind], subjectName, campusName].filter(Boolean);
  return html`<p class="row">
      <a class="row-link" href="${CASES_PATH}/${id}">${excerpt}</a>
      <span>
        ${reasons.map((reason) => renderBadge(reasonLabels[reason], 'warning'))}
        ${renderCaseStatus(moderationCase)}
      </span>
    </p>
    <p class="muted">
      ${facts.join(' · ')} · ${renderTime(moderationCase.closedAt ?? moderationCase.openedAt)}
    </p>`;
}
