import { getBoundingBox, METERS_PER_MILE, type BoundingBox, type Point } from '@quadlet/core/geo';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { MapHandle } from '../../../ports';
import { clampBounds, getCorners, getEnclosingBounds, getZoom, zoomBounds } from './bounds';

/** Shows the one-mile ring with a margin. */
const INITIAL_RADIUS_METERS = 1.1 * METERS_PER_MILE;
/** A map fits bounds approximately, and must not stop just short of the requested level. */
const ZOOM_MARGIN = 0.3;
/** Mini-cards can hide a point that lies below this share of the map's height. */
const COVERED_HEIGHT_SHARE = 0.68;

export function useMapCamera(campus: Point) {
  const [map, attachMap] = useState<MapHandle | null>(null);
  const initialBounds = getBoundingBox(campus, INITIAL_RADIUS_METERS);
  const [bounds, setBounds] = useState(initialBounds);
  const zoom = getZoom(bounds, useWindowDimensions().width);

  function showPoints(points: Point[]) {
    const enclosingBounds = getEnclosingBounds([...points, ...getCorners(initialBounds)]);
    map?.showBounds(zoomBounds(enclosingBounds, -ZOOM_MARGIN));
  }

  function panAboveMiniCards(point: Point) {
    const [west, south, east, north] = bounds;
    const latOffset = south + (north - south) * COVERED_HEIGHT_SHARE - point.lat;
    if (latOffset > 0)
      map?.showBounds(clampBounds([west, south - latOffset, east, north - latOffset]));
  }

  return {
    mapProps: {
      ref: attachMap,
      initialBounds,
      onBoundsChange: (newBounds: BoundingBox) => setBounds(clampBounds(newBounds)),
    },
    bounds,
    zoom,
    /** Keeps the campus in view too. */
    showPoints,
    panAboveMiniCards,
    centerOn: (center: Point) => map?.showBounds(zoomBounds(bounds, 0, center)),
    zoomBy: (zoomDelta: number) => map?.showBounds(zoomBounds(bounds, zoomDelta)),
    zoomTo: (newZoom: number, center: Point) =>
      map?.showBounds(zoomBounds(bounds, newZoom + ZOOM_MARGIN - zoom, center)),
  };
}
