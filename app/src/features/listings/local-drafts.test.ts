import { createMemoryStorage } from '@quadlet/dev/testing/memory-storage';
import { createAccountStorage } from '../../client/account-storage';
import { newListingValues, type EditorValues } from './editor/editor-values';
import { discardLocalDrafts, getDraftKey, listLocalDrafts, readLocalDraft } from './local-drafts';

const createStorage = () => createAccountStorage(createMemoryStorage(), 'account-id');

function serializeDraft(changes: Partial<EditorValues>): string {
  const values = { ...newListingValues, ...changes };
  return JSON.stringify({ listingId: 'listing-id', baseVersion: 1, values });
}

test('each draft is listed with the id that opens it', async () => {
  const storage = createStorage();
  await storage.setItem(getDraftKey(), serializeDraft({ title: 'New room' }));
  await storage.setItem(getDraftKey('saved-id'), serializeDraft({ title: 'Edited room' }));

  expect(await listLocalDrafts(storage)).toEqual([
    { listingId: undefined, title: 'New room' },
    { listingId: 'saved-id', title: 'Edited room' },
  ]);
});

test('a truncated draft reads as no draft', async () => {
  const storage = createStorage();
  await storage.setItem(getDraftKey(), serializeDraft({}).slice(0, -1));

  expect(await readLocalDraft(storage, getDraftKey())).toBeNull();
});

test('discarding drafts deletes their photos from the device', async () => {
  const storage = createStorage();
  const deletePhoto = jest.fn(() => Promise.resolve());
  const localUrisByPhotoId = { 'photo-id': 'file:///photo.jpg' };
  await storage.setItem(getDraftKey(), serializeDraft({ localUrisByPhotoId }));

  await discardLocalDrafts(storage, { deletePhoto });

  expect(deletePhoto.mock.calls).toEqual([['file:///photo.jpg']]);
});
