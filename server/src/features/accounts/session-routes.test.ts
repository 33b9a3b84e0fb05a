import { MINUTE_MS } from '@quadlet/core/dates';
import { signUpAndVerify } from '@quadlet/dev/sign-up';
import { createStudent, TEST_PASSWORD } from '@quadlet/dev/testing/fixtures/accounts';
import { generateEmail, signIn, signUp } from '@quadlet/dev/testing/fixtures/sign-ups';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { accountThrottles } from './throttles';

const server = setUpTestServer({ TRUSTED_PROXY: '127.0.0.1' });
const ATTEMPT_LIMIT = accountThrottles.passwordAttempts.limit;
const wrongCredentials = {
  problem: { status: 401, code: 'wrong_credentials', title: 'Wrong email or password' },
};

describe('sign-in', () => {
  it('ignores case, spaces and a +tag in the address', async () => {
    const body = { email: ' Ana@NYU.EDU ', password: TEST_PASSWORD, displayName: 'Ana' };
    const { profile } = await signUpAndVerify(server.url, server.mailbox, body);

    expect(await signIn(server, 'ana+2@nyu.edu')).toMatchObject({ profile });
  });

  it('resumes an unverified sign-up', async () => {
    const { email, profile } = await signUp(server);

    expect(await signIn(server, email)).toMatchObject({ profile });
  });

  it("gives a stranger's sign-up no access to the verified account", async () => {
    const { email } = await createStudent(server);
    const { profile } = await signUp(server, { email, password: 'stranger-password' });

    expect(await signIn(server, email, 'stranger-password')).toMatchObject({ profile });
  });

  it('rejects a password that differs only at byte 73', async () => {
    const prefix = 'p'.repeat(72);
    const { email } = await signUp(server, { password: `${prefix}a` });

    await expect(signIn(server, email, `${prefix}b`)).rejects.toMatchObject(wrongCredentials);
  });

  it('accepts either Unicode form of an accented letter in the password', async () => {
    const { email, profile } = await signUp(server, { password: 'caf\u00e9-kettle' });

    expect(await signIn(server, email, 'cafe\u0301-kettle')).toMatchObject({ profile });
  });

  it('rejects an unknown address as it rejects a wrong password', async () => {
    await expect(signIn(server, generateEmail())).rejects.toMatchObject(wrongCredentials);
  });

  it('rejects a banned student', async () => {
    const { id, email } = await createStudent(server);
    const bannedAt = server.clock.now();
    await server.db.updateTable('users').set({ bannedAt }).where('id', '=', id).execute();

    await expect(signIn(server, email)).rejects.toHaveProperty('problem.code', 'account_banned');
  });
});

describe('sign-in throttle', () => {
  const FIRST_IP = '192.0.2.1';
  const SECOND_IP = '192.0.2.2';

  async function getSignInStatus(ip: string, email: string, password = TEST_PASSWORD) {
    const response = await fetch(`${server.url}/sessions`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': ip },
      body: JSON.stringify({ email, password }),
    });
    return response.status;
  }

  const sendWrongPasswords = (ip: string, email: string, count: number) =>
    Promise.all(Array.from({ length: count }, () => getSignInStatus(ip, email, 'wrong')));

  it('holds under concurrent attempts', async () => {
    const { email } = await createStudent(server);

    const statuses = await sendWrongPasswords(FIRST_IP, email, ATTEMPT_LIMIT + 3);

    expect(statuses.filter((status) => status === 429)).toHaveLength(3);
  });

  it('does not lock out the owner on another network', async () => {
    const { email } = await createStudent(server);

    await sendWrongPasswords(FIRST_IP, email, ATTEMPT_LIMIT + 1);

    expect(await getSignInStatus(SECOND_IP, email)).toBe(200);
  });

  it('treats an IPv6 /64 as one network', async () => {
    const { email } = await createStudent(server);

    await sendWrongPasswords('2001:db8::1', email, ATTEMPT_LIMIT);

    expect(await getSignInStatus('2001:db8::2', email)).toBe(429);
  });

  it('expires after ten minutes', async () => {
    const { email } = await createStudent(server);
    await sendWrongPasswords(FIRST_IP, email, ATTEMPT_LIMIT);

    await server.advanceTime(10 * MINUTE_MS);

    expect(await getSignInStatus(FIRST_IP, email)).toBe(200);
  });

  it('is reset by the correct password', async () => {
    const { email } = await createStudent(server);
    await sendWrongPasswords(FIRST_IP, email, ATTEMPT_LIMIT - 1);

    await getSignInStatus(FIRST_IP, email);

    expect(await getSignInStatus(FIRST_IP, email)).toBe(200);
  });

  it('is not reset by the password of an unverified sign-up', async () => {
    const { email } = await createStudent(server);
    await signUp(server, { email, password: 'stranger-password' });
    await sendWrongPasswords(FIRST_IP, email, ATTEMPT_LIMIT - 1);

    await getSignInStatus(FIRST_IP, email, 'stranger-password');

    expect(await getSignInStatus(FIRST_IP, email, 'wrong')).toBe(429);
  });
});
