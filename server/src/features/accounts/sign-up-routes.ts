import { getEmailKey } from '@quadlet/core/accounts/email';
import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { accountErrors } from '@quadlet/core/accounts/errors';
import { ProblemError } from '@quadlet/core/contract/errors';
import type { Context } from '../../context';
import { createRoute, type Route } from '../../http/route';
import { getViewerAccount } from './accounts';
import { assertUncommonPassword } from './credentials';
import { hashPassword } from './password';
import { getProfile } from './profile';
import { startSession } from './start-session';
import { countPublicRequest } from './throttles';
import { verifySignUp } from './verification';
import { requestVerificationMail } from './verification-mail-job';

export function createSignUpRoutes(context: Context): Route[] {
  const { db, clock } = context;
  return [
    // Does the same work whether or not the address has an account. Only the mail differs.
    createRoute(accountEndpoints.signUp, async ({ body: { email, password, displayName }, ip }) => {
      await countPublicRequest(context, ip);
      const emailKey = getEmailKey(email);
      assertUncommonPassword(password, 'password');
      const passwordHash = await hashPassword(password);
      return db.transaction().execute(async (transaction) => {
        const { id } = await transaction
          .insertInto('users')
          .values({ email, emailKey, passwordHash, displayName, createdAt: clock.now() })
          .returning('id')
          .executeTakeFirstOrThrow();
        await requestVerificationMail(transaction, context, { userId: id, emailKey, ip });
        return startSession(transaction, context, { id, passwordHash });
      });
    }),

    createRoute(accountEndpoints.resendVerificationMail, async ({ viewer, ip }) => {
      const { id: userId, emailKey, emailVerified } = await getViewerAccount(db, viewer);
      if (emailVerified) throw new ProblemError(accountErrors.alreadyVerified);
      await db
        .transaction()
        .execute((transaction) =>
          requestVerificationMail(transaction, context, { userId, emailKey, ip }),
        );
    }),

    createRoute(accountEndpoints.correctEmail, async ({ viewer: { userId }, body, ip }) => {
      await countPublicRequest(context, ip);
      const emailKey = getEmailKey(body.email);
      return db.transaction().execute(async (transaction) => {
        await transaction
          .updateTable('users')
          .set({ email: body.email, emailKey })
          .where('id', '=', userId)
          .where('emailVerified', '=', false)
          .returning('id')
          .executeTakeFirstOrThrow(() => new ProblemError(accountErrors.alreadyVerified));
        await requestVerificationMail(transaction, context, { userId, emailKey, ip });
        return getProfile(transaction, userId);
      });
    }),

    createRoute(accountEndpoints.verifyEmail, async ({ viewer, body }) => {
      const account = await getViewerAccount(db, viewer);
      if (!account.emailVerified) await verifySignUp(context, account, body.token);
      return getProfile(db, account.id);
    }),
  ];
}
