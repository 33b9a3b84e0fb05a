import { chatEndpoints } from '@quadlet/core/chat/endpoints';
import { listingEndpoints } from '@quadlet/core/listings/endpoints';
import {
  createStudent,
  deleteAccount,
  type TestStudent,
} from '@quadlet/dev/testing/fixtures/accounts';
import { createConversation, createEnquiry, sendMessage } from '@quadlet/dev/testing/fixtures/chat';
import { updateListing } from '@quadlet/dev/testing/fixtures/listings';
import { blockUser } from '@quadlet/dev/testing/fixtures/safety';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { chatUserData } from './user-data';

const server = setUpTestServer();
const recipientUnavailable = { problem: { code: 'recipient_unavailable' } };

async function startConversation() {
  const conversation = await createConversation(server);
  await sendMessage(server, conversation.seeker, conversation.conversationId, 'Hello');
  return conversation;
}

function getConversation({ api }: TestStudent, id: string) {
  return api.request(chatEndpoints.getConversation, { params: { id } });
}

async function getTexts({ api }: TestStudent, id: string) {
  const { messages } = await api.request(chatEndpoints.listMessages, { params: { id }, query: {} });
  return messages.map((message) => message.text);
}

describe('when the listing changes', () => {
  it.each(['paused', 'rented'] as const)('stays writable once it is %s', async (status) => {
    const { seeker, poster, listing, conversationId } = await startConversation();

    await updateListing(poster, listing.id, { status });
    await sendMessage(server, seeker, conversationId, 'Still there?');

    expect(await getConversation(seeker, conversationId)).toMatchObject({
      listing: { availability: status },
      lastMessage: { text: 'Still there?' },
    });
  });

  it('shows no edit made while it is paused', async () => {
    const { seeker, poster, listing, conversationId } = await startConversation();

    await updateListing(poster, listing.id, { status: 'paused' });
    await updateListing(poster, listing.id, { title: 'A private new title' });

    expect((await getConversation(seeker, conversationId)).listing).toMatchObject({
      title: listing.title,
      photoUrl: null,
    });
  });

  it('stays readable once it is removed', async () => {
    const { seeker, poster, listing, conversationId } = await startConversation();

    await poster.api.request(listingEndpoints.deleteListing, { params: { id: listing.id } });

    expect((await getConversation(seeker, conversationId)).listing.availability).toBe('removed');
    expect(await getTexts(seeker, conversationId)).toEqual(['Hello']);
  });
});

describe('when a member changes', () => {
  it('refuses messages in both directions after a block', async () => {
    const { seeker, poster, conversationId } = await startConversation();

    await blockUser(poster, seeker);

    await expect(sendMessage(server, seeker, conversationId, 'Hi')).rejects.toMatchObject(
      recipientUnavailable,
    );
    await expect(sendMessage(server, poster, conversationId, 'Hi')).rejects.toMatchObject(
      recipientUnavailable,
    );
  });

  it('names a block only to the blocker', async () => {
    const { seeker, poster, conversationId } = await startConversation();

    await blockUser(poster, seeker);

    expect((await getConversation(poster, conversationId)).restriction).toBe('blocked');
    expect((await getConversation(seeker, conversationId)).restriction).toBe('unavailable');
  });

  it('shows a blocked seeker no later edit of the listing', async () => {
    const { seeker, poster, listing, conversationId } = await startConversation();

    await blockUser(poster, seeker);
    await updateListing(poster, listing.id, { title: 'A new title', priceMonthly: 700 });

    expect((await getConversation(seeker, conversationId)).listing).toMatchObject({
      title: 'Unavailable listing',
      priceMonthly: null,
    });
  });

  it('refuses messages to a banned student', async () => {
    const { seeker, poster, conversationId } = await startConversation();

    await server.db
      .updateTable('users')
      .set({ bannedAt: server.clock.now() })
      .where('id', '=', seeker.id)
      .execute();

    await expect(sendMessage(server, poster, conversationId, 'Hi')).rejects.toMatchObject(
      recipientUnavailable,
    );
  });

  it('keeps the messages of a deleted account, as "Deleted user"', async () => {
    const { seeker, poster, conversationId } = await startConversation();

    await deleteAccount(seeker);

    expect(await getTexts(poster, conversationId)).toEqual(['Hello']);
    expect(await getConversation(poster, conversationId)).toMatchObject({
      otherUser: { displayName: 'Deleted user' },
      restriction: 'deleted',
    });
  });
});

describe('the closing message', () => {
  function sendClosingMessage({ api }: TestStudent, id: string, conversationIds: string[]) {
    return api.request(chatEndpoints.sendClosingMessage, {
      params: { id },
      body: { text: 'Taken', conversationIds },
    });
  }

  async function listWaitingNames({ api }: TestStudent, id: string) {
    const { items } = await api.request(chatEndpoints.listWaitingEnquiries, { params: { id } });
    return items.map((enquiry) => enquiry.displayName);
  }

  it('is offered for neither an empty nor a blocked conversation', async () => {
    const { poster, listing } = await createConversation(server);
    await createEnquiry(server, poster, listing.id, 'Waiting');
    await blockUser(poster, (await createEnquiry(server, poster, listing.id, 'Blocked')).seeker);

    expect(await listWaitingNames(poster, listing.id)).toEqual(['Waiting']);
  });

  it('leaves those who were not chosen waiting', async () => {
    const { poster, listing, conversationId } = await startConversation();
    await createEnquiry(server, poster, listing.id, 'Tenant');

    await sendClosingMessage(poster, listing.id, [conversationId]);

    expect(await listWaitingNames(poster, listing.id)).toEqual(['Tenant']);
  });

  it('is stored once for concurrent requests', async () => {
    const { seeker, poster, listing, conversationId } = await startConversation();

    await Promise.all(
      [1, 2, 3].map(() => sendClosingMessage(poster, listing.id, [conversationId])),
    );

    expect(await getTexts(seeker, conversationId)).toEqual(['Hello', 'Taken']);
  });

  it('shows its recipients to the owner only', async () => {
    const { poster, listing } = await startConversation();
    const classmate = await createStudent(server, { campus: poster.campus });

    await expect(listWaitingNames(classmate, listing.id)).rejects.toMatchObject({
      problem: { code: 'not_found' },
    });
  });
});

it("exports my messages and not the other member's", async () => {
  const { poster, conversationId } = await startConversation();
  await sendMessage(server, poster, conversationId, 'Reply');

  expect(await chatUserData.exportUserData(server.db, poster.id)).toMatchObject({
    conversations: [{ id: conversationId, sentMessages: [{ text: 'Reply' }] }],
  });
});
