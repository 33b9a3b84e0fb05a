import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { HOUR_MS, MINUTE_MS } from '@quadlet/core/dates';
import {
  createSession,
  createStudent,
  TEST_PASSWORD,
  type TestSession,
} from '@quadlet/dev/testing/fixtures/accounts';
import {
  generateEmail,
  readBackupCode,
  readResetCode,
  signIn,
  signUp,
} from '@quadlet/dev/testing/fixtures/sign-ups';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { accountThrottles } from './throttles';

const server = setUpTestServer();
const newPassword = 'blue-kettle-morning';
const unauthorized = { problem: { status: 401 } };

const getProfile = ({ api }: TestSession) => api.request(accountEndpoints.getProfile);

describe('password reset', () => {
  const requestCode = (email: string) =>
    server.createClient().request(accountEndpoints.requestResetCode, { body: { email } });

  const resetPassword = (email: string, code: string) =>
    server
      .createClient()
      .request(accountEndpoints.resetPassword, { body: { email, code, newPassword } });

  async function createStudentWithCode() {
    const student = await createStudent(server);
    await requestCode(student.email);
    return { ...student, code: await readResetCode(server, student.email) };
  }

  async function exhaustResetAttempts(email: string) {
    const { limit } = accountThrottles.resetAttempts;
    await Promise.allSettled(Array.from({ length: limit }, () => resetPassword(email, '00000000')));
  }

  it('replaces the password', async () => {
    const { email, code, id } = await createStudentWithCode();

    await resetPassword(email, code);

    expect(await signIn(server, email, newPassword)).toMatchObject({ profile: { uid: id } });
    await expect(signIn(server, email, TEST_PASSWORD)).rejects.toMatchObject(unauthorized);
  });

  it('ends the existing sessions', async () => {
    const student = await createStudentWithCode();

    await resetPassword(student.email, student.code);

    await expect(getProfile(student)).rejects.toMatchObject(unauthorized);
  });

  it('rejects a used code', async () => {
    const { email, code } = await createStudentWithCode();
    await resetPassword(email, code);

    await expect(resetPassword(email, code)).rejects.toHaveProperty('problem.fields.code');
  });

  it('rejects a code after an hour', async () => {
    const { email, code } = await createStudentWithCode();
    await server.advanceTime(HOUR_MS);

    await expect(resetPassword(email, code)).rejects.toHaveProperty('problem.fields.code');
  });

  it('rejects a code once a newer one was sent', async () => {
    const { email, code } = await createStudentWithCode();
    await requestCode(email);
    await server.waitForJobs();

    await expect(resetPassword(email, code)).rejects.toHaveProperty('problem.fields.code');
  });

  it("rejects another account's code", async () => {
    const { code } = await createStudentWithCode();
    const { email } = await createStudent(server);

    await expect(resetPassword(email, code)).rejects.toHaveProperty('problem.fields.code');
  });

  it('counts attempts across codes', async () => {
    const { email } = await createStudent(server);
    await exhaustResetAttempts(email);
    await requestCode(email);

    const request = resetPassword(email, await readResetCode(server, email));

    await expect(request).rejects.toMatchObject({ problem: { status: 429 } });
  });

  it('accepts the backup code after a stranger has exhausted the attempts', async () => {
    const { email, id } = await createStudentWithCode();
    await exhaustResetAttempts(email);

    const { profile } = await resetPassword(email, await readBackupCode(server, email));

    expect(profile.uid).toBe(id);
  });

  it('accepts the backup code after a stranger has requested a newer one', async () => {
    const { email, id } = await createStudentWithCode();
    const backupCode = await readBackupCode(server, email);
    await requestCode(email);
    await server.waitForJobs();

    expect(await resetPassword(email, backupCode)).toMatchObject({ profile: { uid: id } });
  });

  it('rejects the backup code once the short code was used', async () => {
    const { email, code } = await createStudentWithCode();
    const backupCode = await readBackupCode(server, email);
    await resetPassword(email, code);

    await expect(resetPassword(email, backupCode)).rejects.toHaveProperty('problem.fields.code');
  });

  it('keeps a code valid while a stranger has exhausted the mail limit', async () => {
    const { email, id } = await createStudent(server);
    const { limit, windowMs } = accountThrottles.mailsPerAddressAndNetwork;
    await Promise.all(Array.from({ length: limit }, () => requestCode(email)));
    await server.advanceTime(windowMs - MINUTE_MS);

    const { profile } = await resetPassword(email, await readBackupCode(server, email));

    expect(profile.uid).toBe(id);
  });

  it("mails a code after a stranger's sign-ups have reached their mail limit", async () => {
    const { email } = await createStudent(server);
    const { limit } = accountThrottles.mailsPerAddressAndNetwork;
    await Promise.all(Array.from({ length: limit }, () => signUp(server, { email })));
    await server.waitForJobs();

    await requestCode(email);

    expect(await readResetCode(server, email)).toHaveLength(8);
  });

  it('keeps one short code valid after concurrent requests', async () => {
    const { email, id } = await createStudent(server);

    await Promise.all(Array.from({ length: 8 }, () => requestCode(email)));
    await server.waitForJobs();

    const shortCodes = server.db
      .selectFrom('account_tokens')
      .select('tokenHash')
      .where((eb) => eb.and({ userId: id, purpose: 'password_reset' }));
    expect(await shortCodes.execute()).toHaveLength(1);
  });

  it('tells only the mailbox that an address has no account', async () => {
    const email = generateEmail();

    await requestCode(email);

    expect(await server.getMails(email)).toMatchObject([
      { subject: 'This address has no Quadlet account' },
    ]);
  });

  it('limits the mails to one address', async () => {
    const email = generateEmail();
    const { limit } = accountThrottles.mailsPerAddressAndNetwork;

    await Promise.allSettled(Array.from({ length: limit + 2 }, () => requestCode(email)));

    expect(await server.getMails(email)).toHaveLength(limit);
  });
});

describe('password change', () => {
  const changePassword = ({ api }: TestSession, password = TEST_PASSWORD) =>
    api.request(accountEndpoints.changePassword, { body: { password, newPassword } });

  it('replaces the password', async () => {
    const student = await createStudent(server);

    await changePassword(student);

    const { profile } = await signIn(server, student.email, newPassword);
    expect(profile.uid).toBe(student.id);
  });

  it('ends every session except the current one', async () => {
    const student = await createStudent(server);
    const otherSession = await createSession(server, student.id);

    await changePassword(student);

    expect(await getProfile(student)).toMatchObject({ uid: student.id });
    await expect(getProfile(otherSession)).rejects.toMatchObject(unauthorized);
  });

  it('notifies the owner by mail', async () => {
    const student = await createStudent(server);

    await changePassword(student);

    expect(await server.getMails(student.email)).toMatchObject([
      { subject: 'Your Quadlet password was changed' },
    ]);
  });

  it('limits the guesses of the current password', async () => {
    const student = await createStudent(server);
    const { limit } = accountThrottles.passwordAttempts;

    await Promise.allSettled(Array.from({ length: limit }, () => changePassword(student, 'wrong')));

    await expect(changePassword(student)).rejects.toHaveProperty('problem.status', 429);
  });

  it('rejects a wrong current password', async () => {
    const request = changePassword(await createStudent(server), 'wrong');

    await expect(request).rejects.toHaveProperty('problem.fields.password', 'Wrong password');
  });
});
