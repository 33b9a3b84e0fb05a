import { defineError } from '../contract/errors';
import { MAX_UPLOAD_MEGABYTES, MAX_UPLOAD_MEGAPIXELS } from './limits';

export const photoErrors = {
  invalidUrl: defineError('photo_url_invalid', 403, 'This photo link has expired'),
  tooLarge: defineError(
    'photo_too_large',
    413,
    `A photo can be at most ${MAX_UPLOAD_MEGABYTES} MB and ${MAX_UPLOAD_MEGAPIXELS} megapixels`,
  ),
  unsupported: defineError('photo_unsupported', 415, "This file isn't a JPEG, PNG or WebP photo"),
  heic: defineError('photo_heic', 415, "HEIC photos can't be read. Export it as a JPEG first"),
  damaged: defineError('photo_damaged', 422, 'This photo is damaged or incomplete'),
};
