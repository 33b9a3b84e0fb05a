import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { composeMail } from '../mail/compose-mail';

const server = setUpTestServer();

it('does not let a line break in the subject add a header', async () => {
  const to = 'ana@nyu.edu';
  const subject = 'Sam\r\nReply-To: sam@example.com';

  await server.mailer.sendMail(composeMail({ to, subject, paragraphs: ['Hello'] }));

  expect(await server.getMails(to)).toMatchObject([{ subject: 'Sam Reply-To: sam@example.com' }]);
});
