import type { PickPhotosOptions } from '@quadlet/app/ports';
import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { listingEndpoints } from '@quadlet/core/listings/endpoints';
import { photoEndpoints } from '@quadlet/core/photos/endpoints';
import { searchEndpoints } from '@quadlet/core/search/endpoints';
import {
  createStudent,
  TEST_PASSWORD,
  type TestStudent,
} from '@quadlet/dev/testing/fixtures/accounts';
import { createConversation, sendMessage } from '@quadlet/dev/testing/fixtures/chat';
import { insertListing } from '@quadlet/dev/testing/fixtures/listings';
import { createTestPhoto } from '@quadlet/dev/testing/fixtures/photos';
import { createMemoryStorage } from '@quadlet/dev/testing/memory-storage';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import waitFor from 'p-wait-for';
import type { BundledApp } from './runtime/entry';
import { createLibraryModules, type DeviceState } from './runtime/library-modules';
import { runBundle } from './runtime/run-bundle';
import { setUpOutputDirectory } from './support/build-tools';
import { getBundlePath } from './support/bundles';

const server = setUpTestServer();
const outputDirectory = setUpOutputDirectory();
const device: DeviceState = {
  documentDirectory: outputDirectory,
  cameraPermission: 'granted',
  pickerResponse: {},
};
let app: BundledApp;

beforeAll(async () => {
  const { bundledApp } = await runBundle(getBundlePath('runtime'), createLibraryModules(device));
  app = bundledApp;
});

const createClient = (token?: string) =>
  app.createApiClient({ serverUrl: server.url, token, timeoutMs: 50_000 });

describe("the API client on React Native's fetch", () => {
  test('signs in', async () => {
    const { id, email } = await createStudent(server);
    const session = await createClient().request(accountEndpoints.signIn, {
      body: { email, password: TEST_PASSWORD },
    });

    expect(session.profile.uid).toBe(id);
  });

  test('sends the filters in the query string', async () => {
    const student = await createStudent(server);
    const expectedListing = await insertListing(server, student, { priceMonthly: 900 });
    await insertListing(server, student, { priceMonthly: 1500 });
    await insertListing(server, student, { priceMonthly: 900, type: 'rental' });

    const { items } = await createClient(student.token).request(searchEndpoints.searchListings, {
      query: { maxPrice: 1000, types: ['sublet', 'roommate'] },
    });

    expect(items.map(({ id }) => id)).toEqual([expectedListing.id]);
  });

  test('accepts a response without a body', async () => {
    const { token } = await createStudent(server);

    await expect(createClient(token).request(accountEndpoints.signOut)).resolves.toBeUndefined();
  });

  test('reads a problem document', async () => {
    await expect(createClient().request(accountEndpoints.getProfile)).rejects.toMatchObject({
      problem: { code: 'unauthenticated' },
    });
  });

  test('aborts a request at its timeout', async () => {
    const unresponsiveServer = createServer().listen(0, '127.0.0.1').unref();
    await once(unresponsiveServer, 'listening');
    const requestClosed = once(unresponsiveServer, 'request').then(([, response]) =>
      once(response, 'close'),
    );
    const { port } = unresponsiveServer.address() as AddressInfo;
    const api = app.createApiClient({ serverUrl: `http://127.0.0.1:${port}`, timeoutMs: 2000 });

    await expect(api.request(accountEndpoints.getProfile)).rejects.toMatchObject({
      problem: { code: 'unavailable' },
    });
    await requestClosed;
    unresponsiveServer.close().closeAllConnections();
  });
});

describe('the photo picker', () => {
  const options: PickPhotosOptions = {
    source: 'library',
    maxCount: 8,
    maxSidePixels: 1600,
    jpegQuality: 0.8,
  };

  async function pickPhoto(content: Buffer | string): Promise<string> {
    const temporaryPath = path.join(outputDirectory, 'temporary.jpg');
    await writeFile(temporaryPath, content);
    device.pickerResponse = { assets: [{ uri: pathToFileURL(temporaryPath).href }] };
    const result = await app.photoPicker.pickPhotos(options);
    if (result.status !== 'picked' || !result.uris[0])
      throw new Error(`pickPhotos returned ${JSON.stringify(result)}`);
    return result.uris[0];
  }

  async function createUploadUrl(owner: TestStudent) {
    const params = { id: (await insertListing(server, owner)).id, photoId: app.createId() };
    const { uploadUrl } = await createClient(owner.token).request(photoEndpoints.createUploadUrl, {
      params,
    });
    return { listingId: params.id, photoId: params.photoId, uploadUrl };
  }

  test("uploads a picked photo through React Native's XMLHttpRequest", async () => {
    const owner = await createStudent(server);
    const { listingId, photoId, uploadUrl } = await createUploadUrl(owner);
    const uri = await pickPhoto(await createTestPhoto());

    await app.putFile(uploadUrl, await app.photoPicker.getUploadBody(uri), () => {});

    const listing = await owner.api.request(listingEndpoints.updateListing, {
      params: { id: listingId },
      body: { photoIds: [photoId] },
    });
    expect(listing.photos).toMatchObject([{ id: photoId }]);
  });

  test("reports the server's reason for refusing an upload", async () => {
    const { uploadUrl } = await createUploadUrl(await createStudent(server));
    const body = await app.photoPicker.getUploadBody(await pickPhoto('not an image'));

    await expect(app.putFile(uploadUrl, body, () => {})).rejects.toMatchObject({
      problem: { code: 'photo_unsupported' },
    });
  });

  test('deletes the file of a photo', async () => {
    const uri = await pickPhoto('content');
    const { uri: fileUri } = (await app.photoPicker.getUploadBody(uri)) as { uri: string };

    await app.photoPicker.deletePhoto(uri);

    expect(existsSync(fileURLToPath(fileUri))).toBe(false);
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'failed'],
    [{ errorCode: 'others' }, 'failed'],
  ])('maps the response %j to the status %s', async (response, expectedStatus) => {
    device.pickerResponse = response;

    expect(await app.photoPicker.pickPhotos(options)).toMatchObject({ status: expectedStatus });
  });

  test('reports a blocked camera permission as denied', async () => {
    device.cameraPermission = 'blocked';

    expect(await app.photoPicker.pickPhotos({ ...options, source: 'camera' })).toEqual({
      status: 'denied',
    });
  });
});

test("the chat client sends and receives on React Native's WebSocket", async () => {
  const { poster, seeker, conversationId } = await createConversation(server);
  const chat = app.createChatClient({
    WebSocket: app.WebSocket,
    serverUrl: server.url,
    token: seeker.token,
    userId: seeker.id,
    api: createClient(seeker.token),
    storage: createMemoryStorage(),
    createId: app.createId,
  });
  const getMessages = () => chat.store.getState().threads[conversationId]?.messages ?? [];
  chat.connect();
  chat.watchThread(conversationId);

  chat.sendMessage(conversationId, { kind: 'text', text: 'Is it free?' });
  await waitFor(() => getMessages().length === 1, { timeout: 30_000 });
  await sendMessage(server, poster, conversationId, 'Yes, from June');
  await waitFor(() => getMessages().length === 2, { timeout: 30_000 });
  chat.disconnect();

  expect(getMessages().map(({ text }) => text)).toEqual(['Is it free?', 'Yes, from June']);
});
