import { notificationEndpoints } from '@quadlet/core/notifications/endpoints';
import type { NotificationSettings } from '@quadlet/core/notifications/settings';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { persistedQueryOptions } from '../../client/query-cache';
import { useApi } from '../../services';
import { useShowError } from '../../ui/ToastProvider';

const settingsKey = ['notification-settings'];

export function useNotificationSettings() {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: settingsKey,
    queryFn: () => api.request(notificationEndpoints.getNotificationSettings),
  });
}

interface SettingChange {
  name: keyof NotificationSettings;
  isEnabled: boolean;
}

/** Shows the change at once, and rolls it back when the server does not store it. */
export function useUpdateNotificationSetting(): (change: SettingChange) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const showError = useShowError();

  function setCachedSetting({ name, isEnabled }: SettingChange) {
    queryClient.setQueryData<NotificationSettings>(
      settingsKey,
      (settings) => settings && { ...settings, [name]: isEnabled },
    );
  }

  return useMutation({
    // A scope sends the requests in order, so the last tap wins.
    scope: { id: 'notification-settings' },
    mutationFn: ({ name, isEnabled }: SettingChange) =>
      api.request(notificationEndpoints.updateNotificationSettings, {
        body: { [name]: isEnabled },
      }),
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey: settingsKey });
      setCachedSetting(change);
    },
    onError(error, { name, isEnabled }) {
      setCachedSetting({ name, isEnabled: !isEnabled });
      showError(error);
      void queryClient.invalidateQueries({ queryKey: settingsKey });
    },
  }).mutate;
}
