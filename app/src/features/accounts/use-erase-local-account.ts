import { useAccountStorage, usePorts } from '../../services';
import { discardLocalDrafts } from '../listings/local-drafts';
import { queueSignOut } from './pending-sign-out';
import { useSession, useSessionActions } from './session';

/** Returns a function that removes the account from this device. It needs no network. */
export function useEraseLocalAccount(): () => Promise<void> {
  const { photoPicker, push, secureStorage } = usePorts();
  const storage = useAccountStorage();
  const { token } = useSession();
  const { clearSession } = useSessionActions();

  return async () => {
    await discardLocalDrafts(storage, photoPicker);
    await storage.erase();
    await queueSignOut(secureStorage, token);
    // This fails offline. The queued sign-out then unbinds the device token on the server.
    push.deleteDeviceToken().catch(() => undefined);
    clearSession();
  };
}
