import { buildWebLink } from '@quadlet/core/links';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { createJobHandler, enqueueJob, type Job, type JobHandler } from '../../jobs/job';
import { generateToken, insertToken } from './account-tokens';
import { findAccount, findVerifiedAccount } from './accounts';
import { composeExistingAccountMail, composeVerificationMail } from './mails';
import { accountThrottles, countAttempt, countMailRequest } from './throttles';

/** The handler generates the token, so the queue never holds one. */
const verificationMailJob: Job<{ userId: string }> = {
  name: 'send_verification_mail',
  payloadSchema: z.object({ userId: z.string() }),
};

/** Applies the resend cooldown and the mail limits, then queues the mail. */
export async function requestVerificationMail(
  transaction: Database,
  context: Pick<Context, 'config' | 'clock'>,
  { userId, emailKey, ip }: { userId: string; emailKey: string; ip: string },
): Promise<void> {
  await countAttempt(transaction, context, accountThrottles.resendCooldown, [userId, emailKey]);
  await countMailRequest(transaction, context, { purpose: 'verification', emailKey, ip });
  await enqueueJob(transaction, verificationMailJob, { userId });
}

export function createVerificationMailHandler(context: Context): JobHandler {
  const { config, db, mailer } = context;
  return createJobHandler(verificationMailJob, async ({ userId }) => {
    const signUp = await findAccount(db, userId);
    if (!signUp || signUp.emailVerified) return;
    if (await findVerifiedAccount(db, signUp.emailKey)) {
      await mailer.sendMail(composeExistingAccountMail(signUp.email));
      return;
    }

    const token = generateToken('verification');
    await insertToken(db, context, signUp, token);
    const url = buildWebLink(config.PUBLIC_URL, { screen: 'verify', id: token.value });
    await mailer.sendMail(composeVerificationMail(signUp.email, url));
  });
}
