import { getDistanceMeters } from '@quadlet/core/geo';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import type { Place } from './find-places';
import { interpolatePoint } from './interpolate';

/** Streets are stored as addresses, so two intersect where their addresses come this close. */
const MAX_GAP_METERS = 150;
/** Bounds the comparison of all pairs. */
const MAX_POINT_COUNT = 500;

async function listStreetPoints(db: Database, streets: Place[]) {
  const rows = await db
    .selectFrom('address_ranges')
    .select(['streetId', sql<number>`path[1][1]`.as('lon'), sql<number>`path[1][2]`.as('lat')])
    .where('streetId', '=', sql<number>`any(${streets.map(({ id }) => id)})`)
    .execute();
  const stride = Math.ceil(rows.length / MAX_POINT_COUNT);
  return rows.filter((_row, index) => index % stride === 0);
}

type StreetPoint = Awaited<ReturnType<typeof listStreetPoints>>[number];

function findClosestPair(firstPoints: StreetPoint[], secondPoints: StreetPoint[]) {
  let closestPair: [StreetPoint, StreetPoint] | undefined;
  let minGapMeters = MAX_GAP_METERS;
  for (const first of firstPoints) {
    for (const second of secondPoints) {
      const gapMeters = getDistanceMeters(first, second);
      if (gapMeters >= minGapMeters || first.streetId === second.streetId) continue;
      closestPair = [first, second];
      minGapMeters = gapMeters;
    }
  }
  return closestPair;
}

/** Returns where one of `firstStreets` meets one of `secondStreets`, as a street of both names. */
export async function findIntersection(
  db: Database,
  firstStreets: Place[],
  secondStreets: Place[],
): Promise<Place | undefined> {
  const pair = findClosestPair(
    await listStreetPoints(db, firstStreets),
    await listStreetPoints(db, secondStreets),
  );
  const firstStreet = firstStreets.find(({ id }) => id === pair?.[0].streetId);
  const secondStreet = secondStreets.find(({ id }) => id === pair?.[1].streetId);
  if (!pair || !firstStreet || !secondStreet) return undefined;
  const name = `${firstStreet.name} & ${secondStreet.name}`;
  return { ...firstStreet, ...interpolatePoint(...pair, 0.5), name };
}
