import { z } from 'zod';

export const METERS_PER_MILE = 1609.344;
export const EARTH_RADIUS_METERS = 6_371_008.8;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const pointSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type Point = z.infer<typeof pointSchema>;

export type BoundingBox = [west: number, south: number, east: number, north: number];

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
const toDegrees = (radians: number) => (radians * 180) / Math.PI;

/** Great-circle distance by the haversine formula. */
export function getDistanceMeters(from: Point, to: Point): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the point `distanceMeters` from `origin` along `bearingDegrees`, clockwise from north. */
export function movePoint(origin: Point, distanceMeters: number, bearingDegrees: number): Point {
  const angle = distanceMeters / EARTH_RADIUS_METERS;
  const bearing = toRadians(bearingDegrees);
  const originLat = toRadians(origin.lat);
  const lat = Math.asin(
    Math.sin(originLat) * Math.cos(angle) +
      Math.cos(originLat) * Math.sin(angle) * Math.cos(bearing),
  );
  const lonDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(originLat),
    Math.cos(angle) - Math.sin(originLat) * Math.sin(lat),
  );
  return { lat: toDegrees(lat), lon: ((origin.lon + toDegrees(lonDelta) + 540) % 360) - 180 };
}

/** Returns the box that encloses the circle of `radiusMeters` around `center`. */
export function getBoundingBox(center: Point, radiusMeters: number): BoundingBox {
  return [
    movePoint(center, radiusMeters, 270).lon,
    movePoint(center, radiusMeters, 180).lat,
    movePoint(center, radiusMeters, 90).lon,
    movePoint(center, radiusMeters, 0).lat,
  ];
}
