import { getDistanceMeters, movePoint, type Point } from '@quadlet/core/geo';
import type { AddressRange } from './find-places';

/** From a street's center line to the houses on one side. */
const SETBACK_METERS = 10;

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: start.lon + (end.lon - start.lon) * fraction,
  };
}

/** Treats the Earth as flat, which is accurate over one street segment. */
function getBearingDegrees(start: Point, end: Point): number {
  const eastward = (end.lon - start.lon) * Math.cos((start.lat * Math.PI) / 180);
  return (Math.atan2(eastward, end.lat - start.lat) * 180) / Math.PI;
}

function getRangeFraction({ fromNumber, toNumber }: AddressRange, houseNumber: number): number {
  if (fromNumber === toNumber) return 0.5;
  return Math.max(0, Math.min(1, (houseNumber - fromNumber) / (toNumber - fromNumber)));
}

/** Returns where `houseNumber` lies along `range`. A number outside it gets the nearer end. */
export function interpolateRange(range: AddressRange, houseNumber: number): Point {
  const points = range.path.map(([lon, lat]) => ({ lat, lon }));
  const segments = points.map((start, index) => {
    const end = points[index + 1] ?? start;
    return { start, end, lengthMeters: getDistanceMeters(start, end) };
  });
  const totalMeters = segments.reduce((sum, { lengthMeters }) => sum + lengthMeters, 0);
  const targetMeters = totalMeters * getRangeFraction(range, houseNumber);

  let startMeters = 0;
  for (const { start, end, lengthMeters } of segments) {
    if (startMeters + lengthMeters >= targetMeters) {
      if (lengthMeters === 0) return start;
      const point = interpolatePoint(start, end, (targetMeters - startMeters) / lengthMeters);
      const turnDegrees = range.side === 'left' ? -90 : 90;
      return movePoint(point, SETBACK_METERS, getBearingDegrees(start, end) + turnDegrees);
    }
    startMeters += lengthMeters;
  }
  throw new Error(`An address range of streetId ${range.streetId} has an empty path`);
}
