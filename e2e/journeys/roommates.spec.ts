import type { Page } from '@playwright/test';
import { buildWebLink } from '@quadlet/core/links';
import type { HabitAnswers } from '@quadlet/core/roommates/habits';
import { createStudent } from '@quadlet/dev/testing/fixtures/accounts';
import type { TestCampus } from '@quadlet/dev/testing/fixtures/campuses';
import { openConversation, sendMessage } from '@quadlet/dev/testing/fixtures/chat';
import { insertListing, publishListing } from '@quadlet/dev/testing/fixtures/listings';
import { createRoommateProfile } from '@quadlet/dev/testing/fixtures/roommates';
import type { TestServer } from '@quadlet/dev/testing/test-server';
import { getButton, getField, getText, goBack, openTab } from '../support/device';
import { getCard } from '../support/search';
import { expect, test } from '../support/test';

const chooseAnswer = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

/** The list recycles its rows, so their document order can differ from their order on screen. */
function listCardTitles(page: Page) {
  return page
    .getByRole('article')
    .evaluateAll((cards) =>
      cards
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((card) => card.ariaLabel),
    );
}

async function publishRoomRequest(
  server: TestServer,
  campus: TestCampus,
  displayName: string,
  answers: HabitAnswers,
) {
  const student = await createStudent(server, { campus, displayName });
  await createRoommateProfile(student, { answers });
  const title = `${displayName} needs a room`;
  await publishListing(server, student, { type: 'roommate', needsRoom: true, title });
}

test.describe('roommates', { tag: '@roommates' }, () => {
  test('a "need a room" post is found by fit', async ({ server, openDevice }) => {
    const ana = await createStudent(server);
    await publishRoomRequest(server, ana.campus, 'Priya', {
      sleep: 'early',
      tidiness: 'tidy',
      guests: 'often',
    });
    await publishRoomRequest(server, ana.campus, 'Marco', { sleep: 'late', tidiness: 'relaxed' });
    const page = await openDevice(ana);
    await getButton(page, 'Roommate').click();
    await expect
      .poll(() => listCardTitles(page))
      .toEqual(['Marco needs a room', 'Priya needs a room']);

    await getButton(page, 'Add my habits').click();
    for (const answer of ['Early riser', 'Tidy', 'Rarely']) await chooseAnswer(page, answer);
    await getButton(page, 'Save').click();
    await getButton(page, 'Newest').click();
    await getButton(page, 'Best roommate fit').click();

    await expect
      .poll(() => listCardTitles(page))
      .toEqual(['Priya needs a room', 'Marco needs a room']);
    await expect(getCard(page, 'Priya needs a room')).toContainText(
      'Both early risers · Both tidy · You differ on guests',
    );
  });

  test('a deal-breaker shows on both sides', async ({ server, openDevice }) => {
    const poster = await createStudent(server);
    const seeker = await createStudent(server, { campus: poster.campus, displayName: 'Ben' });
    await createRoommateProfile(poster, { answers: { pets: 'has_pet' } });
    const listing = await insertListing(server, poster, { type: 'roommate' });
    const conversation = await openConversation(seeker, listing.id);
    await sendMessage(server, seeker, conversation.id, 'Is it free?');
    const seekerPage = await openDevice(seeker, {
      launchUrl: buildWebLink(server.url, { screen: 'listing', id: listing.id }),
    });

    await getButton(seekerPage, 'Add my habits').click();
    await chooseAnswer(seekerPage, 'No pets');
    await seekerPage.getByRole('switch', { name: 'Deal-breaker: a pet' }).click();
    await getButton(seekerPage, 'Save').click();
    await expect(getText(seekerPage, 'Deal-breaker for you: pets')).toBeVisible();

    const posterPage = await openDevice(poster, {
      launchUrl: buildWebLink(server.url, { screen: 'conversation', id: conversation.id }),
    });
    await getButton(posterPage, 'Chat options').click();
    await getButton(posterPage, 'View profile').click();
    await expect(getText(posterPage, 'Deal-breaker for them: pets')).toBeVisible();
  });

  test('leaving the profile editor asks before it discards a bio', async ({
    server,
    openDevice,
  }) => {
    const page = await openDevice(await createStudent(server));
    await openTab(page, 'Profile');
    await getButton(page, /^Roommate profile/).click();
    await getField(page, 'Bio').fill('I cook on Sundays.');

    await goBack(page);
    await getButton(page, 'Keep editing').click();

    await expect(getField(page, 'Bio')).toHaveValue('I cook on Sundays.');
  });
});
