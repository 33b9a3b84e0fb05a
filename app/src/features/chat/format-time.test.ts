import dayjs from 'dayjs';
import { formatDay } from './format-time';

it.each([
  ['2027-06-10T00:01', 'Today'],
  ['2027-06-09T23:59', 'Yesterday'],
  ['2027-06-04T12:00', 'Friday'],
  ['2027-06-03T12:00', 'Jun 3'],
  ['2026-12-31T12:00', 'Dec 31, 2026'],
])('formats %s as %s on June 10, 2027', (time, expected) => {
  expect(formatDay(time, dayjs('2027-06-10T09:00'))).toBe(expected);
});
