import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { DAY_MS, MINUTE_MS } from '@quadlet/core/dates';
import { createStudent, type TestSession } from '@quadlet/dev/testing/fixtures/accounts';
import {
  generateEmail,
  readVerificationToken,
  signIn,
  signUp,
} from '@quadlet/dev/testing/fixtures/sign-ups';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import pLimit from 'p-limit';

const server = setUpTestServer();
const invalidLink = { problem: { code: 'invalid_verification_link' } };

const verifyEmail = ({ api }: Pick<TestSession, 'api'>, token: string) =>
  api.request(accountEndpoints.verifyEmail, { body: { token } });

async function signUpWithToken(overrides?: Parameters<typeof signUp>[1]) {
  const account = await signUp(server, overrides);
  return { ...account, token: await readVerificationToken(server, account.email) };
}

describe('sign-up', () => {
  it('mails the link as text and as HTML', async () => {
    const { email, token } = await signUpWithToken();

    const url = expect.stringContaining(`${server.url}/open/verify/${token}`);
    expect(await server.getMails(email)).toMatchObject([{ text: url, html: url }]);
  });

  it('stores no plaintext token', async () => {
    const { token } = await signUpWithToken();

    const rows = await server.db.selectFrom('account_tokens').selectAll().execute();

    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it.each(['🏠'.repeat(40), 'José', '李明', "O'Brien"])('stores the name %s', async (name) => {
    const { profile } = await signUp(server, { displayName: name });

    expect(profile.displayName).toBe(name);
  });

  it('rejects a common password', async () => {
    const request = signUp(server, { password: 'Password1' });

    await expect(request).rejects.toHaveProperty('problem.fields.password');
  });

  it('responds to a registered address as to a new one', async () => {
    const student = await createStudent(server);

    const { profile } = await signUp(server, { email: student.email, displayName: 'Sam' });

    expect(profile).toMatchObject({ emailVerified: false, displayName: 'Sam', university: null });
  });

  it('mails a notice and no link to a +tag of a registered address', async () => {
    const student = await createStudent(server);

    const { email } = await signUp(server, { email: student.email.replace('@', '+2@') });

    expect(await server.getMails(email)).toMatchObject([
      { subject: 'You already have a Quadlet account', links: [] },
    ]);
  });
});

describe('verification', () => {
  it("succeeds with the mailed token and the sign-up's session", async () => {
    const ana = await signUpWithToken();

    expect(await verifyEmail(ana, ana.token)).toMatchObject({ emailVerified: true });
  });

  it("rejects the token of a stranger's sign-up for the same address", async () => {
    const stranger = await signUpWithToken();
    const ana = await signUpWithToken({ email: stranger.email });

    await expect(verifyEmail(ana, stranger.token)).rejects.toMatchObject(invalidLink);
  });

  it("cancels a stranger's session and password for the same address", async () => {
    const stranger = await signUpWithToken({ password: 'stranger-password' });
    const ana = await signUpWithToken({ email: stranger.email });

    await verifyEmail(ana, ana.token);

    const unauthorized = { problem: { status: 401 } };
    await expect(stranger.api.request(accountEndpoints.getProfile)).rejects.toMatchObject(
      unauthorized,
    );
    await expect(signIn(server, ana.email, 'stranger-password')).rejects.toMatchObject(
      unauthorized,
    );
  });

  it('accepts exactly one of two concurrent sign-ups for an address', async () => {
    const first = await signUpWithToken();
    const second = await signUpWithToken({ email: first.email });

    const results = await Promise.allSettled([
      verifyEmail(first, first.token),
      verifyEmail(second, second.token),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('rejects a token after 24 hours', async () => {
    const ana = await signUpWithToken();

    await server.advanceTime(DAY_MS);

    await expect(verifyEmail(ana, ana.token)).rejects.toMatchObject(invalidLink);
  });
});

describe('resend', () => {
  it('is rate-limited for 60 seconds after sign-up', async () => {
    const { api } = await signUp(server);

    await expect(api.request(accountEndpoints.resendVerificationMail)).rejects.toMatchObject({
      problem: { status: 429, retryAfterSeconds: expect.any(Number) },
    });
  });

  it('sends one mail for concurrent requests after the cooldown', async () => {
    const { api, email } = await signUp(server);
    await server.advanceTime(MINUTE_MS);

    await Promise.allSettled(
      Array.from({ length: 4 }, () => api.request(accountEndpoints.resendVerificationMail)),
    );

    expect(await server.getMails(email)).toHaveLength(2);
  });
});

describe('address correction', () => {
  it('mails a link that verifies the new address', async () => {
    const ana = await signUpWithToken();
    const email = generateEmail();

    await ana.api.request(accountEndpoints.correctEmail, { body: { email } });

    const profile = await verifyEmail(ana, await readVerificationToken(server, email));
    expect(profile).toMatchObject({ email, emailVerified: true });
  });

  it("invalidates the old address's token", async () => {
    const ana = await signUpWithToken();

    await ana.api.request(accountEndpoints.correctEmail, { body: { email: generateEmail() } });

    await expect(verifyEmail(ana, ana.token)).rejects.toMatchObject(invalidLink);
  });

  it('is rejected for a verified account', async () => {
    const { api } = await createStudent(server);

    const request = api.request(accountEndpoints.correctEmail, {
      body: { email: generateEmail() },
    });

    await expect(request).rejects.toMatchObject({ problem: { code: 'already_verified' } });
  });
});

describe('sweep', () => {
  it('deletes a sign-up that is unverified after seven days', async () => {
    const { email } = await signUp(server);
    await server.advanceTime(7 * DAY_MS);

    await server.runScheduledJob('sweep_accounts');

    await expect(signIn(server, email)).rejects.toMatchObject({ problem: { status: 401 } });
  });

  it('keeps an old sign-up whose link is still valid', async () => {
    const ana = await signUp(server);
    await server.advanceTime(7 * DAY_MS);
    await ana.api.request(accountEndpoints.resendVerificationMail);
    const token = await readVerificationToken(server, ana.email);

    await server.runScheduledJob('sweep_accounts');

    expect(await verifyEmail(ana, token)).toMatchObject({ emailVerified: true });
  });

  it('keeps a verified account', async () => {
    const { email, id } = await createStudent(server);
    await server.advanceTime(7 * DAY_MS);

    await server.runScheduledJob('sweep_accounts');

    expect(await signIn(server, email)).toMatchObject({ profile: { uid: id } });
  });

  it.each(['sessions', 'account_tokens'] as const)('deletes expired %s', async (tableName) => {
    const { api } = await createStudent(server);
    await api.request(accountEndpoints.createDataExportLink);
    await server.advanceTime(90 * DAY_MS);

    await server.runScheduledJob('sweep_accounts');

    expect(await server.db.selectFrom(tableName).select('userId').execute()).toEqual([]);
  });
});

// Last, so that no other test waits for its 300 mails.
it('accepts 300 sign-ups from one IP address', async () => {
  const emails = Array.from({ length: 300 }, () => generateEmail());

  const accounts = await pLimit(20).map(emails, (email) => signUp(server, { email }));

  expect(accounts.map(({ email }) => email)).toEqual(emails);
});
