import { getEmailKey } from '@quadlet/core/accounts/email';
import { z } from 'zod';
import type { Context } from '../../context';
import { createJobHandler, type Job, type JobHandler } from '../../jobs/job';
import { findVerifiedAccount } from './accounts';
import { composeMissingAccountMail, composeResetCodeMail } from './mails';
import { issueResetCodes } from './reset-codes';

/** The handler generates the codes, so the queue never holds one. */
export const resetMailJob: Job<{ email: string }> = {
  name: 'send_reset_mail',
  payloadSchema: z.object({ email: z.string() }),
};

export function createResetMailHandler(context: Context): JobHandler {
  const { db, mailer } = context;
  return createJobHandler(resetMailJob, async ({ email }) => {
    const account = await findVerifiedAccount(db, getEmailKey(email));
    if (!account) {
      await mailer.sendMail(composeMissingAccountMail(email));
      return;
    }

    const codes = await issueResetCodes(context, account);
    await mailer.sendMail(composeResetCodeMail(account.email, codes));
  });
}
