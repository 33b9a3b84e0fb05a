import {
  truncateNotification,
  parsePushData,
  type PushNotification,
} from '@quadlet/core/notifications/notification';
import { startLocalFcmServer, type FcmFailure } from '@quadlet/dev/testing/local-fcm-server';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { PushSender } from '../../ports';
import { createFcmSender } from './fcm-sender';
import { readServiceAccount } from './service-account';

const conversationId = randomUUID();
const notification: PushNotification = {
  title: 'Ana',
  body: 'Is it free?',
  link: { screen: 'conversation', id: conversationId },
};

let fcm: Awaited<ReturnType<typeof startLocalFcmServer>>;
let keyFilePath: string;
let sender: PushSender;

beforeEach(async () => {
  fcm = await startLocalFcmServer();
  keyFilePath = path.join(await mkdtemp(path.join(tmpdir(), 'quadlet-fcm-')), 'key.json');
  await writeFile(keyFilePath, fcm.serviceAccountJson);
  sender = createFcmSender(fcm.url, await readServiceAccount(keyFilePath));
});

afterEach(async () => {
  await fcm.stop();
  await rm(path.dirname(keyFilePath), { recursive: true });
});

function sendWithFailure(failure: FcmFailure) {
  fcm.state.failureByToken.set('device', failure);
  return sender.sendPush('device', notification);
}

describe('payload', () => {
  test('is a notification message with the conversationId', async () => {
    await sender.sendPush('device', notification);

    expect(fcm.state.acceptedMessages).toMatchObject([
      {
        token: 'device',
        notification: { title: 'Ana', body: 'Is it free?' },
        data: { conversationId },
      },
    ]);
  });

  test('holds data that the app parses back into the link', async () => {
    await sender.sendPush('device', notification);

    expect(parsePushData(fcm.state.acceptedMessages[0]?.data)).toEqual(notification.link);
  });

  test.each(['租', '🏠', '\u0001'])('fits in 4,096 bytes for 2,000 × %j', async (character) => {
    const text = character.repeat(2000);
    const truncated = truncateNotification({ ...notification, title: text, body: text });

    expect(await sender.sendPush('device', truncated)).toEqual({ status: 'sent' });
  });
});

describe('access token', () => {
  test('is shared by concurrent and later sends', async () => {
    await Promise.all(['first', 'second'].map((token) => sender.sendPush(token, notification)));
    await sender.sendPush('third', notification);

    expect(fcm.state.validAccessTokens.size).toBe(1);
  });

  test('is renewed before it expires', async () => {
    fcm.state.accessTokenLifetimeSeconds = 60;
    await sender.sendPush('device', notification);
    await sender.sendPush('device', notification);

    expect(fcm.state.validAccessTokens.size).toBe(2);
  });

  test('is replaced for the retry after FCM rejects it', async () => {
    await sender.sendPush('device', notification);
    fcm.state.validAccessTokens.clear();

    expect(await sender.sendPush('device', notification)).toMatchObject({ status: 'retry' });
    expect(await sender.sendPush('device', notification)).toEqual({ status: 'sent' });
  });
});

describe('errors', () => {
  test.each([
    [404, 'UNREGISTERED', 'unregistered'],
    [404, undefined, 'rejected'],
    [400, 'INVALID_ARGUMENT', 'rejected'],
    [403, 'SENDER_ID_MISMATCH', 'rejected'],
    [401, 'THIRD_PARTY_AUTH_ERROR', 'rejected'],
    [500, 'INTERNAL', 'retry'],
    [503, 'UNAVAILABLE', 'retry'],
  ])('%i %s has the status %s', async (statusCode, errorCode, expectedStatus) => {
    expect(await sendWithFailure({ statusCode, errorCode })).toMatchObject({
      status: expectedStatus,
    });
  });

  test('a malformed device token counts as unregistered', async () => {
    const result = await sendWithFailure({
      statusCode: 400,
      errorCode: 'INVALID_ARGUMENT',
      message: 'The registration token is not a valid FCM registration token',
    });

    expect(result).toEqual({ status: 'unregistered' });
  });

  test.each([
    [429, undefined, 60_000],
    [429, '120', 120_000],
    [503, '30', 30_000],
    [503, 'malformed', 0],
  ])(
    '%i with Retry-After %s is retried after %i ms',
    async (statusCode, retryAfter, retryAfterMs) => {
      expect(await sendWithFailure({ statusCode, retryAfter })).toMatchObject({
        status: 'retry',
        retryAfterMs,
      });
    },
  );

  test('Retry-After may be an HTTP date', async () => {
    const retryAfter = new Date(Date.now() + 3_600_000).toUTCString();

    expect(await sendWithFailure({ statusCode: 503, retryAfter })).toMatchObject({
      retryAfterMs: expect.closeTo(3_600_000, -6),
    });
  });

  test('a refused connection is retried', async () => {
    await fcm.stop();

    expect(await sender.sendPush('device', notification)).toMatchObject({ status: 'retry' });
  });

  test('a malformed key file is reported with the name of its setting', async () => {
    await writeFile(keyFilePath, '{}');

    await expect(readServiceAccount(keyFilePath)).rejects.toThrow('FCM_SERVICE_ACCOUNT_FILE');
  });
});
