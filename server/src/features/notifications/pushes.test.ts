import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@quadlet/core/dates';
import { notificationEndpoints } from '@quadlet/core/notifications/endpoints';
import type { PushNotification } from '@quadlet/core/notifications/notification';
import {
  defaultNotificationSettings,
  type NotificationKind,
  type NotificationSettings,
} from '@quadlet/core/notifications/settings';
import {
  createSession,
  createStudent,
  type TestStudent,
} from '@quadlet/dev/testing/fixtures/accounts';
import { hasDeviceToken, registerDevice } from '@quadlet/dev/testing/fixtures/notifications';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { randomUUID } from 'node:crypto';
import { enqueueNotifications } from './notification-job';

const server = setUpTestServer();

const notification: PushNotification = {
  title: 'Price drop',
  body: 'Now $800',
  link: { screen: 'listing', id: randomUUID() },
};

async function notifyStudent({ id }: TestStudent, kind: NotificationKind = 'price_drop') {
  await enqueueNotifications(server.db, [{ userId: id, kind, notification }]);
  await server.waitForJobs();
}

function updateSettings({ api }: TestStudent, body: Partial<NotificationSettings>) {
  return api.request(notificationEndpoints.updateNotificationSettings, { body });
}

let student: TestStudent;
let device: Awaited<ReturnType<typeof registerDevice>>;

beforeEach(async () => {
  server.push.resultByToken.clear();
  student = await createStudent(server);
  device = await registerDevice(server, student);
});

describe('device tokens', () => {
  test('each device of a student gets the push', async () => {
    const secondDevice = await registerDevice(server, await createSession(server, student.id));
    await notifyStudent(student);

    expect(await device.getPushes()).toEqual([notification]);
    expect(await secondDevice.getPushes()).toEqual([notification]);
  });

  test('a new token replaces the previous one of its session', async () => {
    const refreshedDevice = await registerDevice(server, student);
    await notifyStudent(student);

    expect(await device.getPushes()).toEqual([]);
    expect(await refreshedDevice.getPushes()).toHaveLength(1);
  });

  test('the next account on a phone gets no push of the previous account', async () => {
    await registerDevice(server, await createStudent(server), device.token);
    await notifyStudent(student);

    expect(await device.getPushes()).toEqual([]);
  });

  test('a late request from an older session does not take the token back', async () => {
    const nextStudent = await createStudent(server);
    await registerDevice(server, nextStudent, device.token);
    await registerDevice(server, student, device.token);

    expect(await hasDeviceToken(server, nextStudent)).toBe(true);
  });

  test('concurrent registrations leave a session with one token', async () => {
    const devices = await Promise.all([1, 2, 3, 4].map(() => registerDevice(server, student)));
    await notifyStudent(student);

    const pushes = await Promise.all(devices.map(({ getPushes }) => getPushes()));
    expect(pushes.flat()).toHaveLength(1);
  });

  test.each([
    ['signing out', accountEndpoints.signOut],
    ['unregistering', notificationEndpoints.unregisterDeviceToken],
  ])('%s stops the pushes', async (_name, endpoint) => {
    await student.api.request(endpoint);
    await notifyStudent(student);

    expect(await device.getPushes()).toEqual([]);
  });

  test('an expired session gets no push', async () => {
    await server.advanceTime(91 * DAY_MS);
    await notifyStudent(student);

    expect(await device.getPushes()).toEqual([]);
  });

  test('an unregistered token is deleted', async () => {
    server.push.resultByToken.set(device.token, { status: 'unregistered' });
    await notifyStudent(student);

    expect(await hasDeviceToken(server, student)).toBe(false);
  });

  test.each(['', 'a\0b', 'a'.repeat(1025)])('malformed token %# is refused', async (token) => {
    await expect(registerDevice(server, student, token)).rejects.toMatchObject({
      problem: { fields: { token: 'Not a valid device token' } },
    });
  });
});

describe('settings', () => {
  test('an update keeps the settings that it omits', async () => {
    await updateSettings(student, { priceDropsEnabled: false });
    await updateSettings(student, { unreadMailEnabled: false });

    expect(await student.api.request(notificationEndpoints.getNotificationSettings)).toEqual({
      ...defaultNotificationSettings,
      priceDropsEnabled: false,
      unreadMailEnabled: false,
    });
  });

  test.each([
    ['pushEnabled', 'message'],
    ['messagesEnabled', 'message'],
    ['viewingRemindersEnabled', 'viewing_reminder'],
    ['searchAlertsEnabled', 'search_alert'],
    ['priceDropsEnabled', 'price_drop'],
    ['listingRemindersEnabled', 'listing_reminder'],
  ] as const)('%s: false stops the kind %s', async (settingName, kind) => {
    await updateSettings(student, { [settingName]: false });
    await notifyStudent(student, kind);

    expect(await device.getPushes()).toEqual([]);
  });

  test('disabling one kind leaves the others enabled', async () => {
    await updateSettings(student, { searchAlertsEnabled: false });
    await notifyStudent(student, 'price_drop');

    expect(await device.getPushes()).toHaveLength(1);
  });
});

describe('delivery', () => {
  test('a retry repeats only the push that failed', async () => {
    const failingDevice = await registerDevice(server, await createSession(server, student.id));
    server.push.resultByToken.set(failingDevice.token, { status: 'retry', retryAfterMs: 0 });
    await notifyStudent(student);
    server.push.resultByToken.clear();
    await server.advanceTime(MINUTE_MS);

    expect(await failingDevice.getPushes()).toHaveLength(2);
    expect(await device.getPushes()).toHaveLength(1);
  });

  test('a retry waits for retryAfterMs', async () => {
    server.push.resultByToken.set(device.token, { status: 'retry', retryAfterMs: 10 * MINUTE_MS });
    await notifyStudent(student);

    await server.advanceTime(9 * MINUTE_MS);
    expect(await device.getPushes()).toHaveLength(1);
    await server.advanceTime(4 * MINUTE_MS);
    expect(await device.getPushes()).toHaveLength(2);
  });

  test('a rejected push is not retried', async () => {
    server.push.resultByToken.set(device.token, { status: 'rejected', reason: 'Sender mismatch' });
    await notifyStudent(student);
    await server.advanceTime(HOUR_MS);

    expect(await device.getPushes()).toHaveLength(1);
  });

  test('a batch that spans several jobs sends each push once', async () => {
    const bodies = Array.from({ length: 250 }, (_, index) => `Alert ${index}`);
    await enqueueNotifications(
      server.db,
      bodies.map((body) => ({
        userId: student.id,
        kind: 'search_alert',
        notification: { ...notification, body },
      })),
    );

    const pushedBodies = (await device.getPushes()).map(({ body }) => body);
    expect(pushedBodies.toSorted()).toEqual(bodies.toSorted());
  });
});
