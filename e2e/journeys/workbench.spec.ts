import { createCampus } from '@quadlet/dev/testing/fixtures/campuses';
import { submitSignUp } from '../support/accounts';
import { expect, test } from '../support/test';

test.use({ viewport: { width: 1280, height: 900 } });

test('the mailbox hands a clicked link to the phone beside it', async ({ server, page }) => {
  const campus = await createCampus(server, { name: 'Hillcrest College' });
  const email = `ana@${campus.domain}`;
  const phone = page.getByTitle('App').contentFrame();
  const mailbox = page.getByTitle('Mailbox').contentFrame();
  await page.goto(server.webUrl);
  await submitSignUp(phone, email);

  await mailbox.getByRole('article').filter({ hasText: email }).getByRole('link').click();

  await expect(phone.getByRole('heading', { name: 'Hillcrest College' })).toBeVisible();
});

test('a second window is a second device', async ({ server, page, context }) => {
  await page.goto(server.webUrl);
  await expect(page.getByRole('heading')).toHaveText('Quadlet on phone-1');

  const secondWindow = await context.newPage();
  await secondWindow.goto(server.webUrl);

  await expect(secondWindow.getByRole('heading')).toHaveText('Quadlet on phone-2');
});
