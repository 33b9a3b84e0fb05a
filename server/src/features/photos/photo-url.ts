import { DAY_MS, MINUTE_MS } from '@quadlet/core/dates';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Context } from '../../context';
import { isSameSignature, signValue } from '../../signature';

/** A URL stays the same for a week, so that image caches hit. */
const ROTATION_PERIOD_MS = 7 * DAY_MS;
/** It then stays valid for two more, as long as the app keeps offline cards. */
const VALID_PERIOD_COUNT = 3;
const UPLOAD_URL_LIFETIME_MS = 10 * MINUTE_MS;

export const photoSizes = ['full', 'card'] as const;
export type PhotoSize = (typeof photoSizes)[number];

export interface PhotoReference {
  listingId: string;
  photoId: string;
}

type UrlPurpose = 'photo-download' | 'photo-upload';
type SigningContext = Pick<Context, 'config' | 'clock'>;

const signedQuerySchema = z.object({ expires: z.coerce.number(), signature: z.string() });

export function getStorageKey({ listingId, photoId }: PhotoReference, size: PhotoSize): string {
  return `listings/${listingId}/${photoId}${size === 'card' ? '.card' : ''}.jpg`;
}

function signKey({ config }: SigningContext, purpose: UrlPurpose, key: string, expires: number) {
  return signValue(config.SESSION_SECRET, purpose, `${key}?expires=${expires}`);
}

function buildUrl(context: SigningContext, purpose: UrlPurpose, key: string, expires: number) {
  const signature = signKey(context, purpose, key, expires);
  return `${context.config.PUBLIC_URL}/media/${key}?expires=${expires}&signature=${signature}`;
}

/** A download URL, with each input that it depends on. */
interface CachedUrl extends Pick<Context, 'config'> {
  url: string;
  listingId: string;
  size: PhotoSize;
  expires: number;
}

/** Every student of a campus sees the same photos, and a page of cards needs 20 signatures. */
const lastUrlByPhotoId = new LRUCache<string, CachedUrl>({ max: 10_000 });

export function buildPhotoUrl(
  context: SigningContext,
  photo: PhotoReference,
  size: PhotoSize,
  now = context.clock.now(),
): string {
  const period = Math.floor(now.getTime() / ROTATION_PERIOD_MS);
  const expires = (period + VALID_PERIOD_COUNT) * ROTATION_PERIOD_MS;
  const cached = lastUrlByPhotoId.get(photo.photoId);
  const isSameFile = cached?.listingId === photo.listingId && cached.size === size;
  if (isSameFile && cached.expires === expires && cached.config === context.config)
    return cached.url;

  const url = buildUrl(context, 'photo-download', getStorageKey(photo, size), expires);
  const { listingId, photoId } = photo;
  lastUrlByPhotoId.set(photoId, { url, listingId, size, expires, config: context.config });
  return url;
}

export function buildUploadUrl(context: SigningContext, photo: PhotoReference) {
  const expires = context.clock.now().getTime() + UPLOAD_URL_LIFETIME_MS;
  return {
    uploadUrl: buildUrl(context, 'photo-upload', getStorageKey(photo, 'full'), expires),
    expiresAt: new Date(expires).toISOString(),
  };
}

/** True when `query` holds an unexpired signature of `key` for `purpose`. */
export function hasValidSignature(
  context: SigningContext,
  purpose: UrlPurpose,
  key: string,
  query: unknown,
): boolean {
  const signedQuery = signedQuerySchema.safeParse(query).data;
  if (!signedQuery || signedQuery.expires <= context.clock.now().getTime()) return false;
  const expectedSignature = signKey(context, purpose, key, signedQuery.expires);
  return isSameSignature(signedQuery.signature, expectedSignature);
}
