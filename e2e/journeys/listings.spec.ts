import { buildSchemeLink } from '@quadlet/core/links';
import { listingEndpoints } from '@quadlet/core/listings/endpoints';
import { createStudent } from '@quadlet/dev/testing/fixtures/accounts';
import {
  getOwnListing,
  insertListing,
  updateListing,
} from '@quadlet/dev/testing/fixtures/listings';
import { createTestPhotos } from '@quadlet/dev/testing/fixtures/photos';
import {
  getButton,
  getField,
  getHeading,
  getText,
  goBack,
  openTab,
  updateDeviceSettings,
} from '../support/device';
import {
  chooseDateInNextMonth,
  chooseListingAction,
  addPhotos,
  fillSublet,
  openNewListing,
  pickFiles,
  publishFromEditor,
  waitForUploads,
} from '../support/editor';
import { expect, test } from '../support/test';

test('a listing written offline survives a restart and is then published', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice(await createStudent(server));
  await openNewListing(page);
  await updateDeviceSettings(page, { isAirplaneMode: true });
  await pickFiles(page, await createTestPhotos(2));
  await expect(getText(page, /^Waiting$/)).toHaveCount(2);
  await fillSublet(page, { title: 'Room by the lake', price: '$1,200' });
  await expect(getButton(page, 'Publish')).toBeDisabled();

  await page.reload();
  await openTab(page, 'Profile');
  await updateDeviceSettings(page, { isAirplaneMode: false });
  await getButton(page, 'Finish your listing').click();
  await waitForUploads(page, 2);
  await publishFromEditor(page);

  await expect(getHeading(page, 'Room by the lake')).toBeVisible();
  await expect(getText(page, '1 / 2')).toBeVisible();
});

test('a room request needs a budget but no address', async ({ server, openDevice }) => {
  const page = await openDevice(await createStudent(server));
  await openNewListing(page);
  await page.getByRole('radio', { name: 'Roommate' }).click();
  await page.getByRole('radio', { name: 'I need a room' }).click();
  await getButton(page, 'Publish').click();
  await expect(getText(page, /: photos, title, budget, start date$/)).toBeVisible();

  await addPhotos(page, 1);
  await getField(page, 'Title').fill('Tidy junior needs a room');
  await getField(page, 'Budget per month').fill('750');
  await chooseDateInNextMonth(page, 'Needed from', 1);
  await publishFromEditor(page);

  await expect(getText(page, /^Needs a room$/)).toBeVisible();
});

test('a conflicting edit keeps the typed text, which can still be saved', async ({
  server,
  openDevice,
}) => {
  const poster = await createStudent(server);
  const listing = await insertListing(server, poster);
  const page = await openDevice(poster);
  await chooseListingAction(page, listing.title, 'Edit');
  await getField(page, 'Title').fill('Typed on this phone');
  await updateListing(poster, listing.id, { title: 'Typed on the tablet' });

  await getButton(page, 'Save changes').click();
  await getButton(page, 'Cancel').click();
  await expect(getField(page, 'Title')).toHaveValue('Typed on this phone');

  await getButton(page, 'Save changes').click();
  await getButton(page, 'Save my version').click();
  await expect(getButton(page, 'Manage Typed on this phone')).toBeVisible();
});

test('a term sets both dates and clears both errors', async ({ server, openDevice }) => {
  const page = await openDevice(await createStudent(server));
  await openNewListing(page);
  await getButton(page, 'Publish').click();

  await page.getByRole('radio', { name: /^Summer/ }).click();

  await expect(getButton(page, /^Available from: Jun 1,/)).toBeVisible();
  await expect(getText(page, /: photos, title, price, location$/)).toBeVisible();
});

test('My Listings leads back to unsaved changes', async ({ server, openDevice }) => {
  const poster = await createStudent(server);
  const { title } = await insertListing(server, poster);
  const page = await openDevice(poster);
  await chooseListingAction(page, title, 'Edit');
  await getField(page, 'Title').fill('Typed on this phone');
  await goBack(page);
  await expect(getText(page, 'Not saved yet')).toBeVisible();

  await getButton(page, 'Continue').click();

  await expect(getField(page, 'Title')).toHaveValue('Typed on this phone');
});

