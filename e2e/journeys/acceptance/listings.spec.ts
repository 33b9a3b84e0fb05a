import { buildSchemeLink } from '@quadlet/core/links';
import { createStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { publishListing } from '@quadlet/dev/testing/fixtures/listings';
import { getButton, getField, getText, goBack } from '../../support/device';
import { addPhotos, chooseListingAction, fillSublet, openNewListing } from '../../support/editor';
import { expect, test } from '../../support/test';

const options = { tag: '@acceptance' };

test(
  'check 4: with 8 photos the picker is disabled and the limit shows',
  options,
  async ({ server, openDevice }) => {
    const page = await openDevice(await createStudent(server));
    await openNewListing(page);

    await addPhotos(page, 8);

    await expect(getButton(page, 'Add photos')).toBeDisabled();
    await expect(getButton(page, 'Take a photo')).toBeDisabled();
    await expect(getText(page, 'A listing can have up to 8 photos')).toBeVisible();
  },
);

test(
  'check 5: a draft with no photo cannot be published',
  options,
  async ({ server, openDevice }) => {
    const page = await openDevice(await createStudent(server));
    await openNewListing(page);
    await fillSublet(page, { title: 'Room by the lake', price: '900' });
    await getButton(page, 'Save Draft').click();
    await chooseListingAction(page, 'Room by the lake', 'Edit');

    await getButton(page, 'Publish').click();

    await expect(getText(page, 'At least one photo is needed')).toBeInViewport();
    await goBack(page);
    await expect(getText(page, /^Draft$/)).toBeVisible();
  },
);

test(
  'check 11: Detail shows "on behalf of" and no address',
  options,
  async ({ server, openDevice }) => {
    const poster = await createStudent(server);
    const listing = await publishListing(server, poster, { addressText: '418 Juniper Lane' });
    const posterPage = await openDevice(poster);
    await chooseListingAction(posterPage, listing.title, 'Edit');
    await posterPage.getByRole('switch', { name: "I'm posting on behalf of someone" }).click();
    await getField(posterPage, "Owner's first name").fill('Maria');
    await getButton(posterPage, 'Save changes').click();
    await expect(getText(posterPage, 'Changes saved')).toBeVisible();

    const seekerPage = await openDevice(await createStudent(server, { campus: poster.campus }), {
      launchUrl: buildSchemeLink({ screen: 'listing', id: listing.id }),
    });

    await expect(getText(seekerPage, 'on behalf of Maria')).toBeVisible();
    await expect(seekerPage.locator('body')).not.toContainText('Juniper');
  },
);
