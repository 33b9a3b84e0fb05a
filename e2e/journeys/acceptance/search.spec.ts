import { buildSchemeLink } from '@quadlet/core/links';
import { createStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { publishListing, updateListing } from '@quadlet/dev/testing/fixtures/listings';
import { buildAvailability, getNextYearDate } from '@quadlet/dev/testing/fixtures/search';
import { getButton, getField, getHeading, getText, openLink, openTab } from '../../support/device';
import { chooseFilterDate, getCard, getCards, getPins } from '../../support/search';
import { expect, test } from '../../support/test';

test(
  'check 3: Browse shows the empty state on an empty campus',
  { tag: '@acceptance' },
  async ({ server, openDevice }) => {
    const page = await openDevice(await createStudent(server));

    await expect(getText(page, 'No listings match')).toBeVisible();
    await expect(getCards(page)).toHaveCount(0);
  },
);

test(
  'check 6: price and bedroom filters apply to the list and the map',
  { tag: '@acceptance' },
  async ({ server, openDevice }) => {
    const poster = await createStudent(server);
    await publishListing(server, poster, { title: 'Listing A', priceMonthly: 900, bedrooms: 2 });
    await publishListing(server, poster, { title: 'Listing B', priceMonthly: 1500, bedrooms: 1 });
    const page = await openDevice(await createStudent(server, { campus: poster.campus }));
    await expect(getCards(page)).toHaveCount(2);

    await getButton(page, 'Filters').click();
    await getField(page, 'Max price').fill('1000');
    await getButton(page, 'Increase Bedrooms').click();
    await getButton(page, 'Increase Bedrooms').click();
    await getButton(page, 'Show 1 listing').click();

    await expect(getCards(page)).toHaveText([/Listing A/]);
    await openTab(page, 'Map');
    await expect(getPins(page)).toHaveText(['$900']);
  },
);

test(
  'check 7: a summer sublet is hidden from a search for the fall',
  { tag: '@acceptance' },
  async ({ server, openDevice }) => {
    const poster = await createStudent(server);
    await publishListing(server, poster, {
      type: 'sublet',
      ...buildAvailability('06-01', '08-15'),
    });
    const page = await openDevice(await createStudent(server, { campus: poster.campus }));
    await expect(getCards(page)).toHaveCount(1);

    await getButton(page, 'Filters').click();
    await chooseFilterDate(page, 'Available from', getNextYearDate('09-01'));
    await chooseFilterDate(page, 'To', getNextYearDate('12-01'));
    await getButton(page, 'Show 0 listings').click();

    await expect(getButton(page, /^Remove Sep 1, \d+ – Dec 1/)).toBeVisible();
    await expect(getText(page, 'No listings match')).toBeVisible();
    await expect(getCards(page)).toHaveCount(0);
  },
);

test(
  'check 8: a student never sees a listing of another university',
  { tag: '@acceptance' },
  async ({ server, openDevice }) => {
    const listing = await publishListing(server, await createStudent(server));
    const page = await openDevice(await createStudent(server));

    await expect(getText(page, 'No listings match')).toBeVisible();
    await openTab(page, 'Map');
    await expect(page.getByRole('status')).toHaveText('No listings match');
    await openLink(page, buildSchemeLink({ screen: 'listing', id: listing.id }));
    await expect(getHeading(page, /no longer available/i)).toBeVisible();
    await expect(page.getByText(listing.title)).toHaveCount(0);
  },
);

test(
  'check 10: a rented favorite shows as "No longer available"',
  { tag: '@acceptance' },
  async ({ server, openDevice }) => {
    const poster = await createStudent(server);
    const listing = await publishListing(server, poster);
    const page = await openDevice(await createStudent(server, { campus: poster.campus }));
    await getButton(page, 'Save').click();
    await openTab(page, 'Saved');
    await expect(page.getByRole('heading', { name: 'Saved', exact: true })).toBeVisible();
    await expect(getCard(page, listing.title)).toBeVisible();
    await openTab(page, 'Browse');

    await updateListing(poster, listing.id, { status: 'rented' });
    await openTab(page, 'Saved');

    await expect(getCard(page, listing.title)).toContainText('No longer available');
    await getButton(page, 'Remove').click();
    await expect(getText(page, 'Nothing saved yet')).toBeVisible();
  },
);
