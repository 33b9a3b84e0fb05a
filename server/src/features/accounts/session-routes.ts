import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import type { Context } from '../../context';
import { createRoute, type Route } from '../../http/route';
import { requireCredentials } from './credentials';
import { revokeSessions } from './sessions';
import { startSession } from './start-session';

export function createSessionRoutes(context: Context): Route[] {
  const { db } = context;
  return [
    createRoute(accountEndpoints.signIn, async ({ body, ip }) => {
      const account = await requireCredentials(context, body, ip);
      return db.transaction().execute((transaction) => startSession(transaction, context, account));
    }),

    createRoute(accountEndpoints.signOut, ({ viewer }) =>
      db
        .transaction()
        .execute((transaction) =>
          revokeSessions(transaction, viewer.userId, { onlySessionId: viewer.sessionId }),
        ),
    ),
  ];
}
