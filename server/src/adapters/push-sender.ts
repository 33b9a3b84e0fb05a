import type { Config } from '../config';
import type { PushSender } from '../ports';
import { createFcmSender } from './fcm/fcm-sender';
import { readServiceAccount } from './fcm/service-account';

const disabledSender: PushSender = {
  sendPush: () =>
    Promise.resolve({ status: 'rejected', reason: 'FCM_SERVICE_ACCOUNT_FILE is not set' }),
};

/** Without `FCM_SERVICE_ACCOUNT_FILE` every push is rejected, so unread messages are mailed. */
export async function createPushSender({
  FCM_SERVICE_ACCOUNT_FILE,
  FCM_URL,
}: Pick<Config, 'FCM_SERVICE_ACCOUNT_FILE' | 'FCM_URL'>): Promise<PushSender> {
  if (!FCM_SERVICE_ACCOUNT_FILE) return disabledSender;
  return createFcmSender(FCM_URL, await readServiceAccount(FCM_SERVICE_ACCOUNT_FILE));
}
