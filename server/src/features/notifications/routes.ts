import { notificationEndpoints } from '@quadlet/core/notifications/endpoints';
import type { Context } from '../../context';
import { createRoute, type Route } from '../../http/route';
import { registerDeviceToken, unregisterDeviceToken } from './device-tokens';
import { getSettings, updateSettings } from './settings';

export function createNotificationRoutes({ db }: Context): Route[] {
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
      updateSettings(db, viewer.userId, body),
    ),
  ];
}
