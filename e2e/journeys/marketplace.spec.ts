import { createStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { submitSignUp } from '../support/accounts';
import { getMessageList, submitMessage } from '../support/chat';
import { getButton, goBack, openLink, openTab } from '../support/device';
import { postSublet } from '../support/editor';
import { getCard } from '../support/search';
import { expect, test } from '../support/test';

test('a new student verifies, publishes a sublet and answers an enquiry', async ({
  server,
  openDevice,
}) => {
  const seeker = await createStudent(server, { displayName: 'Sam' });
  const email = `priya@${seeker.campus.domain}`;
  const title = 'Bright room for the summer';

  const posterPhone = await openDevice();
  await submitSignUp(posterPhone, email, 'Priya');
  await expect(getButton(posterPhone, "I've verified")).toBeVisible();
  const [verificationMail] = await server.getMails(email);
  await openLink(posterPhone, verificationMail.links[0]);
  await getButton(posterPhone, 'Confirm campus').click();
  await postSublet(posterPhone, { title, price: '$1,200' });
  await goBack(posterPhone);
  await openTab(posterPhone, 'Chats');

  const seekerPhone = await openDevice(seeker);
  await expect(getCard(seekerPhone, title)).toContainText('$1,200/mo');
  await getCard(seekerPhone, title).click();
  await getButton(seekerPhone, 'Message').click();
  await submitMessage(seekerPhone, 'Is it free?');

  await getButton(posterPhone, /^Sam.*Is it free\?/).click();
  await submitMessage(posterPhone, 'Yes, from the first');
  await expect(getMessageList(seekerPhone)).toContainText('Yes, from the first');
});
