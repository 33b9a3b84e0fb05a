import type { Point } from '@quadlet/core/geo';
import { MINUTE_MS, SECOND_MS } from '@quadlet/core/dates';
import Geolocation from '@react-native-community/geolocation';

// The permissions port does the asking. Without Play services, Android's own provider is used.
Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'playServices' });

export function getCurrentLocation(): Promise<Point> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      ({ code, message }) =>
        reject(new Error(`getCurrentPosition failed with code ${code}: ${message}`)),
      { timeout: 15 * SECOND_MS, maximumAge: MINUTE_MS },
    );
  });
}
