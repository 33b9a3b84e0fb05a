import { getDateFit } from './stay';

const summer = { from: '2027-06-01', to: '2027-08-15' };

it.each([
  ['2027-06-01', '2027-08-15', 'Covers your whole stay'],
  ['2027-01-01', null, 'Covers your whole stay'],
  ['2027-05-15', '2027-07-31', 'Covers 61 of your 76 days'],
  ['2027-08-15', null, 'Covers 1 of your 76 days'],
  ['2027-08-16', null, 'Outside your dates'],
])('describes a listing from %s to %s as "%s"', (availableFrom, availableTo, expectedLabel) => {
  expect(getDateFit({ availableFrom, availableTo }, summer).label).toBe(expectedLabel);
});
