import { getTimeSlots } from './viewing-times';

const NOW = new Date('2027-01-01T00:00:00Z');

it.each([
  ['in winter', '2027-01-15', 'America/Chicago', '2027-01-15T14:00:00.000Z'],
  [
    'on the day that clocks go forward',
    '2027-03-14',
    'America/Los_Angeles',
    '2027-03-14T15:00:00.000Z',
  ],
  [
    'on the day that clocks go back',
    '2027-11-07',
    'America/Los_Angeles',
    '2027-11-07T16:00:00.000Z',
  ],
  ['west of the date line', '2027-06-01', 'Pacific/Guam', '2027-05-31T22:00:00.000Z'],
])('starts at 8:00 campus time %s', (_name, date, timeZone, expectedTime) => {
  expect(getTimeSlots(date, timeZone, NOW)[0]).toMatchObject({
    time: expectedTime,
    label: '8:00 AM',
  });
});

it('omits the times that have passed', () => {
  const slots = getTimeSlots('2027-01-15', 'America/Chicago', new Date('2027-01-16T02:10:00Z'));

  expect(slots.map((slot) => slot.label)).toEqual(['8:30 PM', '9:00 PM']);
});
