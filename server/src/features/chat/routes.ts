import { chatEndpoints } from '@quadlet/core/chat/endpoints';
import type { Context } from '../../context';
import { createRoute, type Route } from '../../http/route';
import { withStudentLock } from '../accounts/student-lock';
import { getConversation, listConversations } from './conversations';
import {
  listEnquiredListings,
  listWaitingEnquiries,
  requirePostedListing,
  sendClosingMessages,
} from './enquiries';
import { getUnreadCount, updateConversationSettings } from './members';
import { getThreadPage } from './messages';
import { openConversation } from './open-conversation';
import type { ChatWriter } from './write/chat-writer';

export function createChatRoutes(context: Context, writer: ChatWriter): Route[] {
  const { db, clock } = context;
  return [
    createRoute(chatEndpoints.openConversation, async ({ viewer, body }) => {
      const conversationId = await withStudentLock(context, viewer, (transaction, student) =>
        openConversation(transaction, student, body.listingId, clock.now()),
      );
      return getConversation(context, viewer, conversationId);
    }),

    createRoute(chatEndpoints.listConversations, ({ viewer, query }) =>
      listConversations(context, viewer, query),
    ),

    createRoute(chatEndpoints.getUnreadCount, async ({ viewer }) => ({
      unreadCount: await getUnreadCount(db, viewer.userId),
    })),

    createRoute(chatEndpoints.listEnquiredListings, async ({ viewer }) => ({
      items: await listEnquiredListings(db, viewer.userId),
    })),

    createRoute(chatEndpoints.getConversation, ({ viewer, params }) =>
      getConversation(context, viewer, params.id),
    ),

    createRoute(chatEndpoints.updateConversation, async ({ viewer, params, body }) => {
      await updateConversationSettings(db, viewer.userId, params.id, body);
      return getConversation(context, viewer, params.id);
    }),

    createRoute(chatEndpoints.listMessages, ({ viewer, params, query }) =>
      getThreadPage(db, viewer.userId, params.id, query.before),
    ),

    createRoute(chatEndpoints.listWaitingEnquiries, async ({ viewer, params }) => {
      const listing = await requirePostedListing(db, viewer.userId, params.id);
      return { listingType: listing.type, items: await listWaitingEnquiries(db, params.id) };
    }),

    createRoute(chatEndpoints.sendClosingMessage, async ({ viewer, params, body }) => {
      await requirePostedListing(db, viewer.userId, params.id);
      const conversationIds = (await listWaitingEnquiries(db, params.id))
        .map((enquiry) => enquiry.conversationId)
        .filter((conversationId) => body.conversationIds.includes(conversationId));
      await sendClosingMessages(writer, viewer, conversationIds, body.text);
    }),
  ];
}
