import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { DAY_MS } from '@quadlet/core/dates';
import { signUpAndVerify } from '@quadlet/dev/sign-up';
import {
  createStudent,
  TEST_PASSWORD,
  type TestStudent,
} from '@quadlet/dev/testing/fixtures/accounts';
import { connectChat } from '@quadlet/dev/testing/fixtures/chat-socket';
import {
  createPosterAndSeeker,
  getListing,
  updateListing,
} from '@quadlet/dev/testing/fixtures/listings';
import {
  createReportedListing,
  getCasePath,
  sendReport,
  signInOperator,
} from '@quadlet/dev/testing/fixtures/safety';
import { signIn } from '@quadlet/dev/testing/fixtures/sign-ups';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { CLOSED_CASE_RETENTION_DAYS } from './sweep-job';

const server = setUpTestServer();
const notFound = { problem: { status: 404 } };
const banned = { problem: { code: 'account_banned' } };

async function runAction(casePath: string, action: string) {
  const operator = await signInOperator(server);
  const response = await operator.submitForm(`${casePath}/${action}`, { reason: 'Fake listing' });
  expect(response.status).toBe(303);
}

async function submitDeletionForm({ email }: TestStudent) {
  const body = new URLSearchParams({ email, password: TEST_PASSWORD });
  const response = await fetch(`${server.url}/delete-account`, { method: 'POST', body });
  expect(response.status).toBe(200);
  await server.waitForJobs();
}

function signUpAgain(email: string) {
  return signUpAndVerify(server.url, server.mailbox, {
    email,
    password: TEST_PASSWORD,
    displayName: 'New name',
  });
}

function listEmailHashes({ id }: TestStudent) {
  return server.db
    .selectFrom('carried_sanctions')
    .selectAll()
    .where('deletedUserId', '=', id)
    .execute();
}

describe('a hidden listing', () => {
  it('disappears for other students', async () => {
    const { seeker, listing, casePath } = await createReportedListing(server);
    expect(await getListing(seeker, listing.id)).toMatchObject({ status: 'active' });

    await runAction(casePath, 'hide_listing');

    await expect(getListing(seeker, listing.id)).rejects.toMatchObject(notFound);
  });

  it('shows its owner the reason', async () => {
    const { poster, listing, casePath } = await createReportedListing(server);

    await runAction(casePath, 'hide_listing');

    expect(await getListing(poster, listing.id)).toMatchObject({ hiddenReason: 'Fake listing' });
  });

  it('cannot be resumed by its owner', async () => {
    const { poster, listing, casePath } = await createReportedListing(server);
    await updateListing(poster, listing.id, { status: 'paused' });

    await runAction(casePath, 'hide_listing');

    await expect(updateListing(poster, listing.id, { status: 'active' })).rejects.toMatchObject({
      problem: { code: 'listing_hidden' },
    });
  });

  it('returns when an operator unhides it', async () => {
    const { seeker, listing, casePath } = await createReportedListing(server);
    await runAction(casePath, 'hide_listing');

    await runAction(casePath, 'unhide_listing');

    expect(await getListing(seeker, listing.id)).toMatchObject({ status: 'active' });
  });
});

