import type { DeviceStorage } from '@quadlet/app/ports';

export function createMemoryStorage(): DeviceStorage {
  const items = new Map<string, string>();
  return {
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    getAllKeys: () => Promise.resolve([...items.keys()]),
    setItem(key, value) {
      items.set(key, value);
      return Promise.resolve();
    },
    removeItem(key) {
      items.delete(key);
      return Promise.resolve();
    },
  };
}
