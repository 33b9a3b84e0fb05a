import type { AccountStorage } from '../../client/account-storage';
import { useAccountStorage } from '../../services';
import { useDialogs } from '../../ui/DialogProvider';
import { useShowError } from '../../ui/ToastProvider';
import { OUTBOX_KEY } from '../chat/client/outbox-storage';
import { DRAFT_KEY_PREFIX } from '../listings/local-drafts';
import { useEraseLocalAccount } from './use-erase-local-account';

const unsavedWorkKinds = [
  { keyPrefix: DRAFT_KEY_PREFIX, description: 'unsaved listing changes' },
  { keyPrefix: OUTBOX_KEY, description: 'unsent messages' },
];

async function listUnsavedWork(storage: AccountStorage): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return unsavedWorkKinds
    .filter(({ keyPrefix }) => keys.some((key) => key.startsWith(keyPrefix)))
    .map(({ description }) => description);
}

/** Returns a function that signs out, after a confirmation when unsaved work would be lost. */
export function useSignOut(): () => void {
  const storage = useAccountStorage();
  const { askToConfirm } = useDialogs();
  const showError = useShowError();
  const eraseLocalAccount = useEraseLocalAccount();

  async function signOut() {
    const unsavedWork = await listUnsavedWork(storage);
    if (unsavedWork.length > 0) {
      const isConfirmed = await askToConfirm({
        title: 'Sign out?',
        message: `You have ${unsavedWork.join(' and ')} on this phone. Signing out discards them.`,
        confirmLabel: 'Discard and sign out',
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    await eraseLocalAccount();
  }

  return () => void signOut().catch(showError);
}
