import fc from 'fast-check';
import { getDistanceMeters } from '../geo';
import { createPublicPoint, isValidPublicPoint } from './public-point';

const fraction = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
const pinArbitrary = fc.record({
  lat: fc.double({ min: -85, max: 85, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});
const pointPairArbitrary = fc
  .tuple(pinArbitrary, fraction, fraction)
  .map(([pin, ...fractions]) => ({
    pin,
    publicPoint: createPublicPoint(pin, () => fractions.shift() ?? 0),
  }));

test('the public point is 150 to 300 m from the pin', () => {
  fc.assert(
    fc.property(pointPairArbitrary, ({ pin, publicPoint }) => {
      expect(getDistanceMeters(pin, publicPoint)).toBeGreaterThanOrEqual(150);
      expect(getDistanceMeters(pin, publicPoint)).toBeLessThanOrEqual(300);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a public point can be reused for the pin that it was drawn for', () => {
  fc.assert(
    fc.property(pointPairArbitrary, ({ pin, publicPoint }) => isValidPublicPoint(publicPoint, pin)),
    { seed: 2, numRuns: 1000 },
  );
});
