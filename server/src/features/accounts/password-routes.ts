import { getEmailKey } from '@quadlet/core/accounts/email';
import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { createRoute, type Route } from '../../http/route';
import { enqueueJob } from '../../jobs/job';
import { enqueueMail } from '../../mail/send-mail-job';
import { consumeToken, deleteTokens } from './account-tokens';
import { lockEmailKey, type Account } from './accounts';
import { assertUncommonPassword, createWrongPasswordError, requirePassword } from './credentials';
import { createKnownDeviceToken } from './known-device';
import { composePasswordChangedMail } from './mails';
import { hashPassword } from './password';
import { createWrongCodeError, requireResetToken } from './reset-codes';
import { resetMailJob } from './reset-mail-job';
import { revokeSessions } from './sessions';
import { startSession } from './start-session';
import { countMailRequest, countPublicRequest } from './throttles';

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
  const { config, db } = context;
  return [
    createRoute(accountEndpoints.requestResetCode, async ({ body, ip }) => {
      await countPublicRequest(context, ip);
      const emailKey = getEmailKey(body.email);
      await countMailRequest(db, context, { purpose: 'password_reset', emailKey, ip });
      await enqueueJob(db, resetMailJob, body);
    }),

    createRoute(accountEndpoints.resetPassword, async ({ body, ip }) => {
      const emailKey = getEmailKey(body.email);
      assertUncommonPassword(body.newPassword, 'newPassword');
      const token = await requireResetToken(context, { emailKey, code: body.code, ip });
      const passwordHash = await hashPassword(body.newPassword);
      return db.transaction().execute(async (transaction) => {
        await lockEmailKey(transaction, emailKey);
        const account = await consumeToken(transaction, context, token);
        if (!account) throw createWrongCodeError();
        await replacePassword(transaction, account, passwordHash);
        await revokeSessions(transaction, account.id);
        return startSession(transaction, context, { id: account.id, passwordHash });
      });
    }),

    createRoute(accountEndpoints.changePassword, async ({ viewer, body }) => {
      const account = await requirePassword(context, viewer.userId, body.password);
      assertUncommonPassword(body.newPassword, 'newPassword');
      const passwordHash = await hashPassword(body.newPassword);
      await db.transaction().execute(async (transaction) => {
        await replacePassword(transaction, account, passwordHash);
        await revokeSessions(transaction, account.id, { exceptSessionId: viewer.sessionId });
      });
      return { knownDeviceToken: createKnownDeviceToken(config, { id: account.id, passwordHash }) };
    }),
  ];
}
