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

/** A spreadsheet may have saved 1216 as "1,216", "1.216" or "1 216". */
export function parseHouseNumber(text: string): number | undefined {
  const ungroupedText = text.trim().replace(/^(\d{1,3})[,.\s](\d{3})$/, '$1$2');
  return splitHouseNumber(ungroupedText).houseNumber?.value;
}

/** Returns the range of one address. County files write 0 for a parcel without a number. */
export function createPointRange(
  houseNumber: number | undefined,
  { lat, lon }: Point,
): PlaceRecord['range'] {
  if (!houseNumber) return undefined;
  return { fromNumber: houseNumber, toNumber: houseNumber, side: null, path: [[lon, lat]] };
}
