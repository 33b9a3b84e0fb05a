import { suggestFirstMessage } from './suggest-first-message';

const stay = { from: '2027-06-01', to: '2027-08-15' };

it.each([
  ['Hi Priya! Is this available from Jun 1 to Aug 15?', false, stay],
  ['Hi Priya! Is this still available?', false, null],
  ['Hi Priya! Are you still looking for a room?', true, stay],
])('suggests "%s"', (expected, needsRoom, chosenStay) => {
  const conversation = { otherUser: { displayName: 'Priya' }, listing: { needsRoom } };

  expect(suggestFirstMessage(conversation, chosenStay, '2027-03-01')).toBe(expected);
});
