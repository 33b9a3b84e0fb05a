import { z } from 'zod';
import { listingTypes } from '../listings/attributes';

export const MAX_NEW_CONVERSATIONS_PER_DAY = 50;

/** `unavailable` covers both a ban and a block by the other person, and does not say which. */
const restrictionSchema = z.enum(['deleted', 'blocked', 'unavailable']);
export type Restriction = z.infer<typeof restrictionSchema>;

const conversationListingSchema = z.object({
  id: z.string(),
  availability: z.enum(['active', 'paused', 'rented', 'removed', 'unavailable']),
  /** Whether its detail screen opens for me. An owner can also view a paused or rented one. */
  isViewable: z.boolean(),
  title: z.string(),
  type: z.enum(listingTypes),
  needsRoom: z.boolean(),
  priceMonthly: z.number().nullable(),
  photoUrl: z.string().nullable(),
  blurhash: z.string().nullable(),
});
export type ConversationListing = z.infer<typeof conversationListingSchema>;

/** A conversation as one of its two members sees it. */
export const conversationSchema = z.object({
  id: z.string(),
  role: z.enum(['seeker', 'poster']),
  listing: conversationListingSchema,
  otherUser: z.object({ id: z.string(), displayName: z.string() }),
  /** Why no message can be sent, or null when one can. */
  restriction: restrictionSchema.nullable(),
  lastMessage: z.object({ senderId: z.string(), text: z.string() }).nullable(),
  lastActivityAt: z.string(),
  unreadCount: z.int(),
  isMuted: z.boolean(),
  isArchived: z.boolean(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const conversationSettingsSchema = conversationSchema
  .pick({ isMuted: true, isArchived: true })
  .partial();
export type ConversationSettings = z.infer<typeof conversationSettingsSchema>;
