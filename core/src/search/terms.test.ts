import { listTermPresets } from './terms';

it('lists the next occurrence of each term, soonest first', () => {
  expect(listTermPresets('2027-03-01')).toEqual([
    { label: 'Summer 2027', from: '2027-06-01', to: '2027-08-15' },
    { label: 'Fall 2027', from: '2027-08-20', to: '2027-12-20' },
    { label: 'Academic year 2027–28', from: '2027-08-20', to: '2028-05-15' },
    { label: 'Spring 2028', from: '2028-01-10', to: '2028-05-15' },
  ]);
});

it('still offers a term on its first day', () => {
  expect(listTermPresets('2027-06-01')[0]?.label).toBe('Summer 2027');
});
