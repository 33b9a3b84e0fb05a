import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import type { Context } from '../../context';
import { createRoute, type Route } from '../../http/route';
import { getProfile } from './profile';
import { revokeSessions } from './sessions';

export function createAccountRoutes({ db }: Context): Route[] {
  return [
    createRoute(accountEndpoints.getProfile, ({ viewer }) => getProfile(db, viewer.userId)),

    createRoute(accountEndpoints.signOut, ({ viewer }) =>
      db
        .transaction()
        .execute((transaction) =>
          revokeSessions(transaction, viewer.userId, { onlySessionId: viewer.sessionId }),
        ),
    ),
  ];
}
