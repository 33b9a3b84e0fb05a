import type { AppLink } from '../links';

export interface PushNotification {
  title: string;
  body: string;
  /** Opened by a tap. For a message, `link.id` is the conversation id. */
  link: AppLink;
}
