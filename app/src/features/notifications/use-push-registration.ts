import { notificationEndpoints } from '@quadlet/core/notifications/endpoints';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi, usePorts } from '../../services';
import { pushStatusKey, usePushStatus, type PushStatus } from './use-push-status';

const MAX_RETRY_COUNT = 20;

/**
 * Keeps the session's device token on the server, but only while the device can show a push.
 * FCM reports success even without the permission, which would suppress the unread mail.
 */
export function usePushRegistration(): void {
  const api = useApi();
  const { push } = usePorts();
  const queryClient = useQueryClient();
  const pushStatus = usePushStatus();

  const { mutate: reportStatus } = useMutation({
    scope: { id: 'push-registration' },
    networkMode: 'online',
    retry: MAX_RETRY_COUNT,
    mutationFn: (status: PushStatus) =>
      status.state === 'ready'
        ? api.request(notificationEndpoints.registerDeviceToken, { body: { token: status.token } })
        : api.request(notificationEndpoints.unregisterDeviceToken),
  });

  // A new `api` means a new session, which has no token yet.
  useEffect(() => {
    if (pushStatus) reportStatus(pushStatus);
  }, [api, pushStatus, reportStatus]);

  useEffect(
    () =>
      push.onDeviceTokenChanged(
        () => void queryClient.invalidateQueries({ queryKey: pushStatusKey }),
      ),
    [push, queryClient],
  );
}
