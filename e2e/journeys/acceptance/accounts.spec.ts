import { TEST_PASSWORD } from '@quadlet/dev/testing/fixtures/accounts';
import { createCampus } from '@quadlet/dev/testing/fixtures/campuses';
import { readVerificationToken } from '@quadlet/dev/testing/fixtures/sign-ups';
import { submitSignUp } from '../../support/accounts';
import { getButton, getField, getHeading, getText } from '../../support/device';
import { expect, test } from '../../support/test';

test(
  'check 1: a gmail address is refused and creates no account',
  { tag: '@acceptance' },
  async ({ server, openDevice }) => {
    const page = await openDevice();

    await submitSignUp(page, 'ana@gmail.com');

    await expect(getText(page, 'Use your college .edu email')).toBeVisible();
    const users = server.db.selectFrom('users').select('id').where('email', '=', 'ana@gmail.com');
    expect(await users.execute()).toEqual([]);
  },
);

test(
  'check 2: the app stays on Verify Email until the link is used',
  { tag: '@acceptance' },
  async ({ server, openDevice, page: browserPage }) => {
    const campus = await createCampus(server, { name: 'Hillcrest College' });
    const email = `ana@${campus.domain}`;
    const page = await openDevice();
    await submitSignUp(page, email);
    await expect(getText(page, email)).toBeVisible();

    await page.reload();
    await getButton(page, "I've verified").click();
    await expect(getText(page, 'Not verified yet')).toBeVisible();

    await browserPage.goto(
      `${server.url}/open/verify/${await readVerificationToken(server, email)}`,
    );
    await getField(browserPage, 'Password').fill(TEST_PASSWORD);
    await getButton(browserPage, 'Verify my email').click();
    await expect(getText(browserPage, 'Your email is verified')).toBeVisible();
    await getButton(page, "I've verified").click();

    await expect(getHeading(page, 'Hillcrest College')).toBeVisible();
  },
);
