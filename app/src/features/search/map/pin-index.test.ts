import { getBoundingBox, movePoint } from '@quadlet/core/geo';
import type { MapPoint } from '@quadlet/core/search/results';
import { createPinIndex, type PinIndex } from './pin-index';

const center = { lat: 43.07, lon: -89.41 };
const viewport = getBoundingBox(center, 5000);
const CITY_ZOOM = 12;

function createPoint(metersEast: number, count = 1, minPrice = 900): MapPoint {
  return { ...movePoint(center, metersEast, 90), count, minPrice };
}

function getTargets(pinIndex: PinIndex, zoom: number) {
  return pinIndex.getPins(viewport, zoom).map((pin) => pinIndex.getTarget(pin, zoom));
}

it('sums the counts of a cluster and keeps its lowest price', () => {
  const points = [createPoint(0, 40, 800), createPoint(100, 2, 650)];

  const pins = createPinIndex({ points, isMerged: true }).getPins(viewport, CITY_ZOOM);

  expect(pins).toMatchObject([{ count: 42, minPrice: 650 }]);
});

it('zooms a cluster to the level that splits it', () => {
  const pinIndex = createPinIndex({ points: [createPoint(0), createPoint(300)], isMerged: false });

  expect(getTargets(pinIndex, CITY_ZOOM)).toEqual([{ kind: 'zoom', zoom: 15 }]);
  expect(pinIndex.getPins(viewport, 15)).toHaveLength(2);
});

it('lists the listings of a cluster that no zoom level splits', () => {
  const pinIndex = createPinIndex({ points: [createPoint(0), createPoint(5)], isMerged: false });

  expect(getTargets(pinIndex, 19)).toMatchObject([{ kind: 'listings' }]);
});

it('zooms into a merged cell, whose listings can lie apart', () => {
  const pinIndex = createPinIndex({ points: [createPoint(0, 30)], isMerged: true });

  expect(getTargets(pinIndex, CITY_ZOOM)).toMatchObject([{ kind: 'zoom' }]);
});
