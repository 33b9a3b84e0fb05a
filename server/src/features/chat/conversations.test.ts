import {
  MAX_NEW_CONVERSATIONS_PER_DAY,
  type ConversationSettings,
} from '@quadlet/core/chat/conversation';
import { chatEndpoints } from '@quadlet/core/chat/endpoints';
import type { EndpointInput } from '@quadlet/core/contract/endpoint';
import { HOUR_MS } from '@quadlet/core/dates';
import { createStudent, type TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import {
  createConversation,
  openConversation,
  sendMessage,
} from '@quadlet/dev/testing/fixtures/chat';
import { insertListing, updateListing } from '@quadlet/dev/testing/fixtures/listings';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';

const server = setUpTestServer();
const notFound = { problem: { code: 'not_found' } };

type ChatsQuery = EndpointInput<typeof chatEndpoints.listConversations>['query'];

async function listIds({ api }: TestStudent, query: ChatsQuery = {}) {
  const { items } = await api.request(chatEndpoints.listConversations, { query });
  return items.map((conversation) => conversation.id);
}

function updateSettings({ api }: TestStudent, id: string, body: ConversationSettings) {
  return api.request(chatEndpoints.updateConversation, { params: { id }, body });
}

async function openNewConversations(seeker: TestStudent, poster: TestStudent, count: number) {
  const listings = await Promise.all(
    Array.from({ length: count }, () => insertListing(server, poster)),
  );
  return Promise.allSettled(listings.map((listing) => openConversation(seeker, listing.id)));
}

describe('opening', () => {
  it('creates one conversation for concurrent requests', async () => {
    const { seeker, poster } = await createConversation(server);
    const { id } = await insertListing(server, poster);

    const [first, second] = await Promise.all([
      openConversation(seeker, id),
      openConversation(seeker, id),
    ]);

    expect(first.id).toBe(second.id);
  });

  it('refuses my own listing', async () => {
    const { poster, listing } = await createConversation(server);

    await expect(openConversation(poster, listing.id)).rejects.toMatchObject({
      problem: { code: 'own_listing' },
    });
  });

  it("does not find another campus's listing", async () => {
    const { listing } = await createConversation(server);

    await expect(openConversation(await createStudent(server), listing.id)).rejects.toMatchObject(
      notFound,
    );
  });

  it('does not find a paused listing', async () => {
    const { poster, listing } = await createConversation(server);
    const classmate = await createStudent(server, { campus: poster.campus });
    await updateListing(poster, listing.id, { status: 'paused' });

    await expect(openConversation(classmate, listing.id)).rejects.toMatchObject(notFound);
  });

  it('does not find an empty thread for the poster', async () => {
    const { poster, conversationId } = await createConversation(server);

    await expect(
      poster.api.request(chatEndpoints.listMessages, { params: { id: conversationId }, query: {} }),
    ).rejects.toMatchObject(notFound);
  });

  it('hides the conversation from the poster until the first message', async () => {
    const { seeker, poster, conversationId } = await createConversation(server);

    expect(await listIds(poster)).toEqual([]);
    await sendMessage(server, seeker, conversationId, 'Hello');
    expect(await listIds(poster)).toEqual([conversationId]);
  });
});

describe('the daily limit', () => {
  const refused = { reason: { problem: { code: 'conversation_limit' } } };

  it('holds under concurrent requests', async () => {
    const { seeker, poster } = await createConversation(server);

    const results = await openNewConversations(seeker, poster, MAX_NEW_CONVERSATIONS_PER_DAY + 1);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([refused, refused]);
  });

  it('frees each conversation 24 hours after it was opened', async () => {
    const { seeker, poster } = await createConversation(server);
    await server.advanceTime(12 * HOUR_MS);
    await openNewConversations(seeker, poster, MAX_NEW_CONVERSATIONS_PER_DAY - 1);

    await server.advanceTime(12 * HOUR_MS);

    expect(await openNewConversations(seeker, poster, 1)).toMatchObject([{ status: 'fulfilled' }]);
    expect(await openNewConversations(seeker, poster, 1)).toMatchObject([refused]);
  });
});

describe('listing', () => {
  it('shows the listing, the name, the last message and the unread count', async () => {
    const { seeker, poster, listing, conversationId } = await createConversation(server);
    await sendMessage(server, seeker, conversationId, 'Hello');
    await sendMessage(server, seeker, conversationId, 'Is it free?');

    const { items } = await poster.api.request(chatEndpoints.listConversations, { query: {} });

    expect(items).toMatchObject([
      {
        listing: { title: listing.title, photoUrl: expect.stringContaining(listing.id) },
        lastMessage: { text: 'Is it free?' },
        unreadCount: 2,
      },
    ]);
    expect(items[0]?.otherUser).toEqual({ id: seeker.id, displayName: 'Sam' });
  });

  it('puts the most recently active first', async () => {
    const { seeker, poster, conversationId } = await createConversation(server);
    await openNewConversations(seeker, poster, 2);

    await sendMessage(server, seeker, conversationId, 'Hello');

    expect((await listIds(seeker))[0]).toBe(conversationId);
  });

  it('pages through each conversation once', async () => {
    const { seeker, poster } = await createConversation(server);
    await openNewConversations(seeker, poster, 24);

    const { items, nextCursor } = await seeker.api.request(chatEndpoints.listConversations, {
      query: {},
    });
    const laterIds = await listIds(seeker, { cursor: nextCursor ?? undefined });

    expect(laterIds).toHaveLength(5);
    expect(new Set([...items.map(({ id }) => id), ...laterIds]).size).toBe(25);
  });

  it('narrows to one listing', async () => {
    const { seeker, poster, listing, conversationId } = await createConversation(server);
    await openNewConversations(seeker, poster, 1);

    expect(await listIds(seeker, { listingId: listing.id })).toEqual([conversationId]);
  });
});

describe('settings', () => {
  it('archives for one member only', async () => {
    const { seeker, poster, conversationId } = await createConversation(server);
    await sendMessage(server, seeker, conversationId, 'Hello');

    await updateSettings(poster, conversationId, { isArchived: true });

    expect(await listIds(poster, { view: 'archived' })).toEqual([conversationId]);
    expect(await listIds(seeker, { view: 'archived' })).toEqual([]);
  });

  it.each([
    ['unarchives on an incoming message', false, 1],
    ['keeps a muted conversation archived', true, 0],
  ])('%s', async (_name, isMuted, expectedCount) => {
    const { seeker, poster, conversationId } = await createConversation(server);
    await sendMessage(server, seeker, conversationId, 'Hello');
    await updateSettings(poster, conversationId, { isArchived: true, isMuted });

    await sendMessage(server, seeker, conversationId, 'Hello again');

    expect(await listIds(poster)).toHaveLength(expectedCount);
  });

  it('leaves a muted conversation out of the total unread count', async () => {
    const { seeker, poster, conversationId } = await createConversation(server);
    await sendMessage(server, seeker, conversationId, 'Hello');

    await updateSettings(poster, conversationId, { isMuted: true });

    expect(await poster.api.request(chatEndpoints.getUnreadCount)).toEqual({ unreadCount: 0 });
  });

  it('cannot be changed by a non-member', async () => {
    const { poster, conversationId } = await createConversation(server);
    const classmate = await createStudent(server, { campus: poster.campus });

    await expect(
      updateSettings(classmate, conversationId, { isMuted: true }),
    ).rejects.toMatchObject(notFound);
  });
});
