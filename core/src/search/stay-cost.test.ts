import fc from 'fast-check';
import { addDays } from '../dates';
import { getStayCost, prorateCents } from './stay-cost';

const summer = { from: '2027-06-01', to: '2027-08-15' };

it('gives the same total over any split of a stay', () => {
  const priceArbitrary = fc.integer({ min: 1, max: 20_000 });
  const startArbitrary = fc.nat(1500).map((offset) => addDays('2027-01-01', offset));
  const dayCountsArbitrary = fc.array(fc.integer({ min: 1, max: 200 }), { minLength: 2 });

  fc.assert(
    fc.property(priceArbitrary, startArbitrary, dayCountsArbitrary, (price, start, dayCounts) => {
      let end = addDays(start, -1);
      let summedCents = 0;
      for (const dayCount of dayCounts) {
        summedCents += prorateCents(price, { from: addDays(end, 1), to: addDays(end, dayCount) });
        end = addDays(end, dayCount);
      }

      expect(summedCents).toBe(prorateCents(price, { from: start, to: end }));
    }),
    { seed: 1, numRuns: 500 },
  );
});

it.each([
  ['2027-01-01', '2027-01-31'],
  ['2027-02-01', '2027-02-28'],
  ['2028-02-01', '2028-02-29'],
])('charges one month from %s to %s', (from, to) => {
  expect(prorateCents(905, { from, to })).toBe(90_500);
});

it('adds prorated utilities to prorated rent', () => {
  const listing = { priceMonthly: 900, utilitiesIncluded: false, utilitiesMonthly: 62 };

  expect(getStayCost(listing, summer)).toEqual({ rent: 2235, utilities: 154, total: 2389 });
});

it('ignores the estimate when utilities are included', () => {
  const listing = { priceMonthly: 900, utilitiesIncluded: true, utilitiesMonthly: 62 };

  expect(getStayCost(listing, summer).total).toBe(2235);
});
