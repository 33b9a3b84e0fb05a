import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { signUpAndVerify } from '@quadlet/dev/sign-up';
import { createStudent, TEST_PASSWORD } from '@quadlet/dev/testing/fixtures/accounts';
import { readVerificationToken, signUp } from '@quadlet/dev/testing/fixtures/sign-ups';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { findAccount } from './accounts';

const server = setUpTestServer();

const submitForm = (url: string, fields: Record<string, string> = {}) =>
  fetch(url, { method: 'POST', body: new URLSearchParams(fields) });

describe('verification page', () => {
  async function signUpWithLink() {
    const { api, email } = await signUp(server);
    const token = await readVerificationToken(server, email);
    const isVerified = async () => (await api.request(accountEndpoints.getProfile)).emailVerified;
    return { token, url: `${server.url}/open/verify/${token}`, isVerified };
  }

  it('links to the app', async () => {
    const { url, token } = await signUpWithLink();

    const response = await fetch(url);

    expect(await response.text()).toContain(`href="quadlet://open/verify/${token}"`);
  });

  it('changes nothing when a mail filter opens it and submits the empty form', async () => {
    const { url, isVerified } = await signUpWithLink();

    await fetch(url);
    await submitForm(url, { password: '' });

    expect(await isVerified()).toBe(false);
  });

  it("verifies with the sign-up's password after any number of empty submissions", async () => {
    const { url, isVerified } = await signUpWithLink();
    await Promise.all(Array.from({ length: 20 }, () => submitForm(url)));

    await submitForm(url, { password: TEST_PASSWORD });

    expect(await isVerified()).toBe(true);
  });

  it('rejects a wrong password', async () => {
    const { url, isVerified } = await signUpWithLink();

    const response = await submitForm(url, { password: 'wrong' });

    expect(await response.text()).toContain('Wrong password');
    expect(await isVerified()).toBe(false);
  });

  it('responds to a used link with a 404', async () => {
    const { url } = await signUpWithLink();
    await submitForm(url, { password: TEST_PASSWORD });

    expect(await fetch(url)).toHaveProperty('status', 404);
  });
});

describe('deletion page', () => {
  const submitDeletion = (email: string, password = TEST_PASSWORD) =>
    submitForm(`${server.url}/delete-account`, { email, password });

  it('deletes the account', async () => {
    const { id, email } = await createStudent(server);

    await submitDeletion(email);

    expect(await findAccount(server.db, id)).toBeUndefined();
  });

  it('keeps the account when the password is wrong', async () => {
    const { id, email } = await createStudent(server);

    await submitDeletion(email, 'wrong');

    expect(await findAccount(server.db, id)).toMatchObject({ email });
  });

  it('shows the typed address again, escaped', async () => {
    const response = await submitDeletion('"><script>');

    expect(await response.text()).toContain('value="&quot;&gt;&lt;script&gt;"');
  });

  it('does not let a banned student return with a +tag', async () => {
    const { id, email } = await createStudent(server);
    const bannedAt = server.clock.now();
    await server.db.updateTable('users').set({ bannedAt }).where('id', '=', id).execute();
    await submitDeletion(email);

    const body = { email: email.replace('@', '+2@'), password: TEST_PASSWORD, displayName: 'Ana' };
    const request = signUpAndVerify(server.url, server.mailbox, body);

    await expect(request).rejects.toHaveProperty('problem.code', 'account_banned');
  });
});
