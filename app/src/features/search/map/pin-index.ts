import type { BoundingBox, Point } from '@quadlet/core/geo';
import type { MapPoint, MapResult } from '@quadlet/core/search/results';
import Supercluster from 'supercluster';
import { getEnclosingBounds, TILE_SIZE } from './bounds';

/** About the width of a price pill, in points. */
const CLUSTER_RADIUS = 60;
/** Listings that still overlap here, within about 50 m, are listed together instead. */
const MAX_CLUSTER_ZOOM = 17;
const MERGED_CELL_ZOOM_DELTA = 2;

/** A map point from the server, or a cluster of them. */
export interface Pin extends MapPoint {
  id: string;
  clusterId?: number;
}

type PinTarget = { kind: 'zoom'; zoom: number } | { kind: 'listings'; bbox: BoundingBox };

export interface PinIndex {
  getPins: (bounds: BoundingBox, zoom: number) => Pin[];
  /** Returns what a tap on `pin` leads to: the zoom that splits it, or else its listings. */
  getTarget: (pin: Pin, zoom: number) => PinTarget;
}

function createClusters(points: MapPoint[]) {
  const clusters = new Supercluster<MapPoint, Pick<MapPoint, 'count' | 'minPrice'>>({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ count, minPrice }) => ({ count, minPrice }),
    reduce(cluster, { count, minPrice }) {
      cluster.count += count;
      cluster.minPrice = Math.min(cluster.minPrice, minPrice);
    },
  });
  return clusters.load(
    points.map((point) => ({
      type: 'Feature',
      properties: point,
      geometry: { type: 'Point', coordinates: [point.lon, point.lat] },
    })),
  );
}

const getPinId = ({ lat, lon }: Point) => `${lat},${lon}`;

export function createPinIndex({ points, isMerged }: Omit<MapResult, 'matchCount'>): PinIndex {
  const clusters = createClusters(points);

  function getPins(bounds: BoundingBox, zoom: number): Pin[] {
    const level = Math.min(Math.round(zoom), MAX_CLUSTER_ZOOM);
    const features = clusters.getClusters(bounds, level);
    return features.map(({ geometry, properties }) => {
      if (!('cluster' in properties)) return { ...properties, id: getPinId(properties) };
      const [lon = 0, lat = 0] = geometry.coordinates;
      const { count, minPrice, cluster_id: clusterId } = properties;
      return { id: getPinId({ lat, lon }), lat, lon, count, minPrice, clusterId };
    });
  }

  function getSplitZoom({ clusterId, count }: Pin, zoom: number): number | null {
    const expansionZoom =
      clusterId === undefined ? Infinity : clusters.getClusterExpansionZoom(clusterId);
    if (expansionZoom <= MAX_CLUSTER_ZOOM) return expansionZoom;
    const hasFinerPoints = isMerged && count > 1 && zoom < MAX_CLUSTER_ZOOM;
    return hasFinerPoints ? zoom + MERGED_CELL_ZOOM_DELTA : null;
  }

  function getTarget(pin: Pin, zoom: number): PinTarget {
    const splitZoom = getSplitZoom(pin, zoom);
    if (splitZoom !== null) return { kind: 'zoom', zoom: splitZoom };
    const members =
      pin.clusterId === undefined
        ? [pin]
        : clusters.getLeaves(pin.clusterId, Infinity).map(({ properties }) => properties);
    return { kind: 'listings', bbox: getEnclosingBounds(members) };
  }

  return { getPins, getTarget };
}
