import { combineMapResults } from './map-detail';

it('replaces only the overview cells that lie inside the detail', () => {
  const innerCell = { lat: 43.5, lon: -89.5, count: 1, minPrice: 700 };
  const outerCell = { lat: 45, lon: -89.5, count: 1600, minPrice: 800 };
  const finerPoint = { ...innerCell, lat: 43.51 };

  const { points } = combineMapResults(
    { points: [innerCell, outerCell], matchCount: 1601, isMerged: true },
    { points: [finerPoint], matchCount: 1, isMerged: false, bbox: [-90, 43, -89, 44] },
  );

  expect(points).toEqual([finerPoint, outerCell]);
});
