import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { MINUTE_MS } from '@quadlet/core/dates';
import { signUpAndVerify } from '@quadlet/dev/sign-up';
import {
  createSession,
  createStudent,
  deleteAccount,
  TEST_PASSWORD,
} from '@quadlet/dev/testing/fixtures/accounts';
import { createRoommateProfile } from '@quadlet/dev/testing/fixtures/roommates';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';

const server = setUpTestServer();

it('changes the display name', async () => {
  const { api } = await createStudent(server);

  await api.request(accountEndpoints.changeName, { body: { displayName: ' Ana María ' } });

  expect(await api.request(accountEndpoints.getProfile)).toHaveProperty('displayName', 'Ana María');
});

describe('data export', () => {
  it("downloads the account and each feature's section without a session token", async () => {
    const student = await createStudent(server);
    const roommateProfile = await createRoommateProfile(student);
    const { url } = await student.api.request(accountEndpoints.createDataExportLink);

    const response = await fetch(url);

    expect(url).not.toContain(student.token);
    expect(await response.json()).toMatchObject({
      account: { email: student.email },
      roommateProfile,
    });
  });

  it('omits the password hash', async () => {
    const { api } = await createStudent(server);
    const { url } = await api.request(accountEndpoints.createDataExportLink);

    const response = await fetch(url);

    expect(await response.text()).not.toContain('$argon2');
  });

  it('expires after five minutes', async () => {
    const { api } = await createStudent(server);
    const { url } = await api.request(accountEndpoints.createDataExportLink);

    await server.advanceTime(5 * MINUTE_MS);

    expect(await fetch(url)).toHaveProperty('status', 404);
  });
});

describe('account deletion', () => {
  it('rejects a wrong password', async () => {
    const request = deleteAccount(await createStudent(server), 'wrong');

    await expect(request).rejects.toHaveProperty('problem.fields.password', 'Wrong password');
  });

  it('leaves a scrubbed row', async () => {
    const student = await createStudent(server);

    await deleteAccount(student);

    const query = server.db.selectFrom('users').selectAll().where('id', '=', student.id);
    expect(await query.executeTakeFirst()).toMatchObject({
      email: '',
      emailKey: '',
      passwordHash: '',
      displayName: 'Deleted user',
      universityId: null,
    });
  });

  it("rejects a second device's token", async () => {
    const student = await createStudent(server);
    const { api } = await createSession(server, student.id);

    await deleteAccount(student);

    await expect(api.request(accountEndpoints.getProfile)).rejects.toHaveProperty(
      'problem.status',
      401,
    );
  });

  it('frees the address for a new account', async () => {
    const student = await createStudent(server);
    await deleteAccount(student);
    await server.waitForJobs();

    const body = { email: student.email, password: TEST_PASSWORD, displayName: 'Ana' };
    const { profile } = await signUpAndVerify(server.url, server.mailbox, body);

    expect(profile.uid).not.toBe(student.id);
  });
});
