import { getDistanceMeters, type Point } from '@quadlet/core/geo';
import type { Place } from './find-places';

/** What is known about where the student is looking. */
export interface SearchArea {
  /** The typed ZIP code's center, or else the campus. */
  center?: Point;
  zipPlace?: Place;
  /** The towns and neighborhoods whose names occur in the query. */
  localities: Place[];
}

/** A street is looked for within this distance of the center, unless its town is typed. */
const SEARCH_RADIUS_METERS = 100_000;

export function getCenterDistanceMeters({ center }: SearchArea, point: Point): number {
  return center ? getDistanceMeters(center, point) : 0;
}

export function isInSearchRadius(area: SearchArea, point: Point): boolean {
  return getCenterDistanceMeters(area, point) <= SEARCH_RADIUS_METERS;
}
