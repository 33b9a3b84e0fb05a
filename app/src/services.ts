import { useSyncExternalStore } from 'react';
import type { AccountStorage } from './client/account-storage';
import type { ApiClient } from './client/api-client';
import type { Ports } from './ports';
import { createRequiredContext } from './required-context';

export const [PortsContext, usePorts] = createRequiredContext<Ports>('PortsContext');

export const [ServerUrlContext, useServerUrl] = createRequiredContext<string>('ServerUrlContext');

/** The client carries the current session's token, if there is one. */
export const [ApiContext, useApi] = createRequiredContext<ApiClient>('ApiContext');

export const [AccountStorageContext, useAccountStorage] =
  createRequiredContext<AccountStorage>('AccountStorageContext');

export function useIsOnline(): boolean {
  const { isOnline } = usePorts();
  return useSyncExternalStore(isOnline.subscribe, isOnline.getValue);
}

export function useIsForeground(): boolean {
  const { isForeground } = usePorts();
  return useSyncExternalStore(isForeground.subscribe, isForeground.getValue);
}
