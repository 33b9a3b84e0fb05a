import type { Config } from '../config';
import type { PushSender } from '../ports';

// TODO: send through FCM HTTP v1.
export function createPushSender(config: Config): Promise<PushSender> {
  const reason = `No sender for FCM_SERVICE_ACCOUNT_FILE=${String(config.FCM_SERVICE_ACCOUNT_FILE)}`;
  return Promise.resolve({ sendPush: () => Promise.resolve({ status: 'rejected', reason }) });
}
