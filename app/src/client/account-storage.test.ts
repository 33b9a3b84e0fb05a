import { createMemoryStorage } from '@quadlet/dev/testing/memory-storage';
import { createAccountStorage } from './account-storage';

test("erasing one account keeps another account's items", async () => {
  const deviceStorage = createMemoryStorage();
  const otherStorage = createAccountStorage(deviceStorage, 'other-id');
  await otherStorage.setItem('draft/new', 'Room by the lake');

  await createAccountStorage(deviceStorage, 'account-id').erase();

  expect(await otherStorage.getItem('draft/new')).toBe('Room by the lake');
});

test('a write that follows the erase stores nothing', async () => {
  const deviceStorage = createMemoryStorage();
  const storage = createAccountStorage(deviceStorage, 'account-id');
  await storage.erase();

  await storage.setItem('query-cache', '{}');

  expect(await deviceStorage.getAllKeys()).toEqual([]);
});
