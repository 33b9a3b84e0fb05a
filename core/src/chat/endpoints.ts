import { z } from 'zod';
import type { EndpointTable } from '../contract/endpoint';
import { idParamsSchema, idSchema } from '../contract/fields';
import { createPageSchema, pageQuerySchema } from '../contract/page';
import { listingTypes } from '../listings/attributes';
import { conversationSchema, conversationSettingsSchema } from './conversation';
import { chatErrors } from './errors';
import { MAX_SEQUENCE, messageTextSchema, threadSchema } from './message';

export const MESSAGE_PAGE_SIZE = 50;
export const MAX_CLOSING_RECIPIENTS = 500;

export const closingMessageSchema = z.object({
  text: messageTextSchema,
  conversationIds: z
    .array(idSchema)
    .min(1, 'Choose at least one person')
    .max(MAX_CLOSING_RECIPIENTS),
});

const enquirySchema = z.object({ conversationId: z.string(), displayName: z.string() });
export type Enquiry = z.infer<typeof enquirySchema>;

export const chatEndpoints = {
  openConversation: {
    method: 'POST',
    path: '/conversations',
    summary: 'Get my conversation about a listing, creating it if there is none',
    body: z.object({ listingId: idSchema }),
    output: conversationSchema,
    errors: [chatErrors.ownListing, chatErrors.conversationLimit],
  },
  listConversations: {
    method: 'GET',
    path: '/conversations',
    summary: 'List my conversations, most recently active first',
    query: pageQuerySchema.extend({
      view: z.enum(['inbox', 'archived']).default('inbox'),
      listingId: idSchema.optional(),
    }),
    output: createPageSchema(conversationSchema),
  },
  getUnreadCount: {
    method: 'GET',
    path: '/conversations/unread-count',
    summary: 'Count my unread messages in conversations that are neither muted nor archived',
    output: z.object({ unreadCount: z.int() }),
  },
  listEnquiredListings: {
    method: 'GET',
    path: '/conversations/listings',
    summary: 'List my listings that someone has written about',
    output: z.object({ items: z.array(z.object({ id: z.string(), title: z.string() })) }),
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'Get one of my conversations',
    params: idParamsSchema,
    output: conversationSchema,
  },
  updateConversation: {
    method: 'PATCH',
    path: '/conversations/:id',
    summary: 'Mute or archive a conversation, for me only',
    params: idParamsSchema,
    body: conversationSettingsSchema,
    output: conversationSchema,
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: `Get the newest ${MESSAGE_PAGE_SIZE} messages, or those before the sequence \`before\``,
    params: idParamsSchema,
    query: z.object({
      before: z.coerce.number<number>().int().min(1).max(MAX_SEQUENCE).optional(),
    }),
    output: threadSchema,
  },
  listWaitingEnquiries: {
    method: 'GET',
    path: '/listings/:id/waiting-enquiries',
    summary: 'List who wrote about my listing and has had no closing message',
    params: idParamsSchema,
    output: z.object({ listingType: z.enum(listingTypes), items: z.array(enquirySchema) }),
  },
  sendClosingMessage: {
    method: 'POST',
    path: '/listings/:id/closing-message',
    summary: 'Send one message to the chosen waiting enquiries, at most once each',
    params: idParamsSchema,
    body: closingMessageSchema,
  },
} as const satisfies EndpointTable;
