import { createStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { createStudentAtDomain } from '@quadlet/dev/testing/fixtures/campus-domains';
import { createCampus } from '@quadlet/dev/testing/fixtures/campuses';
import { getProfile } from '@quadlet/server/features/accounts/profile';
import { getCampusSummary } from '@quadlet/server/features/campuses/summaries';
import { randomUUID } from 'node:crypto';
import { getButton, getField, getText, openTab } from '../support/device';
import { expect, test } from '../support/test';

test('the first student of an unknown domain adds the campus', async ({ server, openDevice }) => {
  const student = await createStudentAtDomain(server, `${randomUUID()}.edu`);
  const page = await openDevice(student);

  await getField(page, 'University name').fill('Hilltop College');
  await getField(page, 'Town or ZIP').fill('Gambier OH');
  await getButton(page, /^Gambier/)
    .first()
    .click();
  await getButton(page, 'Confirm pin').click();
  await getButton(page, 'Add campus').click();

  await expect(page.getByRole('tab', { name: 'Browse' })).toBeVisible();
  expect((await getProfile(server.db, student.id)).university).toMatchObject({
    name: 'Hilltop College',
    city: 'Gambier',
    timeZone: 'America/New_York',
  });
});

test('a student chooses another campus of the same domain', async ({ server, openDevice }) => {
  const student = await createStudent(server);
  const branch = await createCampus(server, {
    domain: student.campus.domain,
    name: 'North Campus',
  });
  const page = await openDevice(student);

  await openTab(page, 'Profile');
  await getButton(page, 'My campus').click();
  await getButton(page, /^Choose my campus again/).click();
  await getButton(page, 'Choose again').click();
  await page.getByRole('radio', { name: branch.name }).click();
  await getButton(page, 'Confirm campus').click();

  await expect(page.getByRole('tab', { name: 'Browse' })).toBeVisible();
  expect((await getProfile(server.db, student.id)).university?.id).toBe(branch.id);
});

test('a student reports a wrong pin', async ({ server, openDevice }) => {
  const student = await createStudent(server);
  const page = await openDevice(student);

  await openTab(page, 'Profile');
  await getButton(page, 'My campus').click();
  await getButton(page, /^Report a mistake/).click();
  await page.getByRole('radio', { name: 'Wrong pin' }).click();
  await getField(page, 'What should it be?').fill('By the library');
  await getButton(page, 'Send report').click();

  await expect(getText(page, "Thanks. We'll look into it")).toBeVisible();
  const summary = await getCampusSummary(server.db, student.campus.id);
  expect(summary?.reports).toMatchObject([{ reason: 'wrong_pin', note: 'By the library' }]);
});