test('changes to a listing that another device deleted are saved as a new one', async ({
  server,
  openDevice,
}) => {
  const poster = await createStudent(server);
  const { id, title } = await insertListing(server, poster);
  const page = await openDevice(poster);
  await chooseListingAction(page, title, 'Edit');
  await getField(page, 'Title').fill('Typed on this phone');
  await poster.api.request(listingEndpoints.deleteListing, { params: { id } });

  await getButton(page, 'Save changes').click();
  await expect(getText(page, 'This listing was closed or deleted')).toBeVisible();
  await getButton(page, 'Save Draft').click();

  await expect(getButton(page, 'Manage Typed on this phone')).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeHidden();
});

test('discriminatory wording is pointed out and may be kept', async ({ server, openDevice }) => {
  const poster = await createStudent(server);
  const listing = await insertListing(server, poster, { status: 'draft' });
  const page = await openDevice(poster);
  await chooseListingAction(page, listing.title, 'Edit');
  await getField(page, 'Description').fill('Quiet house. No international students.');

  await getButton(page, 'Publish').click();
  await expect(page.getByRole('alertdialog')).toContainText('No international students');
  await getButton(page, 'Keep wording').click();

  await expect(getText(page, 'Your listing is live')).toBeVisible();
});

for (const timezoneId of ['America/Los_Angeles', 'Asia/Tokyo']) {
  test(`dates do not shift on a phone in ${timezoneId}`, async ({ server, openDevice }) => {
    const year = new Date().getFullYear() + 1;
    const poster = await createStudent(server);
    const listing = await insertListing(server, poster, {
      availableFrom: `${year}-06-01`,
      availableTo: `${year}-07-01`,
    });
    const page = await openDevice(poster, { timezoneId });
    await chooseListingAction(page, listing.title, 'Edit');
    await expect(getButton(page, `Available from: Jun 1, ${year}`)).toBeVisible();

    await chooseDateInNextMonth(page, 'Available to', 15);
    await getButton(page, 'Save changes').click();
    await expect(getText(page, 'Changes saved')).toBeVisible();

    expect(await getOwnListing(poster, listing.id)).toMatchObject({
      availableFrom: `${year}-06-01`,
      availableTo: `${year}-08-15`,
    });
  });
}

test('a listing is paused, resumed, rented, posted again and deleted', async ({
  server,
  openDevice,
}) => {
  const poster = await createStudent(server);
  const { title } = await insertListing(server, poster);
  const page = await openDevice(poster);

  await chooseListingAction(page, title, 'Pause');
  await expect(getText(page, /^Paused$/)).toBeVisible();
  await chooseListingAction(page, title, 'Resume');
  await expect(getText(page, /^Active$/)).toBeVisible();
  await chooseListingAction(page, title, 'Mark Rented');
  await getButton(page, 'Mark Rented').click();
  await expect(getText(page, /^Rented$/)).toBeVisible();

  await chooseListingAction(page, title, 'Post again');
  await expect(getField(page, 'Title')).toHaveValue(title);
  await getButton(page, 'Delete').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(getText(page, 'Listing deleted')).toBeVisible();
  await expect(getButton(page, `Manage ${title}`)).toHaveCount(1);
});

test('"Still available?" is answered with one tap', async ({ server, openDevice }) => {
  const poster = await createStudent(server);
  const { id } = await insertListing(server, poster, {
    confirmationRequestedAt: server.clock.now(),
  });
  const page = await openDevice(poster, {
    launchUrl: buildSchemeLink({ screen: 'confirm-listing', id }),
  });

  await getButton(page, 'Yes, still available').click();

  await expect(getText(page, 'Your listing is confirmed')).toBeVisible();
  expect((await getOwnListing(poster, id)).needsConfirmation).toBe(false);
});

test("Detail shows the card's data while the listing is still loading", async ({
  server,
  openDevice,
}) => {
  const poster = await createStudent(server);
  const { id, title } = await insertListing(server, poster);
  const page = await openDevice(await createStudent(server, { campus: poster.campus }));
  // A route handler that never responds leaves the request pending.
  await page.route(`${server.url}/listings/${id}`, () => undefined);

  await getText(page, title).click();

  await expect(getHeading(page, title)).toBeVisible();
  await expect(getButton(page, 'Message')).toBeEnabled();
});
