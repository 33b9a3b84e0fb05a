import { defineError, ProblemError } from '@quadlet/core/contract/errors';
import { createTextSchema } from '@quadlet/core/contract/fields';
import { z } from 'zod';
import type { Context } from '../../../../context';
import type { Database } from '../../../../db/database';
import { parseForm } from '../../../../http/page-forms';
import { lockUser } from '../../../accounts/lock-user';
import { enqueueDecisionMail } from '../../mails';
import { banUser, setHiddenReason, unbanUser } from '../../sanctions';
import type { ConsoleAction } from '../resource';
import { closeCases, findCaseListing, requireCase } from './queries';

export const MAX_REASON_LENGTH = 300;

const reasonFormSchema = z.object({
  reason: createTextSchema({ label: 'The reason', min: 1, max: MAX_REASON_LENGTH }),
});

const staleActionError = defineError(
  'stale_action',
  409,
  'That no longer applies. This page now shows the current state',
);

/** Reads the case under its subject's lock, so that of two identical actions only one applies. */
async function lockCase(transaction: Database, caseId: string) {
  const { subjectId } = await requireCase(transaction, caseId);
  await lockUser(transaction, subjectId);
  const moderationCase = await requireCase(transaction, caseId);
  return { ...moderationCase, listing: await findCaseListing(transaction, moderationCase) };
}

export function createCaseActions({ config, clock }: Context): ConsoleAction[] {
  return [
    {
      name: 'dismiss_case',
      async run(transaction, id) {
        const { closedAt, subjectId } = await lockCase(transaction, id);
        if (closedAt) throw new ProblemError(staleActionError);
        await closeCases(transaction, { id }, 'dismissed', clock.now());
        return { subjectId, detail: '' };
      },
    },
    {
      name: 'hide_listing',
      async run(transaction, id, body) {
        const { reason } = parseForm(reasonFormSchema, body);
        const { listing, targetId, subjectId } = await lockCase(transaction, id);
        const canHide = listing && listing.status !== 'removed' && !listing.hiddenReason;
        if (!canHide) throw new ProblemError(staleActionError);
        await setHiddenReason(transaction, listing.id, reason);
        await closeCases(transaction, { targetKind: 'listing', targetId }, 'hidden', clock.now());
        await enqueueDecisionMail(transaction, config, {
          userId: subjectId,
          kind: 'hidden',
          reason,
        });
        return { subjectId, detail: reason };
      },
    },
    {
      name: 'unhide_listing',
      async run(transaction, id) {
        const { listing, subjectId } = await lockCase(transaction, id);
        if (!listing?.hiddenReason) throw new ProblemError(staleActionError);
        await setHiddenReason(transaction, listing.id, null);
        await enqueueDecisionMail(transaction, config, { userId: subjectId, kind: 'unhidden' });
        return { subjectId, detail: '' };
      },
    },
    {
      name: 'ban_user',
      async run(transaction, id, body) {
        const { reason } = parseForm(reasonFormSchema, body);
        const { subjectId, subjectBannedAt, isSubjectBannable } = await lockCase(transaction, id);
        if (subjectBannedAt || !isSubjectBannable) throw new ProblemError(staleActionError);
        await banUser(transaction, subjectId, clock.now());
        await closeCases(transaction, { subjectId }, 'banned', clock.now());
        await enqueueDecisionMail(transaction, config, {
          userId: subjectId,
          kind: 'banned',
          reason,
        });
        return { subjectId, detail: reason };
      },
    },
    {
      name: 'unban_user',
      async run(transaction, id) {
        const { subjectId, subjectBannedAt } = await lockCase(transaction, id);
        if (!subjectBannedAt) throw new ProblemError(staleActionError);
        await unbanUser(transaction, subjectId);
        await enqueueDecisionMail(transaction, config, { userId: subjectId, kind: 'unbanned' });
        return { subjectId, detail: '' };
      },
    },
  ];
}
