import type { Page } from '@playwright/test';
import { REQUEST_TIMEOUT_MS } from '@quadlet/app/client/api-client';
import { addDays, getDateInTimeZone } from '@quadlet/core/dates';
import { buildSchemeLink } from '@quadlet/core/links';
import { listTermPresets } from '@quadlet/core/search/terms';
import { createStudent, type TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { insertListing, publishListing } from '@quadlet/dev/testing/fixtures/listings';
import { waitForDeviceToken } from '@quadlet/dev/testing/fixtures/notifications';
import { insertListings, saveSearch } from '@quadlet/dev/testing/fixtures/search';
import {
  getButton,
  getField,
  getHeading,
  getNotification,
  getText,
  openTab,
} from '../support/device';
import { getCard, getCards } from '../support/search';
import { expect, test } from '../support/test';

/** Returns the days from `firstDay` to `lastDay` of the coming Summer, which has 76. */
function getSummerAvailability({ campus }: TestStudent, firstDay: number, lastDay: number) {
  const terms = listTermPresets(getDateInTimeZone(new Date(), campus.timeZone));
  const summer = terms.find(({ label }) => label.startsWith('Summer'));
  if (!summer) throw new Error('listTermPresets returned no Summer term');
  return {
    availableFrom: addDays(summer.from, firstDay - 1),
    availableTo: addDays(summer.from, lastDay - 1),
  };
}

async function chooseSummer(page: Page) {
  await getButton(page, 'Filters').click();
  await page.getByRole('radio', { name: /^Summer/ }).click();
  await getButton(page, /^Show \d+ listing/).click();
}

test.describe('search', { tag: '@search' }, () => {
  test('shows the total for a stay on the card, and its breakdown in Detail', async ({
    server,
    openDevice,
  }) => {
    const student = await createStudent(server);
    const costs = { priceMonthly: 900, utilitiesMonthly: 62 };
    await insertListing(server, student, { ...costs, ...getSummerAvailability(student, 1, 76) });
    const page = await openDevice(student);

    await chooseSummer(page);
    await getButton(page, /Covers your whole stay \$2,389 total/).click();

    await expect(getText(page, '$2,235')).toBeVisible();
    await expect(getText(page, '$154')).toBeVisible();
  });

  test('hides a partial fit when the whole stay is required', async ({ server, openDevice }) => {
    const student = await createStudent(server);
    await insertListings(server, student, [
      { title: 'All summer', ...getSummerAvailability(student, 1, 76) },
      { title: 'June and July', ...getSummerAvailability(student, 1, 61) },
    ]);
    const page = await openDevice(student);
    await chooseSummer(page);
    await expect(getCard(page, 'June and July')).toContainText('Covers 61 of your 76 days');

    await getButton(page, 'Filters').click();
    await page.getByRole('switch', { name: 'Whole stay only' }).click();
    await getButton(page, 'Show 1 listing').click();

    await expect(getCards(page)).toHaveText([/All summer/]);
  });

  test('suggests a pair of sublets with their joint cost', async ({ server, openDevice }) => {
    const student = await createStudent(server);
    await insertListings(server, student, [
      { priceMonthly: 800, ...getSummerAvailability(student, 1, 30) },
      { priceMonthly: 620, ...getSummerAvailability(student, 31, 76) },
    ]);
    const page = await openDevice(student);

    await chooseSummer(page);

    await expect(getText(page, '$1,720 for both')).toBeVisible();
  });

  test('finds a listing by half-typed keywords', async ({ server, openDevice }) => {
    const student = await createStudent(server);
    await insertListings(server, student, [
      { title: 'Café loft with a balcony' },
      { title: 'Basement room' },
    ]);
    const page = await openDevice(student);
    await expect(getCards(page)).toHaveCount(2);

    await page.getByRole('searchbox').pressSequentially('CAFE balc');

    await expect(getCards(page)).toHaveText([/Café loft/]);
  });

  test('offers the one filter to drop from an empty result', async ({ server, openDevice }) => {
    const student = await createStudent(server);
    await insertListing(server, student, { type: 'sublet' });
    const page = await openDevice(student);

    await getButton(page, 'Rental').click();
    await getButton(page, '1 listing without “Rental”').click();

    await expect(getCards(page)).toHaveCount(1);
  });

  test('clears the keywords with Clear Filters', async ({ server, openDevice }) => {
    const student = await createStudent(server);
    await insertListing(server, student);
    const page = await openDevice(student);
    await page.getByRole('searchbox').fill('castle');

    await getButton(page, 'Clear Filters').click();

    await expect(page.getByRole('searchbox')).toHaveValue('');
    await expect(getCards(page)).toHaveCount(1);
  });

  test('sets the max price by dragging its thumb', async ({ server, openDevice }) => {
    const student = await createStudent(server);
    await insertListings(server, student, [{ priceMonthly: 400 }, { priceMonthly: 2000 }]);
    const page = await openDevice(student);
    await getButton(page, 'Filters').click();

    await page
      .getByRole('slider', { name: 'Highest price' })
      .dragTo(page.getByRole('img', { name: /^Price chart/ }));
    await getButton(page, 'Show 1 listing').click();

    await expect(getCards(page)).toHaveText([/\$400/]);
  });

  test("shows no count while a changed filter's count is loading", async ({
    server,
    openDevice,
  }) => {
    const student = await createStudent(server);
    await insertListing(server, student, { type: 'sublet' });
    const page = await openDevice(student);
    await getButton(page, 'Filters').click();
    await expect(getButton(page, 'Show 1 listing')).toBeVisible();
    // The request gets no response.
    await page.route(/types=rental/, () => undefined);

    await page.getByRole('checkbox', { name: 'Rental' }).click();

    await expect(getButton(page, 'Show listings')).toBeVisible({ timeout: REQUEST_TIMEOUT_MS });
  });

  test('shows a reversed price range as an error by its field', async ({ server, openDevice }) => {
    const page = await openDevice(await createStudent(server));
    await getButton(page, 'Filters').click();

    await getField(page, 'Min price').fill('$1,200');
    await getField(page, 'Max price').fill('800');
    await getButton(page, 'Show listings').click();

    await expect(page.getByRole('alert')).toHaveText("Max price can't be below min price");
  });

  test('alerts a saved search to a new match, which a tap opens', async ({
    server,
    openDevice,
  }) => {
    const poster = await createStudent(server);
    const seeker = await createStudent(server, { campus: poster.campus });
    const page = await openDevice(seeker);
    await getButton(page, 'Sublet').click();
    await expect(getButton(page, 'Clear Filters')).toBeVisible();
    await getButton(page, 'Save this search').click();
    await expect(getText(page, 'Search saved')).toBeVisible();
    await waitForDeviceToken(server, seeker);

    await publishListing(server, poster, { title: 'Brick loft' });
    await getNotification(page).click();

    await expect(getHeading(page, 'Brick loft')).toBeVisible();
  });

  test('opens the saved search from a grouped alert', async ({ server, openDevice }) => {
    const student = await createStudent(server);
    await insertListings(server, student, [{ priceMonthly: 700 }, { priceMonthly: 1200 }]);
    const { id } = await saveSearch(student, { maxPrice: 1000 });

    const page = await openDevice(student, {
      launchUrl: buildSchemeLink({ screen: 'saved-search', id }),
    });

    await expect(getButton(page, 'Remove Up to $1,000')).toBeVisible();
    await expect(getCards(page)).toHaveText([/\$700/]);
  });

  test('opens a saved search from Saved', async ({ server, openDevice }) => {
    const student = await createStudent(server);
    await saveSearch(student, { q: 'loft', minBedrooms: 2 });
    const page = await openDevice(student);

    await openTab(page, 'Saved');
    await page.getByRole('radio', { name: 'Searches' }).click();
    await getButton(page, '“loft” · 2+ beds').click();

    await expect(page.getByRole('searchbox')).toHaveValue('loft');
    await expect(getButton(page, 'Remove 2+ beds')).toBeVisible();
  });
});
