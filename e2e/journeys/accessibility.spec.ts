import { buildSchemeLink } from '@quadlet/core/links';
import { createStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { createConversation, sendMessage } from '@quadlet/dev/testing/fixtures/chat';
import { insertListing } from '@quadlet/dev/testing/fixtures/listings';
import { createRoommateProfile } from '@quadlet/dev/testing/fixtures/roommates';
import { expectAccessibleScreen } from '../support/accessibility';
import { getMessageList, getChatLaunchOptions } from '../support/chat';
import {
  getButton,
  getField,
  getHeading,
  getText,
  goBack,
  openTab,
  updateDeviceSettings,
} from '../support/device';
import { addPhotos, chooseListingAction, openNewListing } from '../support/editor';
import { getCard, getPins } from '../support/search';
import { test } from '../support/test';

function defineScreenTests() {
  test('before sign-in', async ({ openDevice }) => {
    const page = await openDevice();
    await expectAccessibleScreen(getButton(page, 'Sign Up'));
    await getButton(page, 'Sign Up').click();
    await getField(page, 'College email').waitFor();
    await getButton(page, 'Sign Up').click();
    await expectAccessibleScreen(page.getByRole('alert'));
    await goBack(page);
    await getButton(page, 'Sign In').click();
    await expectAccessibleScreen(getButton(page, 'Forgot password?'));
    await getButton(page, 'Forgot password?').click();
    await expectAccessibleScreen(getHeading(page, 'Reset Password'));
  });

  for (const [stage, buttonName] of [
    ['unverified', "I've verified"],
    ['verified', 'Confirm campus'],
  ] as const) {
    test(`for a student who is ${stage}`, async ({ server, openDevice }) => {
      const page = await openDevice(await createStudent(server, { stage }));
      await expectAccessibleScreen(getButton(page, buttonName));
    });
  }

  test('while searching', async ({ server, openDevice }) => {
    const { seeker, listing } = await createConversation(server);
    const page = await openDevice(seeker);
    await getButton(page, 'Save').click();
    await expectAccessibleScreen(getCard(page, listing.title));
    await getButton(page, /^Filters/).click();
    await getButton(page, /^More filters/).click();
    await expectAccessibleScreen(getButton(page, /^Show 1/));
    await getButton(page, /^Available from/).click();
    await expectAccessibleScreen(getButton(page, /^Next/));
    await page.reload();
    await openTab(page, 'Map');
    await getPins(page).click();
    await expectAccessibleScreen(getText(page, listing.title));
    await openTab(page, 'Saved');
    await expectAccessibleScreen(getCard(page, listing.title));
  });

  test('on a listing', async ({ server, openDevice }) => {
    const { seeker, poster } = await createConversation(server);
    const { id } = await insertListing(server, poster, {
      type: 'roommate',
      amenities: ['laundry'],
    });
    await Promise.all([createRoommateProfile(seeker), createRoommateProfile(poster)]);
    const page = await openDevice(seeker, {
      launchUrl: buildSchemeLink({ screen: 'listing', id }),
    });
    await expectAccessibleScreen(getText(page, /Both early risers/));
    await getButton(page, /^Open photo/).click();
    await expectAccessibleScreen(getButton(page, 'Close'));
    await getButton(page, 'Close').click();
    await getButton(page, /^Report/).click();
    await expectAccessibleScreen(page.getByRole('radio', { name: 'Scam' }));
  });

  test('in a chat', async ({ server, openDevice }) => {
    const { seeker, poster, conversationId } = await createConversation(server);
    await createRoommateProfile(poster);
    await sendMessage(server, seeker, conversationId, 'Is it free?');
    await sendMessage(server, poster, conversationId, "Wire the deposit and I'll mail the keys");
    const page = await openDevice(seeker, getChatLaunchOptions(conversationId));
    await expectAccessibleScreen(getMessageList(page).getByText('Is it free?'));
    await getButton(page, 'Propose a viewing').click();
    await expectAccessibleScreen(page.getByRole('radio', { name: 'By video' }));
    await getButton(page, 'Close').click();
    await getButton(page, 'Chat options').click();
    await expectAccessibleScreen(page.getByRole('alertdialog'));
    await getButton(page, 'View profile').click();
    await expectAccessibleScreen(getHeading(page, 'Roommate Profile'));
    await goBack(page);
    await goBack(page);
    await openTab(page, 'Chats');
    await expectAccessibleScreen(getButton(page, /^Priya/));
  });

  test('in the editor', async ({ server, openDevice }) => {
    const page = await openDevice(await createStudent(server));
    await expectAccessibleScreen(getText(page, 'No listings match'));
    await openNewListing(page);
    await addPhotos(page, 2);
    await getButton(page, 'Publish').click();
    await expectAccessibleScreen(page.getByRole('alert'));
  });

  test('while closing a listing', async ({ server, openDevice }) => {
    const { seeker, poster, listing, conversationId } = await createConversation(server);
    await sendMessage(server, seeker, conversationId, 'Is it free?');
    const launchUrl = buildSchemeLink({ screen: 'confirm-listing', id: listing.id });
    const page = await openDevice(poster, { launchUrl });
    await updateDeviceSettings(page, { notifications: 'denied' });
    await expectAccessibleScreen(getHeading(page, 'Still available?'));
    await goBack(page);
    await chooseListingAction(page, listing.title, 'Mark Rented');
    await getButton(page, 'Mark Rented').click();
    await expectAccessibleScreen(page.getByRole('switch', { name: 'Sam' }));
  });

  test('in Profile', async ({ server, openDevice }) => {
    const { poster, listing } = await createConversation(server);
    const page = await openDevice(poster);
    await openTab(page, 'Profile');
    await expectAccessibleScreen(getText(page, listing.title));

    for (const name of [
      'Roommate profile',
      'Edit name',
      'Notification settings',
      'My campus',
      'Blocked people',
      'Change password',
      'Delete Account',
    ]) {
      await page.getByRole('button', { name }).click();
      await expectAccessibleScreen(getHeading(page, name));
      await goBack(page);
    }
  });
}

// Each theme gets its own device: Chromium can drop a live change of scheme during a render.
for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(
    `axe finds no serious violation in the ${colorScheme} theme`,
    { tag: '@a11y' },
    () => {
      test.use({ colorScheme });
      defineScreenTests();
    },
  );
}
