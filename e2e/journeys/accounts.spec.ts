import type { Page, Route } from '@playwright/test';
import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { commonErrors } from '@quadlet/core/contract/errors';
import { createStudent, TEST_PASSWORD } from '@quadlet/dev/testing/fixtures/accounts';
import {
  generateEmail,
  readBackupCode,
  readResetCode,
  readVerificationToken,
  signIn,
  signUp,
} from '@quadlet/dev/testing/fixtures/sign-ups';
import { readFile } from 'node:fs/promises';
import { submitSignIn, submitSignUp } from '../support/accounts';
import {
  getButton,
  getField,
  getHeading,
  getText,
  goBack,
  openLink,
  openTab,
  readDeviceStorage,
} from '../support/device';
import { expect, test } from '../support/test';

const getCampusConfirmHeading = (page: Page) => getHeading(page, 'Confirm Your Campus');

async function pressProfileButton(page: Page, name: string) {
  await openTab(page, 'Profile');
  await getButton(page, name).click();
}

async function startListingDraft(page: Page, title: string) {
  await pressProfileButton(page, 'Post a listing');
  await getField(page, 'Title').fill(title);
  await goBack(page);
}

async function exceedRateLimit(sendRequest: () => Promise<unknown>) {
  await Promise.allSettled(Array.from({ length: 10 }, sendRequest));
  await expect(sendRequest()).rejects.toHaveProperty('problem.status', 429);
}

test('a mistyped address is corrected, and its link verifies in the app', async ({
  server,
  openDevice,
}) => {
  const email = generateEmail();
  const page = await openDevice();
  await submitSignUp(page, generateEmail('lakesdie.edu'));

  await getButton(page, 'Change email').click();
  await getField(page, 'College email').fill(email);
  await getButton(page, 'Send a new link').click();
  await expect(getText(page, email)).toBeVisible();
  await openLink(page, `${server.url}/open/verify/${await readVerificationToken(server, email)}`);

  await expect(getCampusConfirmHeading(page)).toBeVisible();
});

test('Resend is disabled for 60 seconds', async ({ openDevice }) => {
  const page = await openDevice();
  await page.clock.install();
  await submitSignUp(page, generateEmail());
  await expect(getButton(page, /^Resend in \d+ s$/)).toBeDisabled();

  await page.clock.fastForward('01:00');

  await expect(getButton(page, 'Resend')).toBeEnabled();
});

test('a link opened on another phone verifies after sign-in', async ({ server, openDevice }) => {
  const { email } = await signUp(server);
  const launchUrl = `${server.url}/open/verify/${await readVerificationToken(server, email)}`;
  const page = await openDevice(undefined, { launchUrl });
  await expect(getText(page, 'Sign in to finish verifying your email.')).toBeVisible();

  await submitSignIn(page, email);

  await expect(getCampusConfirmHeading(page)).toBeVisible();
});

test('Sign In says "Try again shortly" when the server is unreachable', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice();
  await page.route(`${server.url}/sessions`, (route) => route.abort());

  await submitSignIn(page, generateEmail());

  await expect(page.getByRole('alert')).toHaveText('Try again shortly');
});

test('a forgotten password is reset with the mailed code', async ({ server, openDevice }) => {
  const { email } = await createStudent(server);
  const page = await openDevice();
  await submitSignIn(page, email, 'forgotten-password');
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password');

  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await getField(page, 'New password').fill('blue-kettle-morning');
  await getField(page, 'Code').fill(await readResetCode(server, email));
  await getButton(page, 'Reset password').click();

  await expect(page.getByRole('tab', { name: 'Browse' })).toBeVisible();
});

test("a phone that has signed in before is unaffected by a stranger's wrong passwords", async ({
  server,
  openDevice,
}) => {
  const { email } = await createStudent(server);
  const page = await openDevice();
  await submitSignIn(page, email);
  await pressProfileButton(page, 'Sign Out');
  await exceedRateLimit(() => signIn(server, email, 'wrong'));

  await submitSignIn(page, email);

  await expect(page.getByRole('tab', { name: 'Browse' })).toBeVisible();
});

test('the backup code works after a stranger has exhausted the reset limits', async ({
  server,
  openDevice,
}) => {
  const { email } = await createStudent(server);
  const stranger = server.createClient();
  const body = { email, code: '00000000', newPassword: 'stranger-password' };
  await exceedRateLimit(() => stranger.request(accountEndpoints.requestResetCode, { body }));
  await exceedRateLimit(() => stranger.request(accountEndpoints.resetPassword, { body }));
  const page = await openDevice();
  await submitSignIn(page, email, 'forgotten-password');

  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await getField(page, 'New password').fill('blue-kettle-morning');
  await getField(page, 'Code').fill(await readBackupCode(server, email));
  await getButton(page, 'Reset password').click();

  await expect(page.getByRole('tab', { name: 'Browse' })).toBeVisible();
});

