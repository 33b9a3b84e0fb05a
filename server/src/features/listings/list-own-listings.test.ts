import { listingEndpoints } from '@quadlet/core/listings/endpoints';
import { createStudent, type TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { createConversation, sendMessage } from '@quadlet/dev/testing/fixtures/chat';
import { insertListing } from '@quadlet/dev/testing/fixtures/listings';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { randomUUID } from 'node:crypto';

const server = setUpTestServer();

function listOwnListings({ api }: TestStudent, cursor?: string) {
  return api.request(listingEndpoints.listOwnListings, { query: { cursor } });
}

test('saves are counted', async () => {
  const { poster, seeker, listing } = await createConversation(server);
  const favorite = { userId: seeker.id, listingId: listing.id, createdAt: server.clock.now() };
  await server.db.insertInto('favorites').values(favorite).execute();
  expect((await listOwnListings(poster)).items).toMatchObject([{ saveCount: 1 }]);
});

test('a conversation counts as an enquiry once it has a message', async () => {
  const { poster, seeker, conversationId } = await createConversation(server);
  expect((await listOwnListings(poster)).items).toMatchObject([{ enquiryCount: 0 }]);
  await sendMessage(server, seeker, conversationId, 'Is it free?');
  expect((await listOwnListings(poster)).items).toMatchObject([{ enquiryCount: 1 }]);
});

test('removed listings and blank drafts are left out', async () => {
  const owner = await createStudent(server);
  await insertListing(server, owner, { status: 'removed' });
  await owner.api.request(listingEndpoints.createListing, {
    params: { id: randomUUID() },
    body: {},
  });
  expect((await listOwnListings(owner)).items).toEqual([]);
});

test('listings with one timestamp each appear on exactly one page', async () => {
  const owner = await createStudent(server);
  const overrides = { status: 'paused', createdAt: server.clock.now() } as const;
  const listings = await Promise.all(
    Array.from({ length: 23 }, () => insertListing(server, owner, overrides)),
  );
  const firstPage = await listOwnListings(owner);
  const secondPage = await listOwnListings(owner, firstPage.nextCursor ?? undefined);
  const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect(listedIds.sort()).toEqual(listings.map(({ id }) => id).sort());
});
