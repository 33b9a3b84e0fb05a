import type { Locator, Page } from '@playwright/test';
import { PAGE_SIZE } from '@quadlet/core/contract/page';
import { createStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { insertListing, updateListing } from '@quadlet/dev/testing/fixtures/listings';
import { insertListings } from '@quadlet/dev/testing/fixtures/search';
import {
  getButton,
  getText,
  goBack,
  openTab,
  readDeviceStorage,
  updateDeviceSettings,
} from '../support/device';
import { getCard, getCards } from '../support/search';
import { expect, test } from '../support/test';

async function waitForStoredText(page: Page, text: string) {
  await expect.poll(() => readDeviceStorage(page)).toContain(text);
}

async function scrollUntilVisible(page: Page, target: Locator) {
  await getCards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(target).toBeInViewport({ timeout: 200 });
  }).toPass();
}

test.describe('Browse', { tag: '@search' }, () => {
  test('loads the next page of the chosen sort on scroll', async ({ server, openDevice }) => {
    const student = await createStudent(server);
    const columns = Array.from({ length: 22 }, (_, index) => ({
      title: `Room number ${index + 1}.`,
      priceMonthly: 500 + index,
    }));
    await insertListings(server, student, columns);
    const page = await openDevice(student);
    await getButton(page, 'Newest').click();
    await getButton(page, 'Lowest price').click();
    await expect(getCard(page, 'Room number 1.')).toBeInViewport();

    await scrollUntilVisible(page, getCard(page, 'Room number 22.'));
  });

  test('offers Show more after the next page has failed', async ({ server, openDevice }) => {
    const student = await createStudent(server);
    await insertListing(server, student, { title: 'Oldest room', publishedAt: new Date(0) });
    await insertListings(
      server,
      student,
      Array.from({ length: PAGE_SIZE }, () => ({})),
    );
    const page = await openDevice(student);
    await page.route(/cursor=/, (route) => route.abort());
    await scrollUntilVisible(page, getButton(page, 'Show more'));
    await page.unroute(/cursor=/);

    await getButton(page, 'Show more').click();

    await expect(getCard(page, 'Oldest room')).toBeVisible();
  });

  test('shows a new listing at the top after Refresh', async ({ server, openDevice }) => {
    const student = await createStudent(server);
    await insertListings(server, student, [{}, {}, {}]);
    const page = await openDevice(student);
    await expect(getCards(page).first()).toBeVisible();
    await insertListing(server, student, { title: 'Just posted' });

    await getButton(page, 'Refresh').click();

    await expect(getCard(page, 'Just posted')).toBeInViewport({ ratio: 0.9 });
  });

  test('shows a heart that was set in Detail', async ({ server, openDevice }) => {
    const poster = await createStudent(server);
    await insertListing(server, poster, { title: 'Brick loft', description: 'Tall windows.' });
    const page = await openDevice(await createStudent(server, { campus: poster.campus }));
    await getButton(page, /Brick loft/).click();
    await expect(getText(page, 'Tall windows.')).toBeVisible();

    await getButton(page, 'Save').click();
    await expect(getButton(page, 'Remove from Saved')).toBeVisible();
    await goBack(page);

    await expect(getCard(page, 'Brick loft').getByLabel('Remove from Saved')).toBeVisible();
  });

  test('rolls a heart back when the server refuses it', async ({ server, openDevice }) => {
    const poster = await createStudent(server);
    const listing = await insertListing(server, poster);
    const page = await openDevice(await createStudent(server, { campus: poster.campus }));
    await expect(getCards(page)).toHaveCount(1);
    await updateListing(poster, listing.id, { status: 'paused' });

    await getButton(page, 'Save').click();

    await expect(getText(page, "Couldn't update Saved")).toBeVisible();
    await expect(getButton(page, 'Save')).toBeVisible();
  });

  test('keeps cached cards through a failed refresh and two offline restarts', async ({
    server,
    openDevice,
  }) => {
    const student = await createStudent(server);
    await insertListing(server, student, { title: 'Brick loft' });
    const page = await openDevice(student);
    await expect(getCards(page)).toHaveCount(1);
    await page.route(`${server.url}/**`, (route) => route.abort());
    await getButton(page, 'Refresh').click();
    await expect(getButton(page, 'Retry')).toBeVisible();
    await waitForStoredText(page, '"errorUpdateCount":1');

    await updateDeviceSettings(page, { isAirplaneMode: true });
    await expect(getText(page, 'Offline')).toBeVisible();
    await page.reload();
    await expect(getCard(page, 'Brick loft')).toBeVisible();
    await page.reload();

    await expect(getCard(page, 'Brick loft')).toBeVisible();
    await expect(getButton(page, 'Save')).toBeDisabled();
  });

  test('has a new favorite offline although Saved was never opened', async ({
    server,
    openDevice,
  }) => {
    const student = await createStudent(server);
    const listing = await insertListing(server, student, { title: 'Brick loft' });
    const page = await openDevice(student);
    await getButton(page, 'Save').click();
    await waitForStoredText(page, `"listingId":"${listing.id}"`);

    await updateDeviceSettings(page, { isAirplaneMode: true });
    await expect(getText(page, 'Offline')).toBeVisible();
    await page.reload();
    await openTab(page, 'Saved');

    await expect(page.getByRole('heading', { name: 'Saved', exact: true })).toBeVisible();
    await expect(getCard(page, 'Brick loft')).toBeVisible();
  });
});
