import { fastify } from 'fastify';
import { createS3FileStore } from './s3-file-store';

// A real S3 server cannot be made to fail. e2e/faults/file-store.test.ts covers the rest against one.
const http = fastify({ forceCloseConnections: true });
let statusCodes: number[];
let requestBodies: unknown[];

http.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) => done(null, body));
http.all('/*', (request, reply) => {
  requestBodies.push(request.body);
  return reply.code(statusCodes.shift() ?? 200).send('response body');
});

beforeAll(() => http.listen({ host: '127.0.0.1', port: 0 }));
afterAll(() => http.close());

function createFailingStore(...failureStatusCodes: number[]) {
  statusCodes = failureStatusCodes;
  requestBodies = [];
  return createS3FileStore(`http://key:secret@${new URL(http.listeningOrigin).host}/bucket`);
}

test('a write sends its content again after a 503', async () => {
  await createFailingStore(503).writeFile('photo.jpg', Buffer.from('content'));

  expect(requestBodies).toEqual(['content', 'content']);
});

test('a write fails after three attempts', async () => {
  const write = createFailingStore(503, 503, 503).writeFile('photo.jpg', Buffer.from('content'));

  await expect(write).rejects.toThrow('S3 PUT of key photo.jpg failed with status 503');
});

test('a write to a missing bucket fails', async () => {
  const write = createFailingStore(404).writeFile('photo.jpg', Buffer.from('content'));

  await expect(write).rejects.toThrow('status 404');
});

test.each([301, 403])('a read that gets status %i fails', async (statusCode) => {
  const read = createFailingStore(statusCode).readFile('photo.jpg');

  await expect(read).rejects.toThrow(`status ${statusCode}`);
});
