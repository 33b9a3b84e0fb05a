import { z } from 'zod';
import { buildSchemeLink, parseAppLink, type AppLink } from '../links';
import { truncateText } from '../text';

// JSON needs at most 6 bytes for a character, so these keep a payload under FCM's 4,096 bytes.
const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 300;

export interface PushNotification {
  title: string;
  body: string;
  /** Opened by a tap. For a message, `link.id` is the conversation id. */
  link: AppLink;
}

export function truncateNotification({ title, body, link }: PushNotification): PushNotification {
  return {
    title: truncateText(title, MAX_TITLE_LENGTH),
    body: truncateText(body, MAX_BODY_LENGTH),
    link,
  };
}

/** Encodes `link` as a notification's custom data, in which FCM allows only strings. */
export function buildPushData(link: AppLink): Record<string, string> {
  const url = buildSchemeLink(link);
  return link.screen === 'conversation' ? { url, conversationId: link.id } : { url };
}

const pushDataSchema = z.object({ url: z.string() });

/** The inverse of `buildPushData`. Returns null when `data` holds no link that this version knows. */
export function parsePushData(data: unknown): AppLink | null {
  const url = pushDataSchema.safeParse(data).data?.url;
  return url === undefined ? null : parseAppLink(url);
}
