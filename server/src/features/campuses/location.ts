import lookUpTimeZone from '@photostructure/tz-lookup';
import { EARTH_RADIUS_METERS, type Point } from '@quadlet/core/geo';
import { sql, type RawBuilder } from 'kysely';

export function getLocationColumns({ lat, lon }: Point) {
  return { lat, lon, timeZone: lookUpTimeZone(lat, lon) };
}

/** The haversine distance from `campus` to a `listings` row's public point. Null without a pin. */
export function buildDistanceMeters(campus: Point): RawBuilder<number | null> {
  const haversine = sql`sind(("approxLat" - ${campus.lat}) / 2) ^ 2
    + cosd(${campus.lat}) * cosd("approxLat") * sind(("approxLon" - ${campus.lon}) / 2) ^ 2`;
  return sql`case when "approxLat" is not null
    then round(asin(least(1, sqrt(${haversine}))) * 2 * ${EARTH_RADIUS_METERS}) end`;
}
