import type { Ports } from '../src/ports';
import { isForeground, isOnline } from './device-state';
import { links, shareLink } from './links';
import { getCurrentLocation } from './location';
import { permissions } from './permissions';
import { PhoneImage } from './PhoneImage';
import { PhoneMap } from './PhoneMap';
import { photoPicker } from './photo-picker';
import { createId } from './create-id';
import { secureStorage, storage } from './storage';

/** Every port but `push`, which differs between the release entry and the dev entry. */
export const devicePorts: Omit<Ports, 'push'> = {
  Map: PhoneMap,
  Image: PhoneImage,
  photoPicker,
  storage,
  secureStorage,
  isOnline,
  isForeground,
  links,
  permissions,
  createId,
  getCurrentLocation,
  shareLink,
};
