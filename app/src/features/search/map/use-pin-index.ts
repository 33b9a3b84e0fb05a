import type { BoundingBox } from '@quadlet/core/geo';
import type { ListingFilter } from '@quadlet/core/search/filter';
import type { MapResult } from '@quadlet/core/search/results';
import { useMemo } from 'react';
import { useSearchMap } from '../queries';
import { intersectBounds } from './bounds';
import { createPinIndex, type PinIndex } from './pin-index';

const emptyResult = { points: [], isMerged: false };

/** Indexes `overview`. When that is merged into cells, finer points for the viewport replace it. */
export function usePinIndex(
  overview: MapResult | undefined,
  filter: ListingFilter,
  viewport: BoundingBox,
): PinIndex {
  const bbox = overview?.isMerged ? intersectBounds(viewport, filter.bbox ?? viewport) : null;
  const viewportResult = useSearchMap(bbox && { ...filter, bbox }).data;
  const result = (bbox && viewportResult) ?? overview ?? emptyResult;
  return useMemo(() => createPinIndex(result), [result]);
}
