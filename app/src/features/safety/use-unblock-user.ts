import type { BlockedUser } from '@quadlet/core/safety/endpoints';
import { useShowError, useShowToast } from '../../ui/ToastProvider';
import { useBlockMutation } from './queries';

export function useUnblockUser(): (user: BlockedUser) => void {
  const showToast = useShowToast();
  const showError = useShowError();
  const { mutateAsync } = useBlockMutation('unblockUser');
  return ({ id, displayName }) =>
    void mutateAsync(id).then(() => showToast(`${displayName} is unblocked`), showError);
}
