import { randomUUID } from 'node:crypto';
import type { Config } from '../../config';
import { isSameSignature, signValue } from '../../signature';
import type { Account } from './accounts';

type TokenOwner = Pick<Account, 'id' | 'passwordHash'>;

/** The signature covers `passwordHash`, so a new password invalidates all earlier tokens. */
function signDeviceId(config: Config, { id, passwordHash }: TokenOwner, deviceId: string): string {
  return signValue(config.SESSION_SECRET, 'known-device', `${id} ${passwordHash} ${deviceId}`);
}

/** The token proves that a device once had the password. It selects a throttle and grants nothing. */
export function createKnownDeviceToken(config: Config, account: TokenOwner): string {
  const deviceId = randomUUID();
  return `${deviceId}.${signDeviceId(config, account, deviceId)}`;
}

/** Returns null unless `token` was issued for `account` and its current password. */
export function readKnownDeviceId(config: Config, account: TokenOwner, token = ''): string | null {
  const [deviceId = '', signature = ''] = token.split('.');
  return isSameSignature(signature, signDeviceId(config, account, deviceId)) ? deviceId : null;
}
