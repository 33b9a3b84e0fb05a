import { answerViewing, proposeViewing, type Viewing, type ViewingAnswer } from './viewing';
import { describeViewing } from './viewing-text';

const sentAt = '2027-06-01T12:00:00.000Z';
const EARLY_TIME = '2027-06-02T15:00:00.000Z';
const LATE_TIME = '2027-06-03T22:30:00.000Z';
const seekerHeader = { id: 'viewing', senderId: 'seeker', sentAt };
const posterHeader = { id: 'answer', senderId: 'poster', sentAt };

const accept: ViewingAnswer = { kind: 'accept_viewing', viewingId: 'viewing', time: LATE_TIME };
const decline: ViewingAnswer = { kind: 'decline_viewing', viewingId: 'viewing' };
const cancel: ViewingAnswer = { kind: 'cancel_viewing', viewingId: 'viewing' };

const proposeTimes = (times: string[]) =>
  proposeViewing({ kind: 'propose_viewing', mode: 'video', times }, seekerHeader);
const proposed = proposeTimes([LATE_TIME, EARLY_TIME, LATE_TIME]);

it('sorts proposed times and drops repeats', () => {
  expect(proposed.times).toEqual([EARLY_TIME, LATE_TIME]);
});

it.each([
  [sentAt, 'That time has already passed'],
  ['2028-06-02T12:00:00.000Z', 'Choose a time within a year'],
])('refuses a proposal for %s', (time, expectedMessage) => {
  expect(() => proposeTimes([time])).toThrow(expectedMessage);
});

it.each<[Viewing['status'], Viewing['status'], ViewingAnswer]>([
  ['proposed', 'accepted', accept],
  ['proposed', 'declined', decline],
  ['proposed', 'cancelled', cancel],
  ['accepted', 'cancelled', cancel],
])('goes from %s to %s', (status, expectedStatus, answer) => {
  expect(answerViewing({ ...proposed, status }, answer, posterHeader).status).toBe(expectedStatus);
});

it.each<[Viewing['status'], ViewingAnswer]>([
  ['accepted', accept],
  ['accepted', decline],
  ['declined', accept],
  ['declined', cancel],
  ['cancelled', accept],
  ['cancelled', cancel],
])('once %s, refuses %j', (status, answer) => {
  expect(() => answerViewing({ ...proposed, status }, answer, posterHeader)).toThrow(
    `This viewing was already ${status}`,
  );
});

it.each([accept, decline])('refuses $kind from the proposer', (answer) => {
  expect(() => answerViewing(proposed, answer, seekerHeader)).toThrow('Only the other person');
});

it('lets the proposer cancel', () => {
  expect(answerViewing(proposed, cancel, seekerHeader).status).toBe('cancelled');
});

it('refuses to accept a time that was not proposed', () => {
  expect(() => answerViewing(proposeTimes([EARLY_TIME]), accept, posterHeader)).toThrow(
    'not proposed',
  );
});

it('refuses to accept a time that has passed', () => {
  expect(() => answerViewing(proposed, accept, { ...posterHeader, sentAt: LATE_TIME })).toThrow(
    'already passed',
  );
});

it('describes a viewing in campus time', () => {
  expect(describeViewing(proposed, 'America/Chicago')).toBe(
    'Video viewing proposed: Wed, Jun 2, 10:00 AM CDT or Thu, Jun 3, 5:30 PM CDT',
  );
});
