import { SECOND_MS } from '@quadlet/core/dates';
import { buildPushData, type PushNotification } from '@quadlet/core/notifications/notification';
import { request } from 'undici';
import type { PushResult, PushSender } from '../../ports';
import { createAccessTokenCache } from './access-token';
import { convertErrorResponse } from './fcm-error';
import type { ServiceAccount } from './service-account';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** A notification message, which the operating system shows even when the app is not running. */
function buildMessage(token: string, { title, body, link }: PushNotification) {
  return {
    token,
    notification: { title, body },
    data: buildPushData(link),
    // Android keeps the newest notification for each `tag`, and iOS groups them by `thread-id`.
    android: { priority: 'high', notification: { tag: link.id } },
    apns: { payload: { aps: { sound: 'default', 'thread-id': link.id } } },
  };
}

/** Sends through the HTTP v1 API of Firebase Cloud Messaging at `fcmUrl`. */
export function createFcmSender(fcmUrl: string, account: ServiceAccount): PushSender {
  const { getAccessToken, clearAccessToken } = createAccessTokenCache(account);

  async function postMessage(message: object): Promise<PushResult> {
    // `fetch` takes four times the CPU time, and one listing can cause thousands of pushes.
    const response = await request(`${fcmUrl}/v1/projects/${account.project_id}/messages:send`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${await getAccessToken()}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({ message }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.statusCode === 401) clearAccessToken();
    if (response.statusCode !== 200) return convertErrorResponse(response);
    // The connection is reused only after its body has been read.
    await response.body.dump();
    return { status: 'sent' };
  }

  return {
    async sendPush(deviceToken, notification) {
      try {
        return await postMessage(buildMessage(deviceToken, notification));
      } catch (error) {
        return { status: 'retry', retryAfterMs: 0, reason: String(error) };
      }
    },
  };
}
