import { APP_NAME } from '@quadlet/core/links';
import type { ReportTargetKind } from '@quadlet/core/safety/report';
import type { Config } from '../../config';
import type { Database } from '../../db/database';
import { composeMail } from '../../mail/compose-mail';
import { enqueueMail } from '../../mail/send-mail-job';
import { findAccount } from '../accounts/accounts';
import { reasonLabels, targetKindLabels, type CaseReason } from './labels';
import { getOperatorIdentity } from './operator-identity';

interface ReportSummary {
  caseId: string;
  targetKind: ReportTargetKind;
  reasons: CaseReason[];
}

/** Mails each operator. What students wrote stays in the console, behind its sign-in. */
export async function enqueueReportMails(
  transaction: Database,
  config: Config,
  { caseId, targetKind, reasons }: ReportSummary,
): Promise<void> {
  const reasonList = [...new Set(reasons)].map((reason) => reasonLabels[reason]).join(', ');
  for (const { email } of await transaction.selectFrom('operators').select('email').execute()) {
    const mail = composeMail({
      to: email,
      subject: `${targetKindLabels[targetKind]} reported: ${reasonList}`,
      paragraphs: ['A new report is waiting in the review queue.'],
      action: { label: 'Review it', url: `${config.PUBLIC_URL}/console/cases/${caseId}` },
    });
    await enqueueMail(transaction, mail);
  }
}

const decisionTexts = {
  hidden: {
    subject: `Your ${APP_NAME} listing was hidden`,
    summary: 'We hid one of your listings from other students. You can find it in My Listings.',
  },
  unhidden: {
    subject: `Your ${APP_NAME} listing is no longer hidden`,
    summary: 'We have stopped hiding your listing. You can find it in My Listings.',
  },
  banned: {
    subject: `Your ${APP_NAME} account was banned`,
    summary: 'We banned your account for breaking the terms of use, and hid your listings.',
  },
  unbanned: {
    subject: `Your ${APP_NAME} ban was lifted`,
    summary: 'We have lifted the ban on your account. You can sign in again.',
  },
};

interface Decision {
  userId: string;
  kind: keyof typeof decisionTexts;
  /** Omitted for a reversal. */
  reason?: string;
}

/** Tells the student the reason, and where to appeal. A deleted account has no address to mail. */
export async function enqueueDecisionMail(
  transaction: Database,
  config: Config,
  { userId, kind, reason }: Decision,
): Promise<void> {
  const account = await findAccount(transaction, userId);
  if (!account) return;
  const { subject, summary } = decisionTexts[kind];
  const mail = composeMail({
    to: account.email,
    subject,
    paragraphs: reason ? [summary, `Reason: ${reason}`] : [summary],
    footer: `For questions or appeals, write to ${getOperatorIdentity(config).email}`,
  });
  await enqueueMail(transaction, mail);
}
