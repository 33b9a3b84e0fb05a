import type { BoundingBox } from '@quadlet/core/geo';
import { convertToBounds, convertToRegion } from './map-geometry';

test('bounds are unchanged by conversion to a region and back', () => {
  const bounds: BoundingBox = [-89.5, 43, -89.25, 43.125];

  expect(convertToBounds(convertToRegion(bounds))).toEqual(bounds);
});

test('a region beyond the world is clamped to valid coordinates', () => {
  const region = { latitude: 60, longitude: -150, latitudeDelta: 100, longitudeDelta: 100 };

  expect(convertToBounds(region)).toEqual([-180, 10, -100, 90]);
});
