import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { DAY_MS } from '@quadlet/core/dates';
import { createStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';

const server = setUpTestServer();
const unauthenticated = { problem: { status: 401, code: 'unauthenticated' } };

it('accepts a signed token', async () => {
  const student = await createStudent(server);

  expect(await student.api.request(accountEndpoints.getProfile)).toMatchObject({ uid: student.id });
});

it('gives each of many simultaneous requests its own session', async () => {
  const students = await Promise.all(Array.from({ length: 10 }, () => createStudent(server)));

  const profiles = await Promise.all(
    students.map(({ api }) => api.request(accountEndpoints.getProfile)),
  );

  expect(profiles.map(({ uid }) => uid)).toEqual(students.map(({ id }) => id));
});

it('rejects a token with an altered signature', async () => {
  const student = await createStudent(server);
  const api = server.createClient(`${student.token.slice(0, -8)}AAAAAAAA`);

  await expect(api.request(accountEndpoints.getProfile)).rejects.toMatchObject(unauthenticated);
});

it('rejects a token after sign-out', async () => {
  const { api } = await createStudent(server);

  await api.request(accountEndpoints.signOut);

  await expect(api.request(accountEndpoints.getProfile)).rejects.toMatchObject(unauthenticated);
});

it('expires a session after 90 days without use', async () => {
  const { api } = await createStudent(server);

  await server.advanceTime(90 * DAY_MS);

  await expect(api.request(accountEndpoints.getProfile)).rejects.toMatchObject(unauthenticated);
});

it('renews a session that is used', async () => {
  const { api, id } = await createStudent(server);

  await server.advanceTime(60 * DAY_MS);
  await api.request(accountEndpoints.getProfile);
  await server.advanceTime(60 * DAY_MS);

  expect(await api.request(accountEndpoints.getProfile)).toMatchObject({ uid: id });
});
