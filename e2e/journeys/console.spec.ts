import AxeBuilder from '@axe-core/playwright';
import { campusEndpoints } from '@quadlet/core/campuses/endpoints';
import { createStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { createCampus } from '@quadlet/dev/testing/fixtures/campuses';
import {
  createOperator,
  createReportedListing,
  signInOperator,
} from '@quadlet/dev/testing/fixtures/safety';
import { openConsole } from '../support/console';
import { getButton } from '../support/device';
import { expect, test } from '../support/test';

test.use({ viewport: { width: 1280, height: 800 } });

test('an operator merges a duplicate campus', async ({ server, page }) => {
  const target = await createCampus(server, { name: 'Hillside College' });
  const duplicate = await createCampus(server, { name: 'Hilside', isProvisional: true });
  await createStudent(server, { campus: duplicate });
  await openConsole(page, `${server.url}/console/campuses`, await createOperator(server));

  await page.getByRole('link', { name: 'Hilside' }).click();
  await page.getByRole('link', { name: 'Merge into another campus' }).click();
  await page.getByLabel('Name or domain').fill(target.domain);
  await getButton(page, 'Search').click();
  await page.getByRole('radio', { name: 'Hillside College' }).check();
  await getButton(page, 'Merge permanently').click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Hillside College');
  await expect(page.getByRole('main')).toContainText('1 student');
  await expect(page.getByRole('main')).toContainText(duplicate.domain);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(
    `the console and legal pages pass axe in ${colorScheme}`,
    { tag: '@a11y' },
    async ({ server, page }) => {
      const openCase = await createReportedListing(server);
      const closedCase = await createReportedListing(server);
      const operator = await signInOperator(server);
      await operator.submitForm(`${closedCase.casePath}/ban_user`, { reason: 'Fake listing' });
      const campus = await createCampus(server, { isProvisional: true });
      const student = await createStudent(server, { campus });
      await student.api.request(campusEndpoints.reportCampus, {
        body: { reason: 'wrong_pin', note: 'Across the lake' },
      });
      await page.emulateMedia({ colorScheme });
      await openConsole(page, `${server.url}/console`, await createOperator(server));

      for (const path of [
        '/console/sign-in',
        '/console',
        openCase.casePath,
        `${closedCase.casePath}?done=ban_user`,
        '/console/closed',
        '/console/banned',
        '/console/audit',
        `/console/campuses?search=${campus.domain}`,
        `/console/campuses/${campus.id}`,
        `/console/campuses/${campus.id}/merge?search=wisc.edu`,
        '/terms',
        '/privacy',
      ]) {
        const response = await page.goto(server.url + path);
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        expect(response?.status(), path).toBe(200);
        expect(violations, path).toEqual([]);
      }
    },
  );
}
