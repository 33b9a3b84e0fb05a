// Runs as a child process, because the server cannot load under React Native's jest preset.
import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import type { Session } from '@quadlet/core/accounts/profile';
import { savedEndpoints } from '@quadlet/core/saved/endpoints';
import createTemplateDatabase from '@quadlet/dev/testing/create-template-database';
import dropTemplateDatabase from '@quadlet/dev/testing/drop-template-database';
import {
  createStudent,
  TEST_PASSWORD,
  type TestSession,
} from '@quadlet/dev/testing/fixtures/accounts';
import {
  createConversation,
  openConversation,
  sendMessage,
} from '@quadlet/dev/testing/fixtures/chat';
import { createRoommateProfile } from '@quadlet/dev/testing/fixtures/roommates';
import { startTestServer, type TestServer } from '@quadlet/dev/testing/test-server';
import { once } from 'node:events';

async function getSession({ api, token }: TestSession): Promise<Session> {
  return { token, profile: await api.request(accountEndpoints.getProfile) };
}

async function seedServer(server: TestServer) {
  const { poster, seeker, listing, conversationId } = await createConversation(server);
  await sendMessage(server, seeker, conversationId, 'Is it free?');
  await seeker.api.request(savedEndpoints.addFavorite, { body: { listingId: listing.id } });
  await createRoommateProfile(poster);

  const otherSeeker = await createStudent(server, { campus: poster.campus });
  const otherConversation = await openConversation(otherSeeker, listing.id);
  await sendMessage(server, otherSeeker, otherConversation.id, 'Are pets allowed?');

  // A test marks this listing as rented, so it has a campus of its own.
  const closing = await createConversation(server);
  await sendMessage(server, closing.seeker, closing.conversationId, 'Is it free?');

  return {
    serverUrl: server.url,
    password: TEST_PASSWORD,
    closingListingId: closing.listing.id,
    listingId: listing.id,
    conversationId,
    otherConversationId: otherConversation.id,
    sessions: {
      poster: await getSession(poster),
      closingPoster: await getSession(closing.poster),
      seeker: await getSession(seeker),
      unverified: await getSession(await createStudent(server, { stage: 'unverified' })),
      verified: await getSession(await createStudent(server, { stage: 'verified' })),
    },
  };
}
export type Seed = Awaited<ReturnType<typeof seedServer>>;

const parentDisconnected = once(process, 'disconnect');
await createTemplateDatabase();
const server = await startTestServer();
try {
  process.send?.(await seedServer(server));
  await parentDisconnected;
} finally {
  await server.stop();
  await dropTemplateDatabase();
}
