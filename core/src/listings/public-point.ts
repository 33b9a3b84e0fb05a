import { getDistanceMeters, movePoint, type Point } from '../geo';

const MIN_OFFSET_METERS = 150;
/** Also the radius of the circle on the map, which therefore always contains the home. */
export const MAX_OFFSET_METERS = 300;
/** Keeps a new point inside the range after floating-point rounding. */
const ROUNDING_MARGIN_METERS = 0.01;

export function isValidPublicPoint(publicPoint: Point, pin: Point): boolean {
  const offsetMeters = getDistanceMeters(pin, publicPoint);
  return offsetMeters >= MIN_OFFSET_METERS && offsetMeters <= MAX_OFFSET_METERS;
}

/** Draws a point uniformly from the ring around `pin`. `getRandomFraction` returns [0, 1). */
export function createPublicPoint(pin: Point, getRandomFraction: () => number): Point {
  const innerSquared = (MIN_OFFSET_METERS + ROUNDING_MARGIN_METERS) ** 2;
  const outerSquared = (MAX_OFFSET_METERS - ROUNDING_MARGIN_METERS) ** 2;
  const offsetMeters = Math.sqrt(
    innerSquared + getRandomFraction() * (outerSquared - innerSquared),
  );
  return movePoint(pin, offsetMeters, getRandomFraction() * 360);
}
