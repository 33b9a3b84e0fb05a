import { buildSchemeLink } from '@quadlet/core/links';
import { createConversation, sendMessage } from '@quadlet/dev/testing/fixtures/chat';
import { createPosterAndSeeker } from '@quadlet/dev/testing/fixtures/listings';
import { createOperator } from '@quadlet/dev/testing/fixtures/safety';
import { getMessageList, getChatLaunchOptions } from '../support/chat';
import { openConsole } from '../support/console';
import { getButton, getText, goBack, openTab } from '../support/device';
import { expect, test } from '../support/test';

const SCAM_TEXT = "I'm abroad, so send the deposit and I'll mail you the keys.";

test.describe('safety', { tag: '@safety' }, () => {
  test('a block stops messages and hides listings until it is undone', async ({
    server,
    openDevice,
  }) => {
    const { poster, seeker, listing, conversationId } = await createConversation(server);
    await sendMessage(server, seeker, conversationId, 'Is it free?');
    const phone = await openDevice(seeker, getChatLaunchOptions(conversationId));

    await getButton(phone, 'Chat options').click();
    await getButton(phone, 'Block Priya').click();
    await getButton(phone, 'Block').click();

    await expect(getText(phone, 'You blocked this person.')).toBeVisible();
    await expect(getMessageList(phone)).toContainText('Is it free?');
    await expect(sendMessage(server, poster, conversationId, 'Hello?')).rejects.toMatchObject({
      problem: { status: 403 },
    });
    await goBack(phone);
    await openTab(phone, 'Browse');
    await expect(getText(phone, /^No listings/)).toBeVisible();

    await openTab(phone, 'Profile');
    await getButton(phone, 'Blocked people').click();
    await getButton(phone, 'Unblock Priya').click();

    await expect(getText(phone, "You haven't blocked anyone")).toBeVisible();
    await goBack(phone);
    await openTab(phone, 'Browse');
    await expect(getText(phone, listing.title)).toBeVisible();
  });

  test('a scam message is delivered, with a warning for its recipient only', async ({
    server,
    openDevice,
  }) => {
    const { poster, seeker, conversationId } = await createConversation(server);
    await sendMessage(server, seeker, conversationId, 'Is it free?');
    const seekerPhone = await openDevice(seeker, getChatLaunchOptions(conversationId));
    const posterPhone = await openDevice(poster, getChatLaunchOptions(conversationId));

    await sendMessage(server, poster, conversationId, SCAM_TEXT);

    await expect(getMessageList(seekerPhone)).toContainText(SCAM_TEXT);
    await expect(getMessageList(seekerPhone)).toContainText('Possible scam. Keys promised by mail');
    await expect(getMessageList(posterPhone)).toContainText(SCAM_TEXT);
    await expect(getMessageList(posterPhone)).not.toContainText('Possible scam');
  });

  test('a scam warning opens the report of its message', async ({ server, openDevice }) => {
    const { poster, seeker, conversationId } = await createConversation(server);
    await sendMessage(server, seeker, conversationId, SCAM_TEXT);
    const phone = await openDevice(poster, getChatLaunchOptions(conversationId));

    await getButton(phone, 'Report').click();

    await expect(getText(phone, "What's wrong with this message?")).toBeVisible();
  });

  test('a reported message leads to a ban in the console', async ({ server, openDevice, page }) => {
    const operator = await createOperator(server);
    const { poster, seeker, conversationId } = await createConversation(server);
    await sendMessage(server, seeker, conversationId, 'Is it free?');
    await sendMessage(server, poster, conversationId, SCAM_TEXT);
    const posterPhone = await openDevice(poster);
    const seekerPhone = await openDevice(seeker, getChatLaunchOptions(conversationId));

    await getButton(seekerPhone, 'Chat options').click();
    await getButton(seekerPhone, 'Report a message').click();
    await getButton(seekerPhone, 'Report this message').click();
    await seekerPhone.getByRole('radio', { name: /^Scam/ }).click();
    await seekerPhone.getByRole('textbox', { name: 'Note' }).fill('She refused a tour');
    await getButton(seekerPhone, 'Send report').click();
    await expect(getText(seekerPhone, 'Thanks for your report')).toBeVisible();

    const mails = await server.getMails(operator.email);
    const reportMail = mails.find(({ subject }) => subject === 'Message reported: Scam');
    await openConsole(page, String(reportMail?.links[0]), operator);
    await expect(page.getByRole('main')).toContainText(SCAM_TEXT);
    await expect(page.getByRole('main')).toContainText('She refused a tour');
    await page.getByLabel('Reason for the ban').fill('Asked for a deposit with no viewing');
    await getButton(page, 'Ban student').click();

    await expect(page.getByRole('status')).toHaveText('Banned the student');
    await expect(getButton(posterPhone, 'Sign In')).toBeVisible();
  });

  test('a listing report needs a reason, then offers a block', async ({ server, openDevice }) => {
    const { seeker, listing } = await createPosterAndSeeker(server);
    const launchUrl = buildSchemeLink({ screen: 'listing', id: listing.id });
    const phone = await openDevice(seeker, { launchUrl });

    await getButton(phone, /^Report/).click();
    await getButton(phone, 'Send report').click();
    await expect(getText(phone, 'Choose a reason')).toBeVisible();

    await phone.getByRole('radio', { name: /^Wrong information/ }).click();
    await getButton(phone, 'Send report').click();
    await getButton(phone, 'Block Priya').click();
    await getButton(phone, 'Block').click();

    await expect(getText(phone, 'Priya is blocked')).toBeVisible();
  });
});
