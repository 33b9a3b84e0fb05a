import { chooseSubletPairs } from './sublet-pairs';

const stay = { from: '2027-06-01', to: '2027-08-31' };

function createSublet(availableFrom: string, availableTo: string, priceMonthly: number) {
  return {
    availableFrom,
    availableTo,
    priceMonthly,
    utilitiesIncluded: true,
    utilitiesMonthly: null,
  };
}

const june = createSublet('2027-05-01', '2027-06-30', 800);

it('pairs a sublet with one that starts the next day', () => {
  const pairs = chooseSubletPairs([june], [createSublet('2027-07-01', '2027-09-30', 900)], stay);

  expect(pairs).toMatchObject([{ first: { cost: 800 }, second: { cost: 1800 }, totalCost: 2600 }]);
});

it('rejects a pair with a gap of one day', () => {
  const secondListings = [createSublet('2027-07-02', '2027-09-30', 900)];

  expect(chooseSubletPairs([june], secondListings, stay)).toEqual([]);
});

it.each([
  [700, '2027-06-16'],
  [900, '2027-07-01'],
])('moves to an overlapping sublet at $%i on %s, the cheapest day', (price, expectedDate) => {
  const [pair] = chooseSubletPairs([june], [createSublet('2027-06-16', '2027-09-30', price)], stay);

  expect(pair?.second.from).toBe(expectedDate);
});
