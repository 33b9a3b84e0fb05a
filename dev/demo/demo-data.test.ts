import { listingContentSchema, normalizeContent } from '@quadlet/core/listings/content';
import { getContentErrors } from '@quadlet/core/listings/validation';
import { screenText } from '@quadlet/core/safety/screen-text';
import { randomUUID } from 'node:crypto';
import { demoChats } from './activity';
import { readDemoListings } from './listings';

test.each(['2027-01-08', '2027-05-14', '2027-07-04', '2027-12-31'])(
  'every demo listing can be published on %s',
  async (today) => {
    const listings = await readDemoListings(today);
    const errors = listings.flatMap(({ fields }) => {
      const content = listingContentSchema.parse({ ...fields, photoIds: [randomUUID()] });
      return Object.values(getContentErrors(normalizeContent(content), 'active', today));
    });
    expect(listings).toHaveLength(40);
    expect(errors).toEqual([]);
  },
);

test('exactly one demo message gets a scam warning', () => {
  const scamMessages = demoChats
    .flatMap(({ messages }) => messages)
    .filter(([, text]) => screenText(text, 'message').some(({ flag }) => flag === 'scam'));
  expect(scamMessages).toHaveLength(1);
});
