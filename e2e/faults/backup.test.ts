import { chatEndpoints } from '@quadlet/core/chat/endpoints';
import { listingEndpoints } from '@quadlet/core/listings/endpoints';
import type { Photo } from '@quadlet/core/photos/photo';
import { searchEndpoints } from '@quadlet/core/search/endpoints';
import type { TestSession } from '@quadlet/dev/testing/fixtures/accounts';
import { createConversation, sendMessage } from '@quadlet/dev/testing/fixtures/chat';
import { publishListing } from '@quadlet/dev/testing/fixtures/listings';
import { createTestPhoto } from '@quadlet/dev/testing/fixtures/photos';
import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { type Deployment, setUpDeployment } from './deployment';

const original = setUpDeployment();
const restored = setUpDeployment({ isDatabaseEmpty: true });

/** Runs the shell block that follows `heading` in the operations manual. */
async function runDocumentedCommands(heading: string, deployment: Deployment) {
  const manual = await readFile(new URL('../../docs/operations.md', import.meta.url), 'utf8');
  const script = /```sh\n(.*?)```/s.exec(manual.split(`### ${heading}\n`)[1])?.[1];
  if (!script) throw new Error(`operations.md has no sh block under "${heading}"`);
  await promisify(execFile)('sh', ['-ec', script], {
    cwd: original.directory,
    env: {
      ...process.env,
      DATABASE_URL: deployment.databaseUrl,
      MEDIA_DIR: deployment.settings.MEDIA_DIR,
    },
  });
}

async function downloadPhoto({ url }: Photo) {
  const response = await fetch(url);
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer()).toString('base64');
}

async function readMarketplace({ api }: TestSession, conversationId: string) {
  const { items } = await api.request(searchEndpoints.searchListings, { query: {} });
  const listings = await Promise.all(
    items.map(({ id }) => api.request(listingEndpoints.getListing, { params: { id } })),
  );
  const photos = await Promise.all(
    listings.flatMap((listing) => listing.photos).map(downloadPhoto),
  );
  const { messages } = await api.request(chatEndpoints.listMessages, {
    params: { id: conversationId },
    query: {},
  });
  return { listings, photos, messages };
}

it('restores every listing, photo and message from a backup of a running server', async () => {
  const node = await original.startNode();
  const { poster, seeker, conversationId } = await createConversation(original);
  await publishListing(original, poster, {}, [await createTestPhoto(), await createTestPhoto()]);
  await sendMessage(node, seeker, conversationId, 'Is it free?');
  await sendMessage(node, poster, conversationId, '是的 🎉');
  const expected = await readMarketplace(seeker, conversationId);

  await runDocumentedCommands('Back up', original);
  await node.stop();
  await runDocumentedCommands('Restore', restored);
  const { PORT, PUBLIC_URL, SESSION_SECRET } = original.settings;
  await restored.startNode({ PORT, PUBLIC_URL, SESSION_SECRET });

  expect(Object.values(expected).map(({ length }) => length)).toEqual([2, 3, 2]);
  expect(await readMarketplace(seeker, conversationId)).toEqual(expected);
});
