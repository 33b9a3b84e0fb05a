import { formatCampusTown } from '@quadlet/core/campuses/format';
import { formatCount } from '@quadlet/core/text';
import { html, type SafeHtml } from '@remix-run/html-template';
import type { CampusSummary } from '../../../campuses/summaries';
import { renderBadge } from '../components';

export const CAMPUSES_PATH = '/console/campuses';

/** "Madison, WI · wisc.edu" */
export function formatLocationAndDomains(campus: CampusSummary): string {
  return [formatCampusTown(campus), ...campus.domains].filter(Boolean).join(' · ');
}

export function formatCampusCounts(campus: CampusSummary): string {
  return [
    formatCount(campus.studentCount, 'student'),
    formatCount(campus.listingCount, 'listing'),
    formatCount(campus.chatCount, 'chat'),
  ].join(' · ');
}

export function renderCampusRow(campus: CampusSummary): SafeHtml {
  const { id, name, isProvisional, reportCount } = campus;
  return html`<p class="row">
      <a class="row-link" href="${CAMPUSES_PATH}/${id}">${name}</a>
      <span>
        ${isProvisional ? renderBadge('Needs approval', 'warning') : null}
        ${reportCount > 0 ? renderBadge(formatCount(reportCount, 'report'), 'danger') : null}
      </span>
    </p>
    <p class="row muted">
      <span>${formatLocationAndDomains(campus)}</span>
      <span>${formatCampusCounts(campus)}</span>
    </p>`;
}
