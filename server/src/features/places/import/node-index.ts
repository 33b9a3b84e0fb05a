import type { Point } from '@quadlet/core/geo';

export interface NodeIndex {
  /** Ignores a node that is not one of the index's `nodeIds`. */
  setPoint(nodeId: number, point: Point): void;
  getPoint(nodeId: number): Point | undefined;
}

/** Holds the positions of `nodeIds` in 16 bytes each. A Map would need about 100. */
export function createNodeIndex(nodeIds: number[]): NodeIndex {
  const sortedIds = Float64Array.from(nodeIds).sort();
  const latitudes = new Float32Array(sortedIds.length).fill(NaN);
  const longitudes = new Float32Array(sortedIds.length);

  function findIndex(nodeId: number): number | undefined {
    let low = 0;
    let high = sortedIds.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if ((sortedIds[middle] ?? Infinity) < nodeId) low = middle + 1;
      else high = middle;
    }
    return sortedIds[low] === nodeId ? low : undefined;
  }

  return {
    setPoint(nodeId, { lat, lon }) {
      const index = findIndex(nodeId);
      if (index === undefined) return;
      latitudes[index] = lat;
      longitudes[index] = lon;
    },
    getPoint(nodeId) {
      const index = findIndex(nodeId) ?? -1;
      const point = { lat: latitudes[index] ?? NaN, lon: longitudes[index] ?? NaN };
      return Number.isNaN(point.lat) ? undefined : point;
    },
  };
}
