import type { DeviceStorage, KeyValueStorage } from '../ports';

/** One account's share of the device's storage: its cache, drafts and unsent messages. */
export interface AccountStorage extends KeyValueStorage {
  getAllKeys: () => Promise<string[]>;
  /** Removes every item and ignores later writes, such as one from a request still in flight. */
  erase: () => Promise<void>;
}

export function createAccountStorage(storage: DeviceStorage, accountId: string): AccountStorage {
  const prefix = `account/${accountId}/`;
  let isErased = false;

  async function getAllKeys() {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  const removeItem = (key: string) => storage.removeItem(prefix + key);

  return {
    getAllKeys,
    removeItem,
    getItem: (key) => storage.getItem(prefix + key),
    async setItem(key, value) {
      if (!isErased) await storage.setItem(prefix + key, value);
    },
    async erase() {
      isErased = true;
      await Promise.all((await getAllKeys()).map(removeItem));
    },
  };
}
