import fc from 'fast-check';
import { canChangeStatus, getEffectiveStatus, listingStatuses, type ListingStatus } from './status';

/** Applies each allowed request in turn to a new draft, and returns every status that it had. */
const historyArbitrary = fc.array(fc.constantFrom(...listingStatuses)).map((requests) => {
  const history: ListingStatus[] = ['draft'];
  for (const status of requests) {
    if (canChangeStatus(history[history.length - 1], status)) history.push(status);
  }
  return history;
});

function getStatusesAfter(history: ListingStatus[], status: ListingStatus) {
  return history.includes(status) ? history.slice(history.indexOf(status) + 1) : [];
}

function assertForAllHistories(predicate: (history: ListingStatus[]) => boolean) {
  fc.assert(fc.property(historyArbitrary, predicate), { seed: 1, numRuns: 1000 });
}

test('exactly the documented transitions are allowed', () => {
  const allowedTransitions = listingStatuses.flatMap((from) =>
    listingStatuses.filter((to) => canChangeStatus(from, to)).map((to) => `${from} > ${to}`),
  );
  expect(allowedTransitions).toEqual([
    'draft > active',
    'draft > removed',
    'active > paused',
    'active > rented',
    'active > removed',
    'paused > active',
    'paused > rented',
    'paused > removed',
    'rented > removed',
  ]);
});

test('no sequence of transitions returns to draft', () => {
  assertForAllHistories((history) => !getStatusesAfter(history, 'draft').includes('draft'));
});

test('only removal follows rented', () => {
  assertForAllHistories((history) =>
    getStatusesAfter(history, 'rented').every((status) => status === 'removed'),
  );
});

test('nothing follows removal', () => {
  assertForAllHistories((history) => getStatusesAfter(history, 'removed').length === 0);
});

test.each([
  ['active', '2027-08-15', 'active'],
  ['active', '2027-08-14', 'paused'],
  ['active', null, 'active'],
  ['rented', '2027-08-14', 'rented'],
] as const)(
  'on 2027-08-15, a listing that is %s until %s is %s',
  (status, availableTo, expected) => {
    expect(getEffectiveStatus({ status, availableTo }, '2027-08-15')).toBe(expected);
  },
);
