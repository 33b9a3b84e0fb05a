import { MINUTE_MS, SECOND_MS } from '@quadlet/core/dates';
import type { Dispatcher } from 'undici';
import { z } from 'zod';
import type { PushResult } from '../../ports';

/** FCM's minimum delay after QUOTA_EXCEEDED. */
const MIN_QUOTA_DELAY_MS = MINUTE_MS;

const errorResponseSchema = z.object({
  error: z.object({
    message: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});
type FcmError = z.infer<typeof errorResponseSchema>['error'];

async function readError(response: Dispatcher.ResponseData): Promise<FcmError> {
  // A proxy's error page is not JSON.
  const body: unknown = await response.body.json().catch(() => null);
  return (
    errorResponseSchema.safeParse(body).data?.error ?? { message: response.statusText, details: [] }
  );
}

/** INVALID_ARGUMENT also reports a bad payload, for which the token must not be deleted. */
function isUnregisteredToken({ message, details }: FcmError): boolean {
  return details.some(
    ({ errorCode }) =>
      errorCode === 'UNREGISTERED' ||
      (errorCode === 'INVALID_ARGUMENT' && message.includes('registration token')),
  );
}

/** `header` holds either seconds or an HTTP date. Returns 0 when it is absent or malformed. */
function parseRetryAfterMs(header: unknown): number {
  if (typeof header !== 'string') return 0;
  const delayMs = /^\d+$/.test(header)
    ? Number(header) * SECOND_MS
    : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : 0;
}

/** Follows https://firebase.google.com/docs/reference/fcm/rest/v1/ErrorCode. */
export async function convertErrorResponse(response: Dispatcher.ResponseData): Promise<PushResult> {
  const { statusCode, headers } = response;
  const error = await readError(response);
  const reason = `FCM returned ${statusCode}: ${error.message}`;
  const retryAfterMs = parseRetryAfterMs(headers['retry-after']);
  const isApnsFailure = error.details.some(
    ({ errorCode }) => errorCode === 'THIRD_PARTY_AUTH_ERROR',
  );
  const isAccessTokenInvalid = statusCode === 401 && !isApnsFailure;

  if (isUnregisteredToken(error)) return { status: 'unregistered' };
  if (statusCode === 429) {
    return { status: 'retry', retryAfterMs: Math.max(retryAfterMs, MIN_QUOTA_DELAY_MS), reason };
  }
  if (statusCode >= 500 || isAccessTokenInvalid) return { status: 'retry', retryAfterMs, reason };
  return { status: 'rejected', reason };
}
