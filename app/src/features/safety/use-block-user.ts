import type { BlockedUser } from '@quadlet/core/safety/endpoints';
import { useDialogs } from '../../ui/DialogProvider';
import { useShowError, useShowToast } from '../../ui/ToastProvider';
import { useBlockMutation } from './queries';

/** Returns a function that asks for confirmation, blocks `user` and then calls `onBlocked`. */
export function useBlockUser(): (user: BlockedUser, onBlocked?: () => void) => void {
  const { askToConfirm } = useDialogs();
  const showToast = useShowToast();
  const showError = useShowError();
  const { mutateAsync } = useBlockMutation('blockUser');

  async function confirmAndBlockUser({ id, displayName }: BlockedUser, onBlocked?: () => void) {
    const isConfirmed = await askToConfirm({
      title: `Block ${displayName}?`,
      message:
        "You won't see each other's listings or get each other's messages. They won't be notified, and you can undo this in Profile.",
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await mutateAsync(id);
    showToast(`${displayName} is blocked`);
    onBlocked?.();
  }

  return (user, onBlocked) => void confirmAndBlockUser(user, onBlocked).catch(showError);
}
