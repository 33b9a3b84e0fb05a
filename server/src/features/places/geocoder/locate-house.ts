import { getDistanceMeters, type Point } from '@quadlet/core/geo';
import type { AddressRange } from './find-places';
import { interpolatePoint, interpolateRange } from './interpolate';

export interface HouseLocation {
  /** `nearest` is the position of the closest known number, which may be far from the house. */
  method: 'listed' | 'interpolated' | 'nearest';
  point: Point;
  zip: string | null;
}

/** Between neighbors that are further apart, the street may bend or break off. */
const MAX_NEIGHBOR_DISTANCE_METERS = 250;

const getLowNumber = (range: AddressRange) => Math.min(range.fromNumber, range.toNumber);
const getHighNumber = (range: AddressRange) => Math.max(range.fromNumber, range.toNumber);
const getNumberSpan = (range: AddressRange) => getHighNumber(range) - getLowNumber(range);

function getNumberGap(range: AddressRange, houseNumber: number): number {
  return Math.max(getLowNumber(range) - houseNumber, houseNumber - getHighNumber(range), 0);
}

/** Odd and even numbers lie on opposite sides of a street. */
function hasSameParity({ fromNumber, toNumber }: AddressRange, houseNumber: number): boolean {
  return fromNumber % 2 === houseNumber % 2 || toNumber % 2 === houseNumber % 2;
}

function interpolateNeighbors(
  sortedRanges: AddressRange[],
  houseNumber: number,
): HouseLocation | undefined {
  const lower = sortedRanges.find((range) => getHighNumber(range) < houseNumber);
  const upper = sortedRanges.find((range) => getLowNumber(range) > houseNumber);
  if (!lower || !upper) return undefined;

  const start = interpolateRange(lower, houseNumber);
  const end = interpolateRange(upper, houseNumber);
  if (getDistanceMeters(start, end) > MAX_NEIGHBOR_DISTANCE_METERS) return undefined;
  const fraction = getNumberGap(lower, houseNumber) / (getLowNumber(upper) - getHighNumber(lower));
  return { method: 'interpolated', point: interpolatePoint(start, end, fraction), zip: lower.zip };
}

/** Locates `houseNumber` among one street's `ranges`. Returns undefined when there are none. */
export function locateHouse(
  ranges: AddressRange[],
  houseNumber: number,
  zip?: string,
): HouseLocation | undefined {
  const sortedRanges = ranges.toSorted(
    (first, second) =>
      getNumberGap(first, houseNumber) - getNumberGap(second, houseNumber) ||
      Number(second.zip === zip) - Number(first.zip === zip) ||
      getNumberSpan(first) - getNumberSpan(second),
  );
  const sameSideRanges = sortedRanges.filter((range) => hasSameParity(range, houseNumber));

  const listedRange = sameSideRanges.find((range) => getNumberGap(range, houseNumber) === 0);
  if (listedRange) {
    return {
      method: 'listed',
      point: interpolateRange(listedRange, houseNumber),
      zip: listedRange.zip,
    };
  }

  const [nearestRange] = sortedRanges;
  if (!nearestRange) return undefined;
  const nearestPoint = interpolateRange(nearestRange, houseNumber);
  return (
    interpolateNeighbors(sameSideRanges, houseNumber) ?? {
      method: 'nearest',
      point: nearestPoint,
      zip: nearestRange.zip,
    }
  );
}
