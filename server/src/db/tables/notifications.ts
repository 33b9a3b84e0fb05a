export type NotificationsTables = object;
