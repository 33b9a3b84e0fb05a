import type { DeviceStorage } from '@quadlet/app/ports';

export function createStorage(namespace: string): DeviceStorage {
  const prefix = `${namespace}/`;
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(prefix + key)),
    setItem(key, value) {
      localStorage.setItem(prefix + key, value);
      return Promise.resolve();
    },
    removeItem(key) {
      localStorage.removeItem(prefix + key);
      return Promise.resolve();
    },
    getAllKeys() {
      const keys = Object.keys(localStorage).filter((key) => key.startsWith(prefix));
      return Promise.resolve(keys.map((key) => key.slice(prefix.length)));
    },
  };
}
