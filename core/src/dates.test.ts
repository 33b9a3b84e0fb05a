import { addDays, countDays, formatDateRange, getDateInTimeZone } from './dates';

it('adds days across a daylight saving transition', () => {
  expect(addDays('2027-03-13', 2)).toBe('2027-03-15');
});

it('counts both the first and the last day', () => {
  expect(countDays('2027-06-01', '2027-08-15')).toBe(76);
});

it.each([
  ['America/Los_Angeles', '2027-08-15'],
  ['Asia/Tokyo', '2027-08-16'],
])('returns the calendar date in %s', (timeZone, expected) => {
  expect(getDateInTimeZone(new Date('2027-08-16T01:00:00Z'), timeZone)).toBe(expected);
});

it('changes the date at the first millisecond after midnight', () => {
  const instants = ['2027-08-15T18:14:59.999Z', '2027-08-15T18:15:00.000Z'];

  const dates = instants.map((instant) => getDateInTimeZone(new Date(instant), 'Asia/Kathmandu'));

  expect(dates).toEqual(['2027-08-15', '2027-08-16']);
});

it.each([
  ['2027-06-01', '2027-08-15', 'Jun 1 – Aug 15'],
  ['2027-08-20', '2028-05-15', 'Aug 20, 2027 – May 15, 2028'],
  ['2027-06-01', null, 'From Jun 1'],
  [null, '2027-08-15', 'Until Aug 15'],
])('formats the range %s to %s', (from, to, expected) => {
  expect(formatDateRange(from, to, '2027-01-08')).toBe(expected);
});
