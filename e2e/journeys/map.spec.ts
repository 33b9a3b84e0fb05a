import { movePoint } from '@quadlet/core/geo';
import { createStudent, type TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { insertListingGrid } from '@quadlet/dev/testing/fixtures/listing-grid';
import { insertListings } from '@quadlet/dev/testing/fixtures/search';
import { getButton, getHeading, getText, openTab, updateDeviceSettings } from '../support/device';
import { getCards, getPins } from '../support/search';
import { expect, test } from '../support/test';

function buildPublicPoint({ campus }: TestStudent, metersEast: number) {
  const { lat, lon } = movePoint(campus, metersEast, 90);
  return { approxLat: lat, approxLon: lon };
}

test.describe('Map', { tag: '@search' }, () => {
  test('leads from a cluster through a pin and its mini-card to Detail', async ({
    server,
    openDevice,
  }) => {
    const student = await createStudent(server);
    await insertListings(server, student, [
      { title: 'Brick loft', priceMonthly: 700, ...buildPublicPoint(student, 600) },
      { title: 'Garden room', priceMonthly: 800, ...buildPublicPoint(student, 750) },
    ]);
    const page = await openDevice(student);
    await openTab(page, 'Map');

    await getButton(page, '2 listings from $700/mo').click();
    await getButton(page, 'Listing at $700/mo').click();
    await getButton(page, /Brick loft/).click();

    await expect(getHeading(page, 'Brick loft')).toBeVisible();
  });

  test('lists all three listings at one point', async ({ server, openDevice }) => {
    const student = await createStudent(server);
    const point = buildPublicPoint(student, 600);
    await insertListings(server, student, [point, point, point, buildPublicPoint(student, -900)]);
    const page = await openDevice(student);
    await openTab(page, 'Map');

    await getButton(page, /^3 listings/).click();

    await expect(getCards(page)).toHaveCount(3);
  });

  test('limits both tabs to the visible area until its chip is removed', async ({
    server,
    openDevice,
  }) => {
    const student = await createStudent(server);
    await insertListings(server, student, [
      { title: 'Near campus', ...buildPublicPoint(student, 600) },
      { title: 'Across town', ...buildPublicPoint(student, 9000) },
    ]);
    const page = await openDevice(student);
    await openTab(page, 'Map');
    await expect(getPins(page)).toHaveCount(1);

    await getButton(page, 'Search this area').click();
    await expect(getText(page, /^1 listing$/)).toBeVisible();
    await openTab(page, 'Browse');
    await expect(getCards(page)).toHaveText([/Near campus/]);

    await getButton(page, 'Remove Map area').click();
    await expect(getCards(page)).toHaveCount(2);
  });

  test('keeps 1,600 matches on the map while a zoom-out is loading', async ({
    server,
    openDevice,
  }) => {
    const student = await createStudent(server);
    await insertListingGrid(server, student, { origin: student.campus, sideLength: 40 });
    const page = await openDevice(student);
    await openTab(page, 'Map');
    await expect(getPins(page).first()).toBeVisible();
    await getButton(page, 'Zoom in').click({ clickCount: 3 });
    await expect(getButton(page, /^Listing at/).first()).toBeVisible();
    // Requests for finer points get no response.
    await page.route(/bbox=/, () => undefined);

    await getButton(page, 'Show all').click();

    await expect(getButton(page, 'Show all')).toBeHidden();
    const pinTexts = await getPins(page).allTextContents();
    const pinCounts = pinTexts.map((text) => (text.startsWith('$') ? 1 : Number(text)));
    expect(pinCounts.reduce((sum, count) => sum + count, 0)).toBeGreaterThan(1500);
  });

  test('stays on the tab after a sideways drag', async ({ server, openDevice }) => {
    const page = await openDevice(await createStudent(server));
    await openTab(page, 'Map');
    await expect(page.getByRole('img', { name: 'Lakeside University' })).toBeVisible();

    await page.mouse.move(360, 500);
    await page.mouse.down();
    await page.mouse.move(20, 500, { steps: 8 });
    await page.mouse.up();

    await expect(page.getByRole('img', { name: 'Lakeside University' })).not.toBeInViewport();
    await expect(page.getByRole('tab', { selected: true })).toHaveText('Map');
  });

  test("shows the student's own location", async ({ server, openDevice }) => {
    const geolocation = { latitude: 43.08, longitude: -89.4 };
    const student = await createStudent(server);
    const page = await openDevice(student, { geolocation, permissions: ['geolocation'] });
    await openTab(page, 'Map');

    await getButton(page, 'Show my location').click();

    await expect(page.getByRole('img', { name: 'Your location' })).toBeInViewport();
  });

  test('offers Settings when location is denied', async ({ server, openDevice }) => {
    const page = await openDevice(await createStudent(server));
    await updateDeviceSettings(page, { location: 'denied' });
    await openTab(page, 'Map');

    await getButton(page, 'Show my location').click();

    await expect(getButton(page, 'Open Settings')).toBeVisible();
  });
});
