import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { createAccountStorage } from '../../client/account-storage';
import { createApiClient } from '../../client/api-client';
import {
  createPersistOptions,
  createQueryClient,
  observeDeviceState,
} from '../../client/query-cache';
import { AccountStorageContext, ApiContext, usePorts, useServerUrl } from '../../services';
import { useSessionActions, useSessionState } from './session';

type AccountScopeProps = PropsWithChildren<{ accountId: string; token: string | undefined }>;

function AccountScope({ accountId, token, children }: AccountScopeProps) {
  const ports = usePorts();
  const serverUrl = useServerUrl();
  const { endSession } = useSessionActions();
  const [queryClient] = useState(createQueryClient);
  const [storage] = useState(() => createAccountStorage(ports.storage, accountId));
  const [persistOptions] = useState(() => createPersistOptions(storage));
  const api = useMemo(
    () =>
      createApiClient({
        serverUrl,
        token,
        onUnauthenticated: token ? () => endSession(token) : undefined,
      }),
    [serverUrl, token, endSession],
  );

  useEffect(() => observeDeviceState(ports), [ports]);
  // Deferred until the persister has unsubscribed, which would otherwise store the emptied cache.
  useEffect(() => () => void Promise.resolve().then(() => queryClient.clear()), [queryClient]);

  return (
    <ApiContext value={api}>
      <AccountStorageContext value={storage}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          {children}
        </PersistQueryClientProvider>
      </AccountStorageContext>
    </ApiContext>
  );
}

/** Remounts everything below when the account changes, so that no state passes between two. */
export function AccountProvider({ children }: PropsWithChildren) {
  const { session } = useSessionState();
  const accountId = session?.profile.uid ?? 'signed-out';
  return (
    <AccountScope key={accountId} accountId={accountId} token={session?.token}>
      {children}
    </AccountScope>
  );
}
