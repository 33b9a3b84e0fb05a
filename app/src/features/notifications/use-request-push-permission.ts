import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { usePorts } from '../../services';
import { useShowError } from '../../ui/ToastProvider';
import { pushStatusKey } from './use-push-status';

/** Returns a function that shows the system's prompt, unless the student has answered it before. */
export function useRequestPushPermission(): () => void {
  const { permissions } = usePorts();
  const queryClient = useQueryClient();
  const showError = useShowError();

  return useCallback(() => {
    async function requestPermission() {
      if ((await permissions.checkPermission('notifications')) !== 'undetermined') return;
      await permissions.requestPermission('notifications');
      await queryClient.invalidateQueries({ queryKey: pushStatusKey });
    }
    requestPermission().catch(showError);
  }, [permissions, queryClient, showError]);
}
