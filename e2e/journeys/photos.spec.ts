import { buildSchemeLink } from '@quadlet/core/links';
import { createStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { getOwnListing, publishListing } from '@quadlet/dev/testing/fixtures/listings';
import { createTestPhoto, createTestPhotos } from '@quadlet/dev/testing/fixtures/photos';
import { getButton, getText, updateDeviceSettings } from '../support/device';
import {
  addPhotos,
  chooseListingAction,
  fillSublet,
  openNewListing,
  pickFiles,
  publishFromEditor,
  waitForUploads,
} from '../support/editor';
import { expect, test } from '../support/test';

test('when the picker returns too many photos, eight are kept', async ({ server, openDevice }) => {
  const page = await openDevice(await createStudent(server));
  await openNewListing(page);
  await addPhotos(page, 6);

  await pickFiles(page, await createTestPhotos(5));

  await waitForUploads(page, 8);
  await expect(getText(page, 'A listing can have up to 8 photos')).toBeVisible();
});

test('a picked photo is resized to 1600 pixels on the phone', async ({ server, openDevice }) => {
  const page = await openDevice(await createStudent(server));
  await openNewListing(page);

  await pickFiles(page, [await createTestPhoto('large', { width: 2400, height: 600 })]);

  await expect(getButton(page, 'Photo 1 options').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
});

test('an unreadable file gets its own message, and the other photos stay', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice(await createStudent(server));
  await openNewListing(page);

  await pickFiles(page, [...(await createTestPhotos(1)), Buffer.from('Not a photo')]);

  await waitForUploads(page, 2);
  await expect(getButton(page, 'Remove photo 2')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText(
    "Photo 2: This file isn't a JPEG, PNG or WebP photo",
  );
});

test('a failed upload blocks Publish until it is retried', async ({ server, openDevice }) => {
  const page = await openDevice(await createStudent(server));
  await openNewListing(page);
  await page.route(`${server.url}/media/**`, (route) => route.abort());
  await addPhotos(page, 1);
  await page.unrouteAll();
  await fillSublet(page, { title: 'Room by the lake', price: '900' });

  await getButton(page, 'Publish').click();
  await expect(getText(page, 'Every photo has to finish uploading first')).toBeVisible();

  await getButton(page, 'Retry photo 1').click();
  await expect(getText(page, 'Every photo has to finish uploading first')).toBeHidden();
  await publishFromEditor(page);
});

test('a denied photo permission links to Settings', async ({ server, openDevice }) => {
  const page = await openDevice(await createStudent(server));
  await updateDeviceSettings(page, { photos: 'denied' });
  await openNewListing(page);

  await getButton(page, 'Add photos').click();

  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

test('a photo is made the cover with a button', async ({ server, openDevice }) => {
  const poster = await createStudent(server);
  const listing = await publishListing(server, poster, {}, await createTestPhotos(3));
  const page = await openDevice(poster);
  await chooseListingAction(page, listing.title, 'Edit');

  await getButton(page, 'Photo 3 options').click();
  await getButton(page, 'Make cover').click();
  await getButton(page, 'Save changes').click();

  await expect(getText(page, 'Changes saved')).toBeVisible();
  const [first, second, third] = listing.photos.map(({ id }) => ({ id }));
  expect((await getOwnListing(poster, listing.id)).photos).toMatchObject([third, first, second]);
});

test('the carousel opens full screen and pages with buttons', async ({ server, openDevice }) => {
  const poster = await createStudent(server);
  const { id } = await publishListing(server, poster, {}, await createTestPhotos(3));
  const page = await openDevice(poster, { launchUrl: buildSchemeLink({ screen: 'listing', id }) });

  await getButton(page, 'Open photo 1 of 3').click();
  await getButton(page, 'Next photo').click();

  await expect(getText(page, '2 of 3')).toBeVisible();
});
