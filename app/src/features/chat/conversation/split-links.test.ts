import { splitLinks } from './split-links';

const getLinks = (text: string) => splitLinks(text).flatMap((segment) => segment.link ?? []);

it.each([
  ['See https://example.com/tour?a=1.', 'https://example.com/tour?a=1', 'example.com'],
  ['(www.Example.com)', 'https://www.Example.com', 'www.example.com'],
  ['https://campus.edu@example.com/', 'https://campus.edu@example.com/', 'example.com'],
  ['https://example.com/@campus.edu', 'https://example.com/@campus.edu', 'example.com'],
])('finds the destination of %s', (text, url, host) => {
  expect(getLinks(text)).toEqual([{ url, host }]);
});

it.each([
  'javascript:alert(1)',
  'ftp://example.com',
  'quadlet://open/listing/1',
  'ana@example.edu',
  '1.5 baths',
])('leaves %s as text', (text) => {
  expect(getLinks(text)).toEqual([]);
});

it('keeps every character', () => {
  const text = 'İstanbul 🏠 <b>look</b>\r\nexample.com, then 房 example.org!';

  expect(
    splitLinks(text)
      .map((segment) => segment.text)
      .join(''),
  ).toBe(text);
});
