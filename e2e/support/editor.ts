import { expect, type Page } from '@playwright/test';
import { createTestPhotos } from '@quadlet/dev/testing/fixtures/photos';
import { getButton, getField, getText, openTab } from './device';

interface SubletFields {
  title: string;
  price: string;
  description?: string;
}

export async function openNewListing(page: Page) {
  await openTab(page, 'Profile');
  await getButton(page, 'Post a listing').click();
}

/** Chooses `action` in the menu of the row of My Listings that has `title`. */
export async function chooseListingAction(page: Page, title: string, action: string) {
  await openTab(page, 'Profile');
  await getButton(page, `Manage ${title}`).click();
  await getButton(page, action).click();
}

export async function pickFiles(page: Page, buffers: Buffer[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photos').click();
  const files = buffers.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await fileChooser).setFiles(files);
}

export async function waitForUploads(page: Page, expectedPhotoCount: number) {
  await expect(getButton(page, /^Photo \d options$/)).toHaveCount(expectedPhotoCount);
  await expect(getText(page, /^Waiting$/)).toHaveCount(0);
  await expect(page.getByRole('progressbar', { name: /^Uploading/ })).toHaveCount(0);
}

/** Adds the first photos of a listing, and waits until they are uploaded. */
export async function addPhotos(page: Page, photoCount: number) {
  await pickFiles(page, await createTestPhotos(photoCount));
  await waitForUploads(page, photoCount);
}

/** Chooses `dayOfMonth` in the month after the one that the calendar opens on. */
export async function chooseDateInNextMonth(page: Page, label: string, dayOfMonth: number) {
  await getButton(page, new RegExp(`^${label}:`)).click();
  await getButton(page, 'Next month').click();
  await getButton(page, new RegExp(`^\\w+day, \\w+ ${dayOfMonth},`)).click();
}

/** Fills every required field but the photos. The sublet runs from next month to the one after. */
export async function fillSublet(page: Page, { title, price, description = '' }: SubletFields) {
  await getField(page, 'Title').fill(title);
  await getField(page, 'Description').fill(description);
  await getField(page, 'Price per month').fill(price);
  await chooseDateInNextMonth(page, 'Available from', 1);
  await chooseDateInNextMonth(page, 'Available to', 15);
  await getField(page, 'Address').fill('12 Sample Street');
  await getButton(page, 'Place the pin by hand').click();
  await getButton(page, 'Confirm pin').click();
}

/** Ends on the Listing Detail of the published listing. */
export async function publishFromEditor(page: Page) {
  await getButton(page, 'Publish').click();
  await expect(getButton(page, 'Edit')).toBeVisible();
}

/** The poster's whole job, from any tab to the new listing's Listing Detail. */
export async function postSublet(page: Page, fields: SubletFields) {
  await openNewListing(page);
  await addPhotos(page, 2);
  await fillSublet(page, fields);
  await publishFromEditor(page);
}
