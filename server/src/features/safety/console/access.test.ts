import {
  createConsoleClient,
  createOperator,
  createReportedListing,
  findCsrfToken,
  signInOperator,
} from '@quadlet/dev/testing/fixtures/safety';
import { createStudent, TEST_PASSWORD } from '@quadlet/dev/testing/fixtures/accounts';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { randomUUID } from 'node:crypto';
import { addOperator, OPERATOR_SESSION_LIFETIME_MS, removeOperator } from '../operators';
import { defineCookie } from './cookies';

const server = setUpTestServer();

async function submitSignIn(credentials: Record<string, string>, query = '') {
  const client = createConsoleClient(server);
  await client.getPage('/console/sign-in');
  return client.submitForm(`/console/sign-in${query}`, credentials);
}

describe('without a session', () => {
  it.each([
    '/console',
    '/console/closed',
    '/console/banned',
    '/console/audit',
    '/console/campuses',
    '/console/campuses/:id',
    '/console/campuses/:id/merge',
    '/console/cases/:id',
    '/console/cases/:id/photos/digest',
  ])('GET %s redirects to the sign-in page', async (path) => {
    const { headers } = await createConsoleClient(server).getPage(
      path.replace(':id', randomUUID()),
    );

    expect(headers.get('location')).toMatch(/^\/console\/sign-in/);
  });

  it('an action redirects to the sign-in page', async () => {
    const { casePath } = await createReportedListing(server);
    const client = createConsoleClient(server);
    await client.getPage('/console/sign-in');

    const { headers } = await client.submitForm(`${casePath}/dismiss_case`);

    expect(headers.get('location')).toBe('/console/sign-in');
  });
});

describe('signing in', () => {
  it('sets an HttpOnly, SameSite cookie', async () => {
    const { headers } = await submitSignIn(await createOperator(server));

    expect(headers.get('set-cookie')).toMatch(/^console-session=.+; HttpOnly; SameSite=Lax$/);
  });

  it('uses a Secure, host-only cookie behind an https PUBLIC_URL', () => {
    const config = { ...server.config, PUBLIC_URL: 'https://quadlet.example' };

    expect(defineCookie(config, 'session')).toMatchObject({
      name: '__Host-console-session',
      options: { secure: true, path: '/' },
    });
  });

  it("refuses a student's credentials", async () => {
    const { email } = await createStudent(server);

    expect(await submitSignIn({ email, password: TEST_PASSWORD })).toMatchObject({ status: 401 });
  });

  it('is throttled after ten wrong passwords', async () => {
    const credentials = await createOperator(server);
    const wrongCredentials = { ...credentials, password: 'wrong-password' };
    await Promise.all(Array.from({ length: 10 }, () => submitSignIn(wrongCredentials)));

    expect(await submitSignIn(credentials)).toMatchObject({ status: 429 });
  });

  it.each([
    ['/console/audit', '/console/audit'],
    ['//other.example/console', '/console'],
  ])('with next=%s redirects to %s', async (next, expectedLocation) => {
    const { headers } = await submitSignIn(await createOperator(server), `?next=${next}`);

    expect(headers.get('location')).toBe(expectedLocation);
  });
});

describe('a session ends', () => {
  it('on sign-out', async () => {
    const operator = await signInOperator(server);

    await operator.submitForm('/console/sign-out');

    const sessions = await server.db
      .selectFrom('operator_sessions')
      .innerJoin('operators', 'operators.id', 'operatorId')
      .select('tokenHash')
      .where('email', '=', operator.email)
      .execute();
    expect(sessions).toEqual([]);
  });

  it('when the password is reset', async () => {
    const operator = await signInOperator(server);

    await addOperator(server.db, operator.email, 'another-password');

    expect(await operator.getPage('/console')).toMatchObject({ status: 303 });
  });

  it('when the operator is removed', async () => {
    const operator = await signInOperator(server);

    await removeOperator(server.db, operator.email);

    expect(await operator.getPage('/console')).toMatchObject({ status: 303 });
  });

  it('when it expires', async () => {
    const operator = await signInOperator(server);

    await server.advanceTime(OPERATOR_SESSION_LIFETIME_MS);

    expect(await operator.getPage('/console')).toMatchObject({ status: 303 });
  });
});

describe('CSRF protection', () => {
  it('refuses an action without a token', async () => {
    const { casePath } = await createReportedListing(server);
    const operator = await signInOperator(server);

    const response = await operator.submitForm(`${casePath}/dismiss_case`, { _csrf: '' });

    expect(response.status).toBe(403);
    expect((await operator.getPage('/console')).body).toContain(casePath);
  });

  it('refuses a token from before the sign-in', async () => {
    const client = createConsoleClient(server);
    const { body } = await client.getPage('/console/sign-in');
    await client.submitForm('/console/sign-in', await createOperator(server));

    const response = await client.submitForm('/console/sign-out', {
      _csrf: String(findCsrfToken(body)),
    });

    expect(response.status).toBe(403);
  });
});

it('sends a content policy that allows no script', async () => {
  const { headers } = await (await signInOperator(server)).getPage('/console');

  expect(headers.get('content-security-policy')).toContain("default-src 'none'");
  expect(headers.get('content-security-policy')).not.toMatch(/script-src|unsafe/);
});
