import { notificationEndpoints } from '@quadlet/core/notifications/endpoints';
import type { Context } from '../../context';
import { createRoute, type Route } from '../../http/route';
import { withStudentLock } from '../accounts/student-lock';
import { registerDeviceToken, unregisterDeviceToken } from './device-tokens';
import { getSettings, updateSettings } from './settings';

export function createNotificationRoutes(context: Context): Route[] {
  const { db } = context;

  return [
    createRoute(notificationEndpoints.registerDeviceToken, ({ viewer, body }) =>
      db
        .transaction()
        .execute((transaction) => registerDeviceToken(transaction, viewer.sessionId, body.token)),
    ),

    createRoute(notificationEndpoints.unregisterDeviceToken, ({ viewer }) =>
      unregisterDeviceToken(db, viewer.sessionId),
    ),

    createRoute(notificationEndpoints.getNotificationSettings, ({ viewer }) =>
      getSettings(db, viewer.userId),
    ),

    createRoute(notificationEndpoints.updateNotificationSettings, ({ viewer, body }) =>
      withStudentLock(context, viewer, (transaction, { userId }) =>
        updateSettings(transaction, userId, body),
      ),
    ),
  ];
}
