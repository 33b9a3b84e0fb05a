import { z } from 'zod';
import type { EndpointTable } from '../contract/endpoint';
import { notificationSettingsSchema } from './settings';

const deviceTokenSchema = z.string().regex(/^[!-~]{1,1024}$/, 'Not a valid device token');

export const notificationEndpoints = {
  registerDeviceToken: {
    method: 'PUT',
    path: '/sessions/current/device-token',
    summary: 'Send push notifications to the device of this session',
    body: z.object({ token: deviceTokenSchema }),
  },
  unregisterDeviceToken: {
    method: 'DELETE',
    path: '/sessions/current/device-token',
    summary: 'Stop push notifications to the device of this session',
  },
  getNotificationSettings: {
    method: 'GET',
    path: '/me/notification-settings',
    summary: 'Get my notification settings',
    output: notificationSettingsSchema,
  },
  updateNotificationSettings: {
    method: 'PATCH',
    path: '/me/notification-settings',
    summary: 'Change some of my notification settings',
    body: notificationSettingsSchema.partial(),
    output: notificationSettingsSchema,
  },
} as const satisfies EndpointTable;
