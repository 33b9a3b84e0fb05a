import { DAY_MS } from '@quadlet/core/dates';
import type { Context } from '../../context';
import { signValue } from '../../signature';

/** A URL stays the same for a week, so that image caches hit. */
const ROTATION_PERIOD_MS = 7 * DAY_MS;
/** It then stays valid for two more, as long as the app keeps offline cards. */
const VALID_PERIOD_COUNT = 3;

export type PhotoSize = 'full' | 'card';

export interface PhotoReference {
  listingId: string;
  photoId: string;
}

export function getStorageKey({ listingId, photoId }: PhotoReference, size: PhotoSize): string {
  return `listings/${listingId}/${photoId}${size === 'card' ? '.card' : ''}.jpg`;
}

export function buildPhotoUrl(
  { config, clock }: Pick<Context, 'config' | 'clock'>,
  photo: PhotoReference,
  size: PhotoSize,
): string {
  const period = Math.floor(clock.now().getTime() / ROTATION_PERIOD_MS);
  const expires = (period + VALID_PERIOD_COUNT) * ROTATION_PERIOD_MS;
  const resource = `${getStorageKey(photo, size)}?expires=${expires}`;
  const signature = signValue(config.SESSION_SECRET, 'photo-download', resource);
  return `${config.PUBLIC_URL}/media/${resource}&signature=${signature}`;
}
