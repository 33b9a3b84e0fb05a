import type { PhotoPicker, PickPhotosOptions } from '@quadlet/app/ports';
import { del, get, set } from 'idb-keyval';
import type { DeviceStore } from '../device-state';

export const PICKED_PHOTO_SCHEME = 'picked-photo:';

export async function readPickedPhoto(uri: string): Promise<Blob> {
  const photo = await get<Blob>(uri);
  if (!photo) throw new Error(`No picked photo is stored for uri ${uri}`);
  return photo;
}

function chooseFiles({ source }: PickPhotosOptions): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = source === 'library';
  if (source === 'camera') input.capture = 'environment';
  return new Promise((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function resizePhoto(
  file: File,
  { maxSidePixels, jpegQuality }: PickPhotosOptions,
): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, maxSidePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: jpegQuality });
}

async function storePhoto(file: File, options: PickPhotosOptions): Promise<string> {
  const uri = PICKED_PHOTO_SCHEME + crypto.randomUUID();
  // A file that the browser cannot decode is kept as it is, and the server names its fault.
  await set(uri, await resizePhoto(file, options).catch(() => file));
  return uri;
}

export function createPhotoPicker(store: DeviceStore): PhotoPicker {
  return {
    async pickPhotos(options) {
      if (store.getState().photos === 'denied') return { status: 'denied' };
      const files = await chooseFiles(options);
      if (files.length === 0) return { status: 'cancelled' };
      return {
        status: 'picked',
        uris: await Promise.all(files.map((file) => storePhoto(file, options))),
      };
    },
    getUploadBody: readPickedPhoto,
    deletePhoto: del,
  };
}
