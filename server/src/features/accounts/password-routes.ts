import { getEmailKey } from '@quadlet/core/accounts/email';
import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { createFieldError } from '@quadlet/core/contract/errors';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { createRoute, type Route } from '../../http/route';
import { enqueueJob } from '../../jobs/job';
import { enqueueMail } from '../../mail/send-mail-job';
import { consumeToken, deleteTokens } from './account-tokens';
import type { Account } from './accounts';
import { createWrongPasswordError, hashNewPassword, requirePassword } from './credentials';
import { composePasswordChangedMail } from './mails';
import { buildResetToken, resetMailJob } from './reset-mail-job';
import { revokeSessions } from './sessions';
import { startSession } from './start-session';
import { accountThrottles, countAttempt, countMailRequest, countPublicRequest } from './throttles';

/** Fails when the password has changed since `account` was read. */
async function replacePassword(transaction: Database, account: Account, passwordHash: string) {
  await transaction
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', account.id)
    .where('passwordHash', '=', account.passwordHash)
    .returning('id')
    .executeTakeFirstOrThrow(() => createWrongPasswordError());
  await deleteTokens(transaction, account.id);
  await enqueueMail(transaction, composePasswordChangedMail(account.email));
}

export function createPasswordRoutes(context: Context): Route[] {
  const { db } = context;
  return [
    createRoute(accountEndpoints.requestResetCode, async ({ body, ip }) => {
      await countPublicRequest(context, ip);
      await countMailRequest(db, context, { emailKey: getEmailKey(body.email), ip });
      await enqueueJob(db, resetMailJob, body);
    }),

    createRoute(accountEndpoints.resetPassword, async ({ body, ip }) => {
      const emailKey = getEmailKey(body.email);
      await countPublicRequest(context, ip);
      const passwordHash = await hashNewPassword(body.newPassword, 'newPassword');
      await countAttempt(db, context, accountThrottles.resetAttempts, [emailKey]);
      const token = buildResetToken(emailKey, body.code);
      return db.transaction().execute(async (transaction) => {
        const account = await consumeToken(transaction, context, token);
        if (!account) throw createFieldError({ code: 'That code is wrong or has expired' });
        await replacePassword(transaction, account, passwordHash);
        await revokeSessions(transaction, account.id);
        return startSession(transaction, context, { id: account.id, passwordHash });
      });
    }),

    createRoute(accountEndpoints.changePassword, async ({ viewer, body }) => {
      const account = await requirePassword(context, viewer.userId, body.password);
      const passwordHash = await hashNewPassword(body.newPassword, 'newPassword');
      await db.transaction().execute(async (transaction) => {
        await replacePassword(transaction, account, passwordHash);
        await revokeSessions(transaction, account.id, { exceptSessionId: viewer.sessionId });
      });
    }),
  ];
}
