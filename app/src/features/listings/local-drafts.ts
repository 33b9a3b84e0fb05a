import { z } from 'zod';
import type { AccountStorage } from '../../client/account-storage';
import type { PhotoPicker } from '../../ports';
import { editorValuesSchema } from './editor/editor-values';

export const DRAFT_KEY_PREFIX = 'draft/';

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
  return DRAFT_KEY_PREFIX + listingId;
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

async function listDraftKeys(storage: AccountStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(DRAFT_KEY_PREFIX));
}

/** Returns the title of each draft, and the `listingId` that `getDraftKey` takes for it. */
export async function listLocalDrafts(storage: AccountStorage) {
  const summaries: { listingId: string | undefined; title: string }[] = [];
  for (const key of await listDraftKeys(storage)) {
    const draft = await readLocalDraft(storage, key);
    const listingId = key === getDraftKey() ? undefined : key.slice(DRAFT_KEY_PREFIX.length);
    if (draft) summaries.push({ listingId, title: draft.values.title });
  }
  return summaries;
}

/** Also deletes the picked photos that the draft holds. */
export async function discardLocalDraft(
  storage: AccountStorage,
  photoPicker: Pick<PhotoPicker, 'deletePhoto'>,
  key: string,
): Promise<void> {
  const draft = await readLocalDraft(storage, key);
  await storage.removeItem(key);
  const uris = Object.values(draft?.values.localUrisByPhotoId ?? {});
  await Promise.allSettled(uris.map((uri) => photoPicker.deletePhoto(uri)));
}

export async function discardLocalDrafts(
  storage: AccountStorage,
  photoPicker: Pick<PhotoPicker, 'deletePhoto'>,
): Promise<void> {
  const keys = await listDraftKeys(storage);
  await Promise.all(keys.map((key) => discardLocalDraft(storage, photoPicker, key)));
}
