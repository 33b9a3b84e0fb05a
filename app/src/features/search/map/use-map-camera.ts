import { getBoundingBox, METERS_PER_MILE, type BoundingBox, type Point } from '@quadlet/core/geo';
import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type { MapHandle } from '../../../ports';
import { clampBounds, getCorners, getEnclosingBounds, getZoom, zoomBounds } from './bounds';

/** Shows the one-mile ring with a margin. */
const INITIAL_RADIUS_METERS = 1.1 * METERS_PER_MILE;
/** A map fits bounds approximately, and must not stop just short of the requested level. */
const ZOOM_MARGIN = 0.3;

export function useMapCamera(campus: Point) {
  const [map, attachMap] = useState<MapHandle | null>(null);
  const initialBounds = getBoundingBox(campus, INITIAL_RADIUS_METERS);
  const [bounds, setBounds] = useState(initialBounds);
  // The window's size is an estimate until the first layout.
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState({ width, height });
  const zoom = getZoom(bounds, size.width);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  function showPoints(points: Point[]) {
    const enclosingBounds = getEnclosingBounds([...points, ...getCorners(initialBounds)]);
    map?.showBounds(zoomBounds(enclosingBounds, -ZOOM_MARGIN));
  }

  /** Pans only if `point` lies more than `maxY` points below the top of the map. */
  function keepPointAbove(point: Point, maxY: number) {
    const [west, south, east, north] = bounds;
    const latOffset = north - ((north - south) * maxY) / size.height - point.lat;
    if (latOffset > 0)
      map?.showBounds(clampBounds([west, south - latOffset, east, north - latOffset]));
  }

  return {
    mapProps: {
      ref: attachMap,
      initialBounds,
      onBoundsChange: (newBounds: BoundingBox) => setBounds(clampBounds(newBounds)),
    },
    /** For the view that the map fills. */
    handleLayout,
    bounds,
    zoom,
    /** Keeps the campus in view too. */
    showPoints,
    keepPointAbove,
    centerOn: (center: Point) => map?.showBounds(zoomBounds(bounds, 0, center)),
    zoomBy: (zoomDelta: number) => map?.showBounds(zoomBounds(bounds, zoomDelta)),
    zoomTo: (newZoom: number, center: Point) =>
      map?.showBounds(zoomBounds(bounds, newZoom + ZOOM_MARGIN - zoom, center)),
  };
}
