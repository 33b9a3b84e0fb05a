import { z } from 'zod';
import type { AccountStorage } from '../../client/account-storage';
import type { PhotoPicker } from '../../ports';
import { editorValuesSchema } from './editor/editor-values';

const KEY_PREFIX = 'draft/';

/** The editor's unsaved work on this device. */
const localDraftSchema = z.object({
  listingId: z.string(),
  /** The version of the listing when the work began. */
  baseVersion: z.number(),
  values: editorValuesSchema,
});
export type LocalDraft = z.infer<typeof localDraftSchema>;

/** Without `listingId`, returns the key of the one new listing that was never saved. */
export function getDraftKey(listingId = 'new'): string {
  return KEY_PREFIX + listingId;
}

export async function readLocalDraft(
  storage: AccountStorage,
  key: string,
): Promise<LocalDraft | null> {
  const json = await storage.getItem(key);
  try {
    return json === null ? null : localDraftSchema.parse(JSON.parse(json));
  } catch {
    // An unreadable draft must not keep the editor from opening.
    return null;
  }
}

/** Also deletes the picked photos that the draft holds. */
export async function discardLocalDraft(
  storage: AccountStorage,
  photoPicker: PhotoPicker,
  key: string,
): Promise<void> {
  const draft = await readLocalDraft(storage, key);
  await storage.removeItem(key);
  const uris = Object.values(draft?.values.localUrisByPhotoId ?? {});
  await Promise.allSettled(uris.map((uri) => photoPicker.deletePhoto(uri)));
}

export async function discardLocalDrafts(
  storage: AccountStorage,
  photoPicker: PhotoPicker,
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  await Promise.all(keys.map((key) => discardLocalDraft(storage, photoPicker, key)));
}
