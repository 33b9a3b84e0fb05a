import type { ListingFilter } from '@quadlet/core/search/filter';
import { MAP_PRECISION_DEGREES, type MapResult } from '@quadlet/core/search/results';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { Viewer } from '../../http/viewer';
import { selectMatchingListings } from './matching-listings';

/** A phone clusters this many points in under 100 ms. More matches are merged into grid cells. */
const MAX_POINT_COUNT = 1500;
/** The grid is not aligned to the matches, so they can touch one more cell on each axis. */
const CELLS_PER_AXIS = Math.floor(Math.sqrt(MAX_POINT_COUNT)) - 1;

type Axis = 'lat' | 'lon';

function buildCellSize(axis: Axis) {
  const extent = sql`max(${sql.ref(axis)}) - min(${sql.ref(axis)})`;
  return sql<number>`greatest(${MAP_PRECISION_DEGREES},
    case when count(*) > ${MAX_POINT_COUNT} then (${extent}) / ${CELLS_PER_AXIS} end)`;
}

function buildCentroid(axis: Axis) {
  const stepsPerDegree = sql.lit(Math.round(1 / MAP_PRECISION_DEGREES));
  return sql<number>`round(avg(${sql.ref(axis)}) * ${stepsPerDegree}) / ${stepsPerDegree}`;
}

export async function getMapPoints(
  db: Database,
  viewer: Viewer,
  filter: ListingFilter,
): Promise<MapResult> {
  const points = await db
    .with('matches', () =>
      selectMatchingListings(db, viewer, filter).select([
        'approxLat as lat',
        'approxLon as lon',
        'priceMonthly',
      ]),
    )
    // Unless materialized, stale statistics can make PostgreSQL aggregate it once for each match.
    .with(
      (cte) => cte('cell').materialized(),
      (query) =>
        query
          .selectFrom('matches')
          .select([buildCellSize('lat').as('height'), buildCellSize('lon').as('width')]),
    )
    .selectFrom(['matches', 'cell'])
    .select([
      buildCentroid('lat').as('lat'),
      buildCentroid('lon').as('lon'),
      sql<number>`count(*)`.as('count'),
      sql<number>`min("priceMonthly")`.as('minPrice'),
    ])
    .groupBy([sql`floor(matches.lat / cell.height)`, sql`floor(matches.lon / cell.width)`])
    .execute();

  const matchCount = points.reduce((sum, point) => sum + point.count, 0);
  return { matchCount, isMerged: matchCount > MAX_POINT_COUNT, points };
}
