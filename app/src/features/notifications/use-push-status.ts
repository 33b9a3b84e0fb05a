import { useQuery } from '@tanstack/react-query';
import type { Ports } from '../../ports';
import { usePorts } from '../../services';

export const pushStatusKey = ['push-status'];

export type PushStatus =
  | { state: 'ready'; token: string }
  /** `unsupported` means that this build or device cannot receive push. */
  | { state: 'undetermined' | 'denied' | 'unsupported' };

async function getPushStatus({ permissions, push }: Ports): Promise<PushStatus> {
  const permission = await permissions.checkPermission('notifications');
  if (permission !== 'granted') return { state: permission };
  const token = await push.getDeviceToken();
  return token === null ? { state: 'unsupported' } : { state: 'ready', token };
}

/** Returns whether this device can show a push, or undefined while that is unknown. */
export function usePushStatus(): PushStatus | undefined {
  const ports = usePorts();
  return useQuery({
    queryKey: pushStatusKey,
    queryFn: () => getPushStatus(ports),
    networkMode: 'always',
    // On iOS, FCM has no token until the registration with APNs has finished.
    retry: 3,
    // The student may have changed the permission in the system's settings.
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  }).data;
}
