import type { BoundingBox, Point } from '@quadlet/core/geo';
import type { LatLng, Region } from 'react-native-maps';

export function convertToLatLng({ lat, lon }: Point): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertToPoint({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lon: longitude };
}

export function convertToRegion([west, south, east, north]: BoundingBox): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

/** Clamps the result, because a map that is zoomed far out reports a region beyond the world. */
export function convertToBounds(region: Region): BoundingBox {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  return [
    Math.max(longitude - longitudeDelta / 2, -180),
    Math.max(latitude - latitudeDelta / 2, -90),
    Math.min(longitude + longitudeDelta / 2, 180),
    Math.min(latitude + latitudeDelta / 2, 90),
  ];
}
