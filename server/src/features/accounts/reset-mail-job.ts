import { getEmailKey } from '@quadlet/core/accounts/email';
import { RESET_CODE_LENGTH } from '@quadlet/core/accounts/inputs';
import { randomInt } from 'node:crypto';
import { z } from 'zod';
import type { Context } from '../../context';
import { createJobHandler, type Job, type JobHandler } from '../../jobs/job';
import { deleteTokens, insertToken, type AccountToken } from './account-tokens';
import { findVerifiedAccount } from './accounts';
import { composeMissingAccountMail, composeResetCodeMail } from './mails';

/** The handler generates the code, so the queue never holds one. */
export const resetMailJob: Job<{ email: string }> = {
  name: 'send_reset_mail',
  payloadSchema: z.object({ email: z.string() }),
};

/** A code is too short to be unique, so its token includes the address. */
export function buildResetToken(emailKey: string, code: string): AccountToken {
  return { purpose: 'password_reset', value: `${emailKey} ${code}` };
}

export function createResetMailHandler(context: Context): JobHandler {
  const { db, mailer } = context;
  return createJobHandler(resetMailJob, async ({ email }) => {
    const account = await findVerifiedAccount(db, getEmailKey(email));
    if (!account) {
      await mailer.sendMail(composeMissingAccountMail(email));
      return;
    }

    const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
    await deleteTokens(db, account.id, 'password_reset');
    await insertToken(db, context, account, buildResetToken(account.emailKey, code));
    await mailer.sendMail(composeResetCodeMail(account.email, code));
  });
}
