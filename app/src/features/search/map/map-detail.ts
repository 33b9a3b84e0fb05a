import type { BoundingBox } from '@quadlet/core/geo';
import type { MapResult } from '@quadlet/core/search/results';
import { containsPoint } from './bounds';

/** The finer points of one part of a merged result. */
export interface MapDetail extends MapResult {
  bbox: BoundingBox;
}

/** Returns the points of `detail`, plus those of `overview` that lie outside `detail.bbox`. */
export function combineMapResults(overview: MapResult, detail: MapDetail): MapResult {
  const outerPoints = overview.points.filter((point) => !containsPoint(detail.bbox, point));
  return { ...overview, points: [...detail.points, ...outerPoints] };
}
