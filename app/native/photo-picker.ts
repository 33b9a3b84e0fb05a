import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
  type PhotoQuality,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PhotoPicker, PickPhotosOptions, PickPhotosResult } from '../src/ports';
import { deletePhoto, resolvePhotoUri, storePhoto } from './photo-files';

const resultByErrorCode = {
  permission: { status: 'denied' },
  camera_unavailable: { status: 'failed', message: "The camera isn't available on this device" },
  others: { status: 'failed', message: "Couldn't add that photo. Try again, or choose another" },
} as const;

/** Both system pickers run outside the app, so they need no library permission, full or limited. */
async function launchPicker(options: PickPhotosOptions): Promise<ImagePickerResponse> {
  const commonOptions: OptionsCommon = {
    mediaType: 'photo',
    maxWidth: options.maxSidePixels,
    maxHeight: options.maxSidePixels,
    // The type lists only tenths, but the native code takes any fraction.
    quality: options.jpegQuality as PhotoQuality,
    // Converts HEIC to JPEG.
    assetRepresentationMode: 'compatible',
  };
  if (options.source === 'library') {
    return launchImageLibrary({ ...commonOptions, selectionLimit: options.maxCount });
  }
  // Without the permission iOS shows a black viewfinder. Android's camera app needs none.
  if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED) {
    return { errorCode: 'permission' };
  }
  return launchCamera({ ...commonOptions, presentationStyle: 'fullScreen' });
}

async function pickPhotos(options: PickPhotosOptions): Promise<PickPhotosResult> {
  const { didCancel, errorCode, assets = [] } = await launchPicker(options);
  if (didCancel) return { status: 'cancelled' };
  if (errorCode) return resultByErrorCode[errorCode];

  const temporaryUris = assets.flatMap(({ uri }) => uri ?? []);
  try {
    return { status: 'picked', uris: await Promise.all(temporaryUris.map(storePhoto)) };
  } catch {
    return resultByErrorCode.others;
  }
}

export const photoPicker: PhotoPicker = {
  pickPhotos,
  getUploadBody: (uri) => Promise.resolve({ uri: resolvePhotoUri(uri) }),
  deletePhoto,
};
