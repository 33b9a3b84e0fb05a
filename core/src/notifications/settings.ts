import { z } from 'zod';

export const UNREAD_MAIL_DELAY_MINUTES = 15;

export const notificationSettingsSchema = z.object({
  /** When false, no kind is pushed, whatever its own setting. */
  pushEnabled: z.boolean(),
  messagesEnabled: z.boolean(),
  viewingRemindersEnabled: z.boolean(),
  searchAlertsEnabled: z.boolean(),
  priceDropsEnabled: z.boolean(),
  listingRemindersEnabled: z.boolean(),
  unreadMailEnabled: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const defaultNotificationSettings: NotificationSettings = {
  pushEnabled: true,
  messagesEnabled: true,
  viewingRemindersEnabled: true,
  searchAlertsEnabled: true,
  priceDropsEnabled: true,
  listingRemindersEnabled: true,
  unreadMailEnabled: true,
};

const settingNameByKind = {
  message: 'messagesEnabled',
  viewing_reminder: 'viewingRemindersEnabled',
  search_alert: 'searchAlertsEnabled',
  price_drop: 'priceDropsEnabled',
  listing_reminder: 'listingRemindersEnabled',
} as const satisfies Record<string, keyof NotificationSettings>;

export type NotificationKind = keyof typeof settingNameByKind;

export function isPushEnabled(settings: NotificationSettings, kind: NotificationKind): boolean {
  return settings.pushEnabled && settings[settingNameByKind[kind]];
}
