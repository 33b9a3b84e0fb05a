import type { Point } from '@quadlet/core/geo';
import { splitHouseNumber } from '@quadlet/core/places/house-number';
import type { PlacesTables } from '../../../db/tables/places';

export interface Locality {
  city?: string;
  state?: string;
}

/** What every format is read into: a place, or a piece of a street with its house numbers. */
export interface PlaceRecord extends Locality {
  kind: 'street' | 'area' | 'town';
  name: string;
  point: Point;
  zip?: string;
  range?: Omit<PlacesTables['address_ranges'], 'streetId' | 'zip'>;
}

export function parseHouseNumber(text: string): number | undefined {
  return splitHouseNumber(text.trim()).houseNumber?.value;
}

/** Returns the range of one address. County files write 0 for a parcel without a number. */
export function createPointRange(
  houseNumber: number | undefined,
  { lat, lon }: Point,
): PlaceRecord['range'] {
  if (!houseNumber) return undefined;
  return { fromNumber: houseNumber, toNumber: houseNumber, side: null, path: [[lon, lat]] };
}
