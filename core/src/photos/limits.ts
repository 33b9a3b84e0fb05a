export const MAX_PHOTOS = 8;
export const PHOTO_LIMIT_MESSAGE = `A listing can have up to ${MAX_PHOTOS} photos`;

export const MAX_PHOTO_SIDE_PIXELS = 1600;
export const PHOTO_JPEG_QUALITY = 0.8;

export const MAX_UPLOAD_MEGABYTES = 20;
export const MAX_UPLOAD_MEGAPIXELS = 50;
