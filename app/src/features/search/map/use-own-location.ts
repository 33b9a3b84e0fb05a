import type { Point } from '@quadlet/core/geo';
import { useMutation } from '@tanstack/react-query';
import { usePorts } from '../../../services';
import { useDialogs } from '../../../ui/DialogProvider';
import { useShowToast } from '../../../ui/ToastProvider';

/** The location is asked for only on a tap, and is never sent to the server. */
export function useOwnLocation(onLocated: (location: Point) => void) {
  const { permissions, getCurrentLocation } = usePorts();
  const { askToConfirm } = useDialogs();
  const showToast = useShowToast();

  async function requestLocation(): Promise<Point | null> {
    const status = await permissions.requestPermission('location');
    if (status === 'granted') return getCurrentLocation();
    const shouldOpenSettings = await askToConfirm({
      title: 'Location is off',
      message: 'Allow location in Settings to see yourself on the map. Search works without it.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await permissions.openSettings();
    return null;
  }

  const { data, isPending, mutate } = useMutation({
    mutationFn: requestLocation,
    onSuccess(location) {
      if (location) onLocated(location);
    },
    onError: () => showToast("Couldn't find your location"),
  });
  return { ownLocation: data ?? null, isLocating: isPending, locateDevice: () => mutate() };
}
