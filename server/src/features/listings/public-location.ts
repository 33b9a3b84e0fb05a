import { getBoundingBox, getDistanceMeters, type Point } from '@quadlet/core/geo';
import type { ListingContent } from '@quadlet/core/listings/content';
import {
  createPublicPoint,
  isValidPublicPoint,
  MAX_OFFSET_METERS,
} from '@quadlet/core/listings/public-point';
import { randomInt } from 'node:crypto';
import type { Database } from '../../db/database';
import type { Viewer } from '../../http/viewer';
import type { ListingRow } from './own-listing';

const RANDOM_RANGE = 2 ** 32;
const getSecureRandomFraction = () => randomInt(RANDOM_RANGE) / RANDOM_RANGE;

/** Reuses the owner's oldest valid point: averaging several fresh offsets would reveal the home. */
async function findOrCreatePublicPoint(db: Database, ownerId: string, pin: Point): Promise<Point> {
  const [, south, , north] = getBoundingBox(pin, MAX_OFFSET_METERS);
  const candidates = await db
    .selectFrom('public_points')
    .select(['lat', 'lon'])
    .where('ownerId', '=', ownerId)
    .where((eb) => eb.between('lat', south, north))
    .orderBy('id')
    .execute();
  const reusablePoint = candidates.find((candidate) => isValidPublicPoint(candidate, pin));
  if (reusablePoint) return reusablePoint;

  const publicPoint = createPublicPoint(pin, getSecureRandomFraction);
  await db
    .insertInto('public_points')
    .values({ ownerId, ...publicPoint })
    .execute();
  return publicPoint;
}

/** Returns the location columns that other students' queries may use. */
export async function resolvePublicLocation(
  transaction: Database,
  viewer: Viewer,
  { lat, lon }: ListingContent,
): Promise<Pick<ListingRow, 'approxLat' | 'approxLon' | 'distanceMeters'>> {
  if (lat === null || lon === null) {
    return { approxLat: null, approxLon: null, distanceMeters: null };
  }
  const publicPoint = await findOrCreatePublicPoint(transaction, viewer.userId, { lat, lon });
  return {
    approxLat: publicPoint.lat,
    approxLon: publicPoint.lon,
    distanceMeters: Math.round(getDistanceMeters(viewer.campus, publicPoint)),
  };
}