describe('a ban', () => {
  it('ends the sessions and refuses a new one', async () => {
    const { poster, casePath } = await createReportedListing(server);

    await runAction(casePath, 'ban_user');

    await expect(poster.api.request(accountEndpoints.getProfile)).rejects.toMatchObject({
      problem: { status: 401 },
    });
    await expect(signIn(server, poster.email)).rejects.toMatchObject(banned);
  });

  it('closes the open sockets', async () => {
    const { poster, casePath } = await createReportedListing(server);
    const chat = await connectChat(server, poster);

    await runAction(casePath, 'ban_user');

    expect(await chat.closeCode).toBe(4401);
  });

  it('hides the listings', async () => {
    const { seeker, listing, casePath } = await createReportedListing(server);

    await runAction(casePath, 'ban_user');

    await expect(getListing(seeker, listing.id)).rejects.toMatchObject(notFound);
  });

  it('is mailed to the student with its reason', async () => {
    const { poster, casePath } = await createReportedListing(server);

    await runAction(casePath, 'ban_user');

    expect(await server.getMails(poster.email)).toMatchObject([
      { text: expect.stringContaining('Reason: Fake listing') },
    ]);
  });

  it('is followed by a mail when it is lifted', async () => {
    const { poster, casePath } = await createReportedListing(server);
    await runAction(casePath, 'ban_user');

    await runAction(casePath, 'unban_user');

    const subjects = (await server.getMails(poster.email)).map(({ subject }) => subject);
    expect(subjects).toContain('Your Quadlet ban was lifted');
  });

  it('is reversed by an unban', async () => {
    const { poster, seeker, listing, casePath } = await createReportedListing(server);
    await runAction(casePath, 'ban_user');

    await runAction(casePath, 'unban_user');

    expect(await signIn(server, poster.email)).toMatchObject({ profile: { uid: poster.id } });
    expect(await getListing(seeker, listing.id)).toMatchObject({ status: 'active' });
  });
});

describe('after account deletion', () => {
  it('a ban applies to the same address with a +tag', async () => {
    const { poster, casePath } = await createReportedListing(server);
    await runAction(casePath, 'ban_user');

    await submitDeletionForm(poster);

    await expect(signUpAgain(poster.email.replace('@', '+2@'))).rejects.toMatchObject(banned);
  });

  it('a ban survives a second deletion', async () => {
    const { poster, casePath } = await createReportedListing(server);
    await runAction(casePath, 'ban_user');
    await submitDeletionForm(poster);
    await expect(signUpAgain(poster.email)).rejects.toMatchObject(banned);

    await submitDeletionForm(poster);

    await expect(signUpAgain(poster.email)).rejects.toMatchObject(banned);
  });

  it('an open case can still lead to a ban', async () => {
    const { poster, casePath } = await createReportedListing(server);
    await submitDeletionForm(poster);

    await runAction(casePath, 'ban_user');
    await server.runScheduledJob('sweep_moderation');

    await expect(signUpAgain(poster.email)).rejects.toMatchObject(banned);
  });

  it('an open case moves to the new account', async () => {
    const { poster, casePath } = await createReportedListing(server);
    await submitDeletionForm(poster);
    await signUpAgain(poster.email);

    await runAction(casePath, 'ban_user');

    await expect(signIn(server, poster.email)).rejects.toMatchObject(banned);
  });

  it('a ban is refused when the first report came later', async () => {
    const { poster, seeker, listing } = await createPosterAndSeeker(server);
    await submitDeletionForm(poster);
    await sendReport(seeker, 'listing', listing.id);
    const casePath = await getCasePath(server, listing.id);
    const operator = await signInOperator(server);

    const response = await operator.submitForm(`${casePath}/ban_user`, { reason: 'Fake listing' });

    expect(response.status).toBe(409);
  });

  it('no hash is stored without a ban or an open case', async () => {
    const student = await createStudent(server);

    await submitDeletionForm(student);

    expect(await listEmailHashes(student)).toEqual([]);
  });

  it('the hash is deleted once the case is dismissed', async () => {
    const { poster, casePath } = await createReportedListing(server);
    await submitDeletionForm(poster);
    expect(await listEmailHashes(poster)).toHaveLength(1);

    await runAction(casePath, 'dismiss_case');
    await server.runScheduledJob('sweep_moderation');

    expect(await listEmailHashes(poster)).toEqual([]);
  });
});

it.each([
  ['deletes a dismissed case', 'dismiss_case', 404],
  ['keeps the case of a hidden listing', 'hide_listing', 200],
  ['keeps the case of a ban', 'ban_user', 200],
])('after the retention period, the sweep %s', async (_description, action, expectedStatus) => {
  const { casePath } = await createReportedListing(server);
  await runAction(casePath, action);

  await server.advanceTime(CLOSED_CASE_RETENTION_DAYS * DAY_MS);
  await server.runScheduledJob('sweep_moderation');

  const operator = await signInOperator(server);
  expect(await operator.getPage(casePath)).toMatchObject({ status: expectedStatus });
});
