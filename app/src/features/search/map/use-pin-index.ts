import type { BoundingBox } from '@quadlet/core/geo';
import type { ListingFilter } from '@quadlet/core/search/filter';
import type { MapResult } from '@quadlet/core/search/results';
import { useMemo } from 'react';
import { useMapDetail } from '../queries';
import { containsBounds, expandToGrid, intersectBounds } from './bounds';
import { combineMapResults } from './map-detail';
import { createPinIndex, type PinIndex } from './pin-index';

const emptyResult: MapResult = { points: [], isMerged: false, matchCount: 0 };

/** Indexes `overview`. When that is merged into cells, finer points for the viewport replace it. */
export function usePinIndex(
  filter: ListingFilter,
  viewport: BoundingBox,
  overview = emptyResult,
): PinIndex {
  const gridBounds = expandToGrid(viewport);
  const bbox = overview.isMerged ? intersectBounds(gridBounds, filter.bbox ?? gridBounds) : null;
  const detail = useMapDetail(filter, bbox);
  const isDetailComplete = Boolean(bbox && detail && containsBounds(detail.bbox, bbox));
  return useMemo(() => {
    if (!detail) return createPinIndex(overview);
    return createPinIndex(isDetailComplete ? detail : combineMapResults(overview, detail));
  }, [overview, detail, isDetailComplete]);
}
