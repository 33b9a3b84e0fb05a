import { html, type SafeHtml } from '@remix-run/html-template';
import type { FastifyRequest } from 'fastify';
import { renderBadge, renderTime } from '../components';
import { createActionFormRenderer, type RenderActionForm } from '../resource';
import { MAX_REASON_LENGTH } from './actions';
import { CASES_PATH, renderCaseStatus } from './case-row';
import type { CaseListing, ModerationCase } from './queries';

function renderReasonField(label: string): SafeHtml {
  return html`<label>
    ${label}
    <textarea name="reason" rows="2" maxlength="${MAX_REASON_LENGTH}" required></textarea>
  </label>`;
}

const queueLink = html`<p><a href="/console">Back to the review queue</a></p>`;

function renderCaseCard(renderActionForm: RenderActionForm, moderationCase: ModerationCase) {
  const dismissForm = renderActionForm(
    'dismiss_case',
    html`<button class="secondary">Dismiss</button>`,
  );
  return html`<section class="card">
    <h2 class="row">Case ${renderCaseStatus(moderationCase)}</h2>
    <p class="muted">Opened ${renderTime(moderationCase.openedAt)}</p>
    ${moderationCase.closedAt ? queueLink : dismissForm}
  </section>`;
}

function renderListingCard(
  renderActionForm: RenderActionForm,
  { status, hiddenReason }: CaseListing,
) {
  if (status === 'removed') {
    return html`<section class="card">
      <h2>Listing</h2>
      <p class="muted">Its owner has deleted it.</p>
    </section>`;
  }
  if (hiddenReason) {
    return html`<section class="card">
      <h2 class="row">Listing ${renderBadge('Hidden', 'danger')}</h2>
      <p class="muted">Its owner sees “${hiddenReason}”</p>
      ${renderActionForm('unhide_listing', html`<button class="secondary">Unhide listing</button>`)}
    </section>`;
  }
  const fields = html`${renderReasonField('Reason for hiding')}<button>Hide listing</button>`;
  return html`<section class="card">
    <h2>Listing</h2>
    <p class="muted">It is ${status}. If you hide it, its owner sees why and can't resume it.</p>
    ${renderActionForm('hide_listing', fields)}
  </section>`;
}

function renderBanForm(renderActionForm: RenderActionForm, moderationCase: ModerationCase) {
  if (moderationCase.subjectBannedAt) {
    return renderActionForm('unban_user', html`<button class="secondary">Unban student</button>`);
  }
  if (!moderationCase.isSubjectBannable) {
    return html`<p>This account and its email address are erased, so it can't be banned.</p>`;
  }
  const fields = html`${renderReasonField('Reason for the ban')}
    <button class="danger">Ban student</button>
    <p class="muted">
      Signs them out, hides all their listings, closes their other cases and mails them the reason.
    </p>`;
  return renderActionForm('ban_user', fields);
}

function renderSubjectCard(renderActionForm: RenderActionForm, moderationCase: ModerationCase) {
  const { subjectName, subjectJoinedAt, subjectBannedAt, campusName } = moderationCase;
  return html`<section class="card">
    <h2 class="row">${subjectName} ${subjectBannedAt && renderBadge('Banned', 'danger')}</h2>
    <p class="muted">${campusName}</p>
    <p class="muted">Joined ${renderTime(subjectJoinedAt)}</p>
    ${renderBanForm(renderActionForm, moderationCase)}
  </section>`;
}

export function renderDecisionCards(
  request: FastifyRequest,
  moderationCase: ModerationCase,
  listing: CaseListing | undefined,
): SafeHtml {
  const renderActionForm = createActionFormRenderer(request, `${CASES_PATH}/${moderationCase.id}`);
  return html`${renderCaseCard(renderActionForm, moderationCase)}
  ${listing && renderListingCard(renderActionForm, listing)}
  ${renderSubjectCard(renderActionForm, moderationCase)}`;
}
