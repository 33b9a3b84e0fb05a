import type { BoundingBox, Point } from '@quadlet/core/geo';
import { MAP_PRECISION_DEGREES } from '@quadlet/core/search/results';

export const TILE_SIZE = 256;

const clampDegrees = (degrees: number, limit: number) => Math.max(-limit, Math.min(limit, degrees));

/** A map that is zoomed far out reports bounds beyond the globe. */
export function clampBounds([west, south, east, north]: BoundingBox): BoundingBox {
  return [
    clampDegrees(west, 180),
    clampDegrees(south, 90),
    clampDegrees(east, 180),
    clampDegrees(north, 90),
  ];
}

function getCenter([west, south, east, north]: BoundingBox): Point {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** The fractional web-map zoom level at which `bounds` is `mapWidth` points wide. */
export function getZoom([west, , east]: BoundingBox, mapWidth: number): number {
  return Math.log2((360 * mapWidth) / (TILE_SIZE * (east - west)));
}

/** Zooms in by `zoomDelta` levels, or out when it is negative, and centers on `center`. */
export function zoomBounds(
  bounds: BoundingBox,
  zoomDelta: number,
  { lat, lon }: Point = getCenter(bounds),
): BoundingBox {
  const [west, south, east, north] = bounds;
  const scale = 2 ** -zoomDelta;
  const halfWidth = ((east - west) * scale) / 2;
  const halfHeight = ((north - south) * scale) / 2;
  return clampBounds([lon - halfWidth, lat - halfHeight, lon + halfWidth, lat + halfHeight]);
}

export function containsPoint(
  [west, south, east, north]: BoundingBox,
  { lat, lon }: Point,
): boolean {
  return west <= lon && lon <= east && south <= lat && lat <= north;
}

export function getCorners([west, south, east, north]: BoundingBox): Point[] {
  return [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
}

export function containsBounds(outer: BoundingBox, inner: BoundingBox): boolean {
  return getCorners(inner).every((corner) => containsPoint(outer, corner));
}

/** Rounds outward to a grid that scales with `bounds`, so that a short pan needs no new request. */
export function expandToGrid([west, south, east, north]: BoundingBox): BoundingBox {
  const width = Math.max(east - west, MAP_PRECISION_DEGREES);
  const cellSize = 2 ** Math.floor(Math.log2(width / 2));
  const roundDown = (degrees: number) => Math.floor(degrees / cellSize) * cellSize;
  const roundUp = (degrees: number) => Math.ceil(degrees / cellSize) * cellSize;
  return clampBounds([roundDown(west), roundDown(south), roundUp(east), roundUp(north)]);
}

/** Returns null when the two do not overlap. */
export function intersectBounds(first: BoundingBox, second: BoundingBox): BoundingBox | null {
  const west = Math.max(first[0], second[0]);
  const south = Math.max(first[1], second[1]);
  const east = Math.min(first[2], second[2]);
  const north = Math.min(first[3], second[3]);
  return west <= east && south <= north ? [west, south, east, north] : null;
}

/** Has a margin for the rounding of `points`, so that it contains their listings. */
export function getEnclosingBounds(points: Point[]): BoundingBox {
  const lats = points.map(({ lat }) => lat);
  const lons = points.map(({ lon }) => lon);
  return clampBounds([
    Math.min(...lons) - MAP_PRECISION_DEGREES,
    Math.min(...lats) - MAP_PRECISION_DEGREES,
    Math.max(...lons) + MAP_PRECISION_DEGREES,
    Math.max(...lats) + MAP_PRECISION_DEGREES,
  ]);
}
