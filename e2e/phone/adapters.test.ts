import type { BundledApp } from './runtime/entry';
import { startupModules } from './runtime/library-modules';
import { eventEmitterMethods } from './runtime/native-module';
import { runBundle } from './runtime/run-bundle';
import { getBundlePath } from './support/bundles';

async function startApp(nativeModules: object): Promise<BundledApp> {
  const context = await runBundle(getBundlePath('runtime'), {
    ...startupModules,
    ...nativeModules,
  });
  return context.bundledApp;
}

function createKeychainModule() {
  type Options = { service?: string };
  const credentialsByService = new Map<string | undefined, object>();
  return {
    getGenericPasswordForOptions: async ({ service }: Options) =>
      credentialsByService.get(service) ?? false,
    setGenericPasswordForOptions: async (
      { service }: Options,
      username: string,
      password: string,
    ) => credentialsByService.set(service, { username, password }),
    resetGenericPasswordForOptions: async ({ service }: Options) =>
      credentialsByService.delete(service),
  };
}

describe('secure storage', () => {
  test('keeps a value for each key', async () => {
    const { secureStorage } = await startApp({ RNKeychainManager: createKeychainModule() });

    await secureStorage.setItem('first', 'first value');
    await secureStorage.setItem('second', 'second value');

    expect(await secureStorage.getItem('first')).toBe('first value');
  });

  test('returns null for a removed key', async () => {
    const { secureStorage } = await startApp({ RNKeychainManager: createKeychainModule() });
    await secureStorage.setItem('session', 'token');

    await secureStorage.removeItem('session');

    expect(await secureStorage.getItem('session')).toBeNull();
  });
});

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
])('the iOS notification status %s is reported as %s', async (status, expectedStatus) => {
  const { permissions } = await startApp({
    RNPermissions: { checkNotifications: async () => ({ status }) },
  });

  expect(await permissions.checkPermission('notifications')).toBe(expectedStatus);
});

test('the URL that launched the app is reported as opened', async () => {
  const launchUrl = 'quadlet://open/listing/1';
  const { links } = await startApp({
    LinkingManager: { ...eventEmitterMethods, getInitialURL: async () => launchUrl },
  });

  const openedUrl = await new Promise((resolve) => links.onUrlOpened(resolve));

  expect(openedUrl).toBe(launchUrl);
});
