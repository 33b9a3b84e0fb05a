import { chatEndpoints } from '@quadlet/core/chat/endpoints';
import { createConversation, sendMessage } from '@quadlet/dev/testing/fixtures/chat';
import { createPosterAndSeeker, getListing } from '@quadlet/dev/testing/fixtures/listings';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { randomUUID } from 'node:crypto';

const server = setUpTestServer();

function addColumn(tableName: string) {
  return server.db.schema
    .alterTable(tableName)
    .addColumn(randomUUID(), 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
}

describe('a running node, after a newer node has added a column,', () => {
  it('stores a message', async () => {
    const { seeker, conversationId } = await createConversation(server);
    await sendMessage(server, seeker, conversationId, 'Before');

    await addColumn('messages');

    expect(await sendMessage(server, seeker, conversationId, 'After')).toMatchObject({
      sequence: 2,
    });
  });

  it('lists messages', async () => {
    const { seeker, conversationId } = await createConversation(server);
    await sendMessage(server, seeker, conversationId, 'Hello');
    const listMessages = () =>
      seeker.api.request(chatEndpoints.listMessages, { params: { id: conversationId }, query: {} });
    const expectedThread = await listMessages();

    await addColumn('messages');

    expect(await listMessages()).toEqual(expectedThread);
  });

  it('returns a listing with its photos', async () => {
    const { seeker, listing } = await createPosterAndSeeker(server);
    const expectedListing = await getListing(seeker, listing.id);

    await addColumn('photos');

    expect(await getListing(seeker, listing.id)).toEqual(expectedListing);
  });
});
