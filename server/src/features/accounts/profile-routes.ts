import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import type { Context } from '../../context';
import type { UserDataStep } from '../../feature';
import { createRoute, type Route } from '../../http/route';
import { getViewerAccount } from './accounts';
import { requirePassword } from './credentials';
import { createDataExportUrl } from './data-export';
import { deleteAccount } from './deletion';
import { getProfile } from './profile';

export function createProfileRoutes(context: Context, userDataSteps: UserDataStep[]): Route[] {
  const { db } = context;
  return [
    createRoute(accountEndpoints.getProfile, ({ viewer }) => getProfile(db, viewer.userId)),

    createRoute(accountEndpoints.changeName, async ({ viewer, body }) => {
      await db
        .updateTable('users')
        .set({ displayName: body.displayName })
        .where('id', '=', viewer.userId)
        .where('deletedAt', 'is', null)
        .execute();
      return getProfile(db, viewer.userId);
    }),

    createRoute(accountEndpoints.createDataExportLink, async ({ viewer }) => {
      const account = await getViewerAccount(db, viewer);
      return { url: await createDataExportUrl(context, account) };
    }),

    createRoute(accountEndpoints.deleteAccount, async ({ viewer, body }) => {
      const account = await requirePassword(context, viewer.userId, body.password);
      await deleteAccount(context, userDataSteps, account.id);
    }),
  ];
}
