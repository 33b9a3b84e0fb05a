import type { KeyValueStorage } from '../../ports';

const KNOWN_DEVICE_KEY = 'known-device';

/** The token survives Sign Out. It names no account and grants no access. */
export function saveKnownDeviceToken(secureStorage: KeyValueStorage, token: string): Promise<void> {
  return secureStorage.setItem(KNOWN_DEVICE_KEY, token);
}

/** Sign-in works without the token, so a storage error counts as a missing token. */
export async function readKnownDeviceToken(
  secureStorage: KeyValueStorage,
): Promise<string | undefined> {
  const token = await secureStorage.getItem(KNOWN_DEVICE_KEY).catch(() => null);
  return token ?? undefined;
}
