import type { Point } from '@quadlet/core/geo';
import { MINUTE_MS, SECOND_MS } from '@quadlet/core/dates';
import Geolocation from '@react-native-community/geolocation';

Geolocation.setRNConfiguration({
  // The permissions port requests the permission.
  skipPermissionRequests: true,
  // 'playServices' ignores `timeout`, and crashes when a request starts while another is pending:
  // https://github.com/michalchudziak/react-native-geolocation/issues/357
  locationProvider: 'android',
});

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
