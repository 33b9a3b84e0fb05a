import type { PushNotification } from '@quadlet/core/notifications/notification';
import type { PushResult, PushSender } from '@quadlet/server/ports';

export interface PushRecorder extends PushSender {
  /** Every attempt, oldest first. */
  attempts: { deviceToken: string; notification: PushNotification }[];
  /** The result for a token. The default is `sent`. */
  resultByToken: Map<string, PushResult>;
}

/** Records each push, and forwards it to `relay` for any browser device that listens there. */
export function createPushRecorder(relay: PushSender): PushRecorder {
  const attempts: PushRecorder['attempts'] = [];
  const resultByToken = new Map<string, PushResult>();
  return {
    attempts,
    resultByToken,
    async sendPush(deviceToken, notification) {
      attempts.push({ deviceToken, notification });
      await relay.sendPush(deviceToken, notification);
      return resultByToken.get(deviceToken) ?? { status: 'sent' };
    },
  };
}
