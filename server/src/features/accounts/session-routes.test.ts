import { signUpAndVerify } from '@quadlet/dev/sign-up';
import { runDuringTransaction } from '@quadlet/dev/testing/concurrent-transaction';
import { createStudent, TEST_PASSWORD } from '@quadlet/dev/testing/fixtures/accounts';
import { generateEmail, signIn, signUp } from '@quadlet/dev/testing/fixtures/sign-ups';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { hashPassword } from './password';

const server = setUpTestServer();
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

  it('rejects a password that is replaced while it is being checked', async () => {
    const { id, email } = await createStudent(server);
    const passwordHash = await hashPassword('blue-kettle-morning');

    const request = runDuringTransaction(
      server.db,
      (transaction) =>
        transaction.updateTable('users').set({ passwordHash }).where('id', '=', id).execute(),
      () => signIn(server, email),
    );

    await expect(request).rejects.toMatchObject(wrongCredentials);
  });

  it('rejects a banned student', async () => {
    const { id, email } = await createStudent(server);
    const bannedAt = server.clock.now();
    await server.db.updateTable('users').set({ bannedAt }).where('id', '=', id).execute();

    await expect(signIn(server, email)).rejects.toHaveProperty('problem.code', 'account_banned');
  });
});
