import { composeMail } from './compose-mail';

const markup = '<script>alert(1)</script>';
const mail = composeMail({ to: 'ana@nyu.edu', subject: 'Still available?', paragraphs: [markup] });

it('escapes markup in the HTML part', () => {
  expect(mail.html).toContain('&lt;script&gt;alert(1)&lt;/script&gt;');
});

it('leaves the text part unchanged', () => {
  expect(mail.text).toBe(markup);
});
