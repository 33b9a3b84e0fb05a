import { notificationEndpoints } from '@quadlet/core/notifications/endpoints';
import { createStudent, type TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { insertListing } from '@quadlet/dev/testing/fixtures/listings';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { randomUUID } from 'node:crypto';
import { buildUnsubscribeUrl } from './unsubscribe-page';

const server = setUpTestServer({
  IOS_APP_ID: 'TEAM123456.com.quadlet',
  ANDROID_PACKAGE: 'com.quadlet',
  ANDROID_CERT_FINGERPRINTS: 'aa:01, BB:02',
});

const fetchText = async (path: string) => (await fetch(server.url + path)).text();

describe('unsubscribe link', () => {
  const oneClickBody = new URLSearchParams({ 'List-Unsubscribe': 'One-Click' });
  let student: TestStudent;
  let url: string;

  beforeEach(async () => {
    student = await createStudent(server);
    url = buildUnsubscribeUrl(server.config, student.id);
  });

  async function isUnreadMailEnabled({ api }: TestStudent) {
    return (await api.request(notificationEndpoints.getNotificationSettings)).unreadMailEnabled;
  }

  test('a URL-encoded one-click request disables the mail', async () => {
    await fetch(url, { method: 'POST', body: oneClickBody });

    expect(await isUnreadMailEnabled(student)).toBe(false);
  });

  test('a multipart one-click request disables the mail', async () => {
    const body = new FormData();
    body.set('List-Unsubscribe', 'One-Click');
    await fetch(url, { method: 'POST', body });

    expect(await isUnreadMailEnabled(student)).toBe(false);
  });

  test.each([
    ['opening it', {}],
    ['posting no body', { method: 'POST' }],
    [
      'submitting its empty form',
      { method: 'POST', body: new URLSearchParams('List-Unsubscribe=') },
    ],
  ])('%s changes nothing', async (_name, request) => {
    await fetch(url, request);

    expect(await isUnreadMailEnabled(student)).toBe(true);
  });

  test('a malformed multipart body is a 400', async () => {
    const headers = { 'content-type': 'multipart/form-data' };

    expect((await fetch(url, { method: 'POST', headers, body: 'text' })).status).toBe(400);
  });

  test('its signature does not unsubscribe another student', async () => {
    const otherStudent = await createStudent(server);
    await fetch(url.replace(student.id, otherStudent.id), { method: 'POST', body: oneClickBody });

    expect(await isUnreadMailEnabled(otherStudent)).toBe(true);
  });
});

describe('link pages', () => {
  test.each(['listing', 'conversation', 'saved-search', 'confirm-listing'])(
    '/open/%s/:id offers to open the app',
    async (screen) => {
      const id = randomUUID();

      expect(await fetchText(`/open/${screen}/${id}`)).toContain(
        `href="quadlet://open/${screen}/${id}">Open the app`,
      );
    },
  );

  test('the page of an existing listing equals that of an unknown one', async () => {
    const { id } = await insertListing(server, await createStudent(server));
    const unknownId = randomUUID();
    const expectedPage = (await fetchText(`/open/listing/${unknownId}`)).replace(unknownId, id);

    expect(await fetchText(`/open/listing/${id}`)).toBe(expectedPage);
  });

  test('a malformed id is a 404', async () => {
    expect((await fetch(`${server.url}/open/listing/%3Cscript%3E`)).status).toBe(404);
  });
});

describe('app association', () => {
  test('the iOS file claims only the /open/ paths', async () => {
    const { applinks } = JSON.parse(await fetchText('/.well-known/apple-app-site-association'));

    expect(applinks.details).toEqual([
      { appIDs: ['TEAM123456.com.quadlet'], components: [{ '/': '/open/*' }] },
    ]);
  });

  test('the Android file lists each fingerprint', async () => {
    const [{ target }] = JSON.parse(await fetchText('/.well-known/assetlinks.json'));

    expect(target).toEqual({
      namespace: 'android_app',
      package_name: 'com.quadlet',
      sha256_cert_fingerprints: ['AA:01', 'BB:02'],
    });
  });
});