test('the password is changed from Profile', async ({ server, openDevice }) => {
  const student = await createStudent(server);
  const page = await openDevice(student);

  await pressProfileButton(page, 'Change password');
  await getField(page, 'Current password').fill(TEST_PASSWORD);
  await getField(page, 'New password').fill('blue-kettle-morning');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Password changed')).toBeVisible();
  expect(await signIn(server, student.email, 'blue-kettle-morning')).toHaveProperty('token');
});

test('an edited name shows on Profile', async ({ server, openDevice }) => {
  const page = await openDevice(await createStudent(server));

  await pressProfileButton(page, 'Edit name');
  await getField(page, 'Display name').fill('José');
  await getButton(page, 'Save').click();

  await expect(getHeading(page, 'José')).toBeVisible();
});

test('"Download my data" downloads a JSON file', async ({ server, openDevice }) => {
  const student = await createStudent(server);
  const page = await openDevice(student);
  const downloadEvent = page.context().waitForEvent('download');

  await pressProfileButton(page, 'Download my data');

  const download = await downloadEvent;
  const content = await readFile(await download.path(), 'utf8');
  expect(JSON.parse(content)).toMatchObject({ account: { email: student.email } });
});

test('Sign Out asks about a draft, then wipes the device', async ({ server, openDevice }) => {
  const student = await createStudent(server);
  const page = await openDevice(student);
  await startListingDraft(page, 'Attic room');

  await getButton(page, 'Sign Out').click();
  await getButton(page, 'Discard and sign out').click();

  await expect(getButton(page, 'Sign Up')).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(student.id);
});

test('an offline Sign Out ends the session once the phone is back online', async ({
  server,
  openDevice,
}) => {
  const student = await createStudent(server);
  const page = await openDevice(student);
  await page.context().setOffline(true);
  await pressProfileButton(page, 'Sign Out');
  await expect(getButton(page, 'Sign Up')).toBeVisible();

  await page.context().setOffline(false);

  await expect.poll(() => readDeviceStorage(page)).not.toContain(student.token);
  await expect(student.api.request(accountEndpoints.getProfile)).rejects.toThrow('Sign in');
});

test('a response in flight at Sign Out does not reach the next student', async ({
  server,
  openDevice,
}) => {
  const ana = await createStudent(server);
  const ben = await createStudent(server, { displayName: 'Ben' });
  const anaProfile = await ana.api.request(accountEndpoints.getProfile);
  const page = await openDevice(ana);
  const heldRoutes: Route[] = [];
  await page.route(`${server.url}/me`, (route) => void heldRoutes.push(route));
  await page.reload();
  await pressProfileButton(page, 'Sign Out');
  const anaRoute = heldRoutes.at(-1);
  await submitSignIn(page, ben.email);
  await page.getByRole('tab', { name: 'Browse' }).waitFor();

  await Promise.all([
    page.waitForResponse(`${server.url}/me`),
    anaRoute?.fulfill({ json: anaProfile }),
  ]);

  await openTab(page, 'Profile');
  await expect(getHeading(page, 'Ben')).toBeVisible();
});

test('a revoked session keeps its draft for the next sign-in', async ({ server, openDevice }) => {
  const student = await createStudent(server);
  const page = await openDevice(student);
  await startListingDraft(page, 'Attic room');

  await student.api.request(accountEndpoints.signOut);
  await expect(getText(page, 'You were signed out')).toBeVisible();
  await submitSignIn(page, student.email);

  await pressProfileButton(page, 'Finish your listing');
  await expect(getField(page, 'Title')).toHaveValue('Attic room');
});

test('Delete Account asks for the password and a confirmation', async ({ server, openDevice }) => {
  const student = await createStudent(server);
  const page = await openDevice(student);

  await pressProfileButton(page, 'Delete Account');
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'Your account was deleted')).toBeVisible();
  await expect(signIn(server, student.email)).rejects.toThrow('Wrong email or password');
});

test('a server error offers a retry and signs nobody out', async ({ server, openDevice }) => {
  const page = await openDevice(await createStudent(server));
  await page.route(`${server.url}/me/listings`, (route) =>
    route.fulfill({ status: 500, json: commonErrors.internal }),
  );

  await openTab(page, 'Profile');

  await expect(getButton(page, 'Retry')).toBeVisible();
});

test('a session survives a start that cannot read secure storage', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice(await createStudent(server));
  await page.addInitScript(() => {
    Storage.prototype.getItem = (key) => {
      if (key.endsWith('/session')) throw new Error('The keystore is unavailable');
      return null;
    };
  });
  await page.reload();
  await expect(getButton(page, 'Sign Up')).toBeVisible();

  const restartedPage = await page.context().newPage();
  await restartedPage.goto(page.url());

  await expect(restartedPage.getByRole('tab', { name: 'Profile' })).toBeVisible();
});
