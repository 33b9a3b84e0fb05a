import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { createS3FileStore } from './s3-file-store';

// A real S3 server cannot be made to fail. e2e/faults/file-store.test.ts covers the rest against one.

type Responder = (response: ServerResponse) => void;

let responders: Responder[];
let requests: { headers: IncomingHttpHeaders; body: string }[];

const server = createServer(async (request, response) => {
  requests.push({ headers: request.headers, body: await text(request) });
  (responders.shift() ?? createResponder(200))(response);
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

function createResponder(statusCode: number): Responder {
  return (response) =>
    response.writeHead(statusCode, { connection: 'close', 'content-length': 0 }).end();
}

/** Each of `firstResponders` answers one request. Later requests succeed. */
function createStore(...firstResponders: Responder[]) {
  responders = firstResponders;
  requests = [];
  const { port } = server.address() as AddressInfo;
  return createS3FileStore(`http://key:secret@127.0.0.1:${port}/bucket`);
}

test('a write sends its content again after a 503', async () => {
  const store = createStore(createResponder(503));

  await store.writeFile('photo.jpg', Buffer.from('content'));

  expect(requests).toMatchObject([{ body: 'content' }, { body: 'content' }]);
});

test('a write fails after three attempts', async () => {
  const store = createStore(...[503, 503, 503].map(createResponder));

  await expect(store.writeFile('photo.jpg', Buffer.from('content'))).rejects.toMatchObject({
    statusCode: 503,
  });
});

test('a write to a missing bucket fails', async () => {
  const store = createStore(createResponder(404));

  await expect(store.writeFile('photo.jpg', Buffer.from('content'))).rejects.toThrow('status 404');
});

test.each([301, 403])('a read that gets status %i fails', async (statusCode) => {
  const store = createStore(createResponder(statusCode));

  await expect(store.readFile('photo.jpg')).rejects.toThrow(`status ${statusCode}`);
});

test('an interrupted read resumes with a signed request', async () => {
  const store = createStore(
    (response) =>
      response.writeHead(200, { 'content-length': 7 }).write('con', () => response.destroy()),
    (response) => response.writeHead(206, { 'content-range': 'bytes 3-6/7' }).end('tent'),
  );

  expect(String(await store.readFile('photo.jpg'))).toBe('content');
  expect(requests[1].headers.authorization).toMatch(/^AWS4-HMAC-SHA256 /);
});
