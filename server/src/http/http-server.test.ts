import { createStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { insertListing } from '@quadlet/dev/testing/fixtures/listings';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';

const server = setUpTestServer();

/** Sends the same headers on every request, as a typical script does. */
function sendRequest(method: string, path: string, token = '') {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  return fetch(`${server.url}${path}`, { method, headers });
}

test('a request without a body may declare the JSON content type', async () => {
  const owner = await createStudent(server);
  const { id } = await insertListing(server, owner);
  expect(await sendRequest('DELETE', `/listings/${id}`, owner.token)).toHaveProperty('status', 204);
});

test('a query parameter without a value counts as missing', async () => {
  const owner = await createStudent(server);
  const { id } = await insertListing(server, owner);
  const response = await sendRequest('GET', '/listings?maxPrice=&from=&bbox=', owner.token);
  expect(await response.json()).toMatchObject({ items: [{ id }] });
});

test('a 401 names the authentication scheme', async () => {
  const response = await sendRequest('GET', '/listings');
  expect(response.headers.get('www-authenticate')).toBe('Bearer');
});

test('an unknown endpoint refers to the OpenAPI document', async () => {
  const response = await sendRequest('POST', '/listings');
  expect(await response.json()).toMatchObject({
    status: 404,
    detail: expect.stringContaining('/openapi.json'),
  });
});

test('the OpenAPI document declares the media type of errors', async () => {
  const { paths } = await (await sendRequest('GET', '/openapi.json')).json();
  expect(paths['/listings'].get.responses.default.content).toMatchObject({
    'application/problem+json': { schema: { required: ['code', 'status', 'title'] } },
  });
});
