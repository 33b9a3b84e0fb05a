import type { NotificationSettings } from '@quadlet/core/notifications/settings';
import type { Generated } from 'kysely';

export interface NotificationsTables {
  device_tokens: { token: string; sessionId: string };
  notification_settings: {
    userId: string;
    /** Only the settings that the student has set. The others follow the defaults in core. */
    overrides: Partial<NotificationSettings>;
  };
  /** The newest message of a conversation that each channel has announced to its recipient. */
  message_notifications: {
    conversationId: string;
    recipientId: string;
    lastPushedSequence: Generated<number>;
    lastMailedSequence: Generated<number>;
  };
}
