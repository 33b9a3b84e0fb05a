import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rename, unlink } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createConstantsModule, eventEmitterMethods } from './native-module';

/** What the operating system would hold. A test sets it before it calls the app. */
export interface DeviceState {
  documentDirectory: string;
  cameraPermission: 'granted' | 'blocked';
  pickerResponse: { didCancel?: boolean; errorCode?: string; assets?: { uri: string }[] };
}

/** The native side of the libraries that app/native uses for photos and ids. */
export function createLibraryModules(device: DeviceState) {
  const launchPicker = (_options: object, respond: (response: object) => void) =>
    respond(device.pickerResponse);

  return {
    ImagePicker: { launchCamera: launchPicker, launchImageLibrary: launchPicker },
    RNPermissions: {
      ...createConstantsModule({ available: ['ios.permission.CAMERA'] }),
      request: async () => device.cameraPermission,
    },
    FileAccess: {
      ...createConstantsModule({ DocumentDir: device.documentDirectory }),
      exists: async (filePath: string) => existsSync(filePath),
      mv: (sourceUri: string, targetPath: string) => rename(fileURLToPath(sourceUri), targetPath),
      unlink,
    },
    RNGetRandomValues: {
      getRandomBase64: (byteCount: number) => randomBytes(byteCount).toString('base64'),
    },
  };
}

/**
 * The native modules that the release entry needs while it loads, with no Firebase app configured.
 * react-native-notify-kit's is absent, as it is from an iOS release.
 */
export const startupModules = {
  AppState: {
    ...eventEmitterMethods,
    ...createConstantsModule({ initialAppState: 'active' }),
    getCurrentAppState() {},
  },
  NativeRNFBTurboApp: {
    ...eventEmitterMethods,
    ...createConstantsModule({ NATIVE_FIREBASE_APPS: [], FIREBASE_RAW_JSON: '{}' }),
  },
  RNCGeolocation: { ...eventEmitterMethods, setConfiguration() {} },
  RNCNetInfo: {
    ...eventEmitterMethods,
    configure() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
  RNMapsAirModule: {},
  RNPermissions: createConstantsModule({ available: [] }),
};
