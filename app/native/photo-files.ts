import { Dirs, FileSystem } from 'react-native-file-access';
import { createId } from './create-id';

// A stored URI holds only the file name, because iOS moves the app's directory on each update.
const PICKED_PHOTO_SCHEME = 'picked-photo:';

function getFilePath(pickedUri: string): string {
  return `${Dirs.DocumentDir}/${pickedUri.slice(PICKED_PHOTO_SCHEME.length)}`;
}

/** Returns the file URI of a picked photo, and any other `uri` unchanged. */
export function resolvePhotoUri(uri: string): string {
  return uri.startsWith(PICKED_PHOTO_SCHEME) ? `file://${getFilePath(uri)}` : uri;
}

/** Moves the picker's file out of the cache directory, which the system may empty at any time. */
export async function storePhoto(temporaryUri: string): Promise<string> {
  const extension = /\.\w+$/.exec(temporaryUri)?.[0] ?? '.jpg';
  const pickedUri = `${PICKED_PHOTO_SCHEME}${createId()}${extension}`;
  await FileSystem.mv(temporaryUri, getFilePath(pickedUri));
  return pickedUri;
}

export async function deletePhoto(pickedUri: string): Promise<void> {
  const filePath = getFilePath(pickedUri);
  if (await FileSystem.exists(filePath)) await FileSystem.unlink(filePath);
}
