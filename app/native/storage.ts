import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { DeviceStorage, KeyValueStorage } from '../src/ports';

export const storage: DeviceStorage = createAsyncStorage('quadlet');

/** The iOS Keychain or the Android Keystore, with one service for each key. */
export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};
