import type { Point } from '@quadlet/core/geo';
import type { Database } from '../../../db/database';

interface ZipCode extends Point {
  city: string | null;
  state: string | null;
}

/** Returns the ZIP code `zip`, or the one nearest to `point` when `zip` is missing or unknown. */
export type FindZipCode = (zip: string | undefined, point: Point) => ZipCode | undefined;

/** Points that agree to two decimals, about 1 km, share one search. */
const CELL_DECIMAL_COUNT = 2;

function findNearest(zipCodes: ZipCode[], { lat, lon }: Point): ZipCode | undefined {
  const lonScale = Math.cos((lat * Math.PI) / 180);
  let nearest: ZipCode | undefined;
  let minSquaredDistance = Infinity;
  for (const zipCode of zipCodes) {
    const squaredDistance = (zipCode.lat - lat) ** 2 + ((zipCode.lon - lon) * lonScale) ** 2;
    if (squaredDistance < minSquaredDistance) {
      nearest = zipCode;
      minSquaredDistance = squaredDistance;
    }
  }
  return nearest;
}

export async function loadZipIndex(db: Database): Promise<FindZipCode> {
  const zipCodes = await db
    .selectFrom('places')
    .select(['name', 'city', 'state', 'lat', 'lon'])
    .where('kind', '=', 'zip')
    .execute();
  const zipCodeByName = new Map(zipCodes.map((zipCode) => [zipCode.name, zipCode]));
  const zipCodeByCell = new Map<string, ZipCode | undefined>();

  function findByPoint(point: Point) {
    const cell = `${point.lat.toFixed(CELL_DECIMAL_COUNT)},${point.lon.toFixed(CELL_DECIMAL_COUNT)}`;
    if (!zipCodeByCell.has(cell)) zipCodeByCell.set(cell, findNearest(zipCodes, point));
    return zipCodeByCell.get(cell);
  }

  return (zip, point) => zipCodeByName.get(zip ?? '') ?? findByPoint(point);
}
