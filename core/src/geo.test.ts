import fc from 'fast-check';
import { getDistanceMeters, movePoint } from './geo';

it('measures one degree of latitude as 111.2 km', () => {
  expect(getDistanceMeters({ lat: 40, lon: -74 }, { lat: 41, lon: -74 })).toBeCloseTo(111_195, 0);
});

it('moves a point by the requested distance', () => {
  const createRange = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const point = fc.record({ lat: createRange(-80, 80), lon: createRange(-180, 180) });
  fc.assert(
    fc.property(point, createRange(1, 50_000), createRange(0, 360), (origin, meters, bearing) => {
      expect(getDistanceMeters(origin, movePoint(origin, meters, bearing))).toBeCloseTo(meters, 2);
    }),
    { seed: 1 },
  );
});
