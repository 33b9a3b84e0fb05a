import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { commonErrors, isProblem } from '@quadlet/core/contract/errors';
import { createApiClient } from '../../client/api-client';
import type { KeyValueStorage } from '../../ports';

const PENDING_SIGN_OUT_KEY = 'pending-sign-out';

/** Keeps `token` only until the server has ended its session. */
export function queueSignOut(secureStorage: KeyValueStorage, token: string): Promise<void> {
  return secureStorage.setItem(PENDING_SIGN_OUT_KEY, token);
}

/** Ends the queued session on the server. It stays queued when the server cannot be reached. */
export async function sendPendingSignOut(
  serverUrl: string,
  secureStorage: KeyValueStorage,
): Promise<void> {
  const token = await secureStorage.getItem(PENDING_SIGN_OUT_KEY);
  if (token === null) return;
  try {
    await createApiClient({ serverUrl, token }).request(accountEndpoints.signOut);
  } catch (error) {
    if (!isProblem(error, commonErrors.unauthenticated)) return;
  }
  await secureStorage.removeItem(PENDING_SIGN_OUT_KEY);
}
