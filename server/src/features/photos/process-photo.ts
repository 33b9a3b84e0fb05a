import { ProblemError } from '@quadlet/core/contract/errors';
import { photoErrors } from '@quadlet/core/photos/errors';
import {
  MAX_PHOTO_SIDE_PIXELS,
  MAX_UPLOAD_MEGAPIXELS,
  PHOTO_JPEG_QUALITY,
} from '@quadlet/core/photos/limits';
import { encode } from 'blurhash';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { computePerceptualHash } from './perceptual-hash';
import type { PhotoSize } from './photo-url';

const CARD_SIZE = { width: 720, height: 540 };
/** Optimized or progressive coding would take up to four times as long, to save 4% of the bytes. */
const FULL_JPEG_OPTIONS = { quality: PHOTO_JPEG_QUALITY * 100, optimiseCoding: false };
/** Table 3 is mozjpeg's default, which suits low qualities better than the standard table. */
const CARD_JPEG_OPTIONS = { quality: 50, quantisationTable: 3 };
/** Both hashes sample one thumbnail, so that the whole photo is reduced only once for them. */
const THUMBNAIL_SIDE = 96;
const BLURHASH_SAMPLE_SIDE = 24;

/** JPEG, PNG and WebP, matched against the first bytes read as Latin-1. */
const SUPPORTED_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC_SIGNATURE = /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s;

/** sharp gets two of libuv's four threads, which file reads and password hashing also need. */
const runPipeline = pLimit(2);

// No image is processed twice, so the cache of operations would only hold memory.
sharp.cache(false);
// At these sizes, coordinating the threads of one pipeline takes more time than they save.
sharp.concurrency(1);

export interface ProcessedPhoto {
  contentBySize: Record<PhotoSize, Buffer>;
  width: number;
  height: number;
  blurhash: string;
  perceptualHash: string;
}

/** Runs before sharp, so that its other decoders (SVG, TIFF, GIF) never see an upload. */
function assertSupportedFormat(upload: Buffer): void {
  const header = upload.toString('latin1', 0, 12);
  if (HEIC_SIGNATURE.test(header)) throw new ProblemError(photoErrors.heic);
  if (!SUPPORTED_SIGNATURE.test(header)) throw new ProblemError(photoErrors.unsupported);
}

function throwDamagedError(): never {
  throw new ProblemError(photoErrors.damaged);
}

/** Yields upright sRGB pixels on white. sharp writes no metadata without `keepMetadata`. */
function openUpload(upload: Buffer): Sharp {
  // Some phones write JPEGs that decode fully but with warnings, which sharp refuses by default.
  return sharp(upload, { failOn: 'error', limitInputPixels: false })
    .autoOrient()
    .flatten({ background: 'white' })
    .toColourspace('srgb');
}

async function assertWithinPixelLimit(upload: Buffer): Promise<void> {
  const { width, height } = await openUpload(upload).metadata().catch(throwDamagedError);
  if (width * height > MAX_UPLOAD_MEGAPIXELS * 1e6) throw new ProblemError(photoErrors.tooLarge);
}

function encodeFullSize(upload: Buffer) {
  return openUpload(upload)
    .resize(MAX_PHOTO_SIDE_PIXELS, MAX_PHOTO_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg(FULL_JPEG_OPTIONS)
    .toBuffer({ resolveWithObject: true })
    .catch(throwDamagedError);
}

function encodeCard(upload: Buffer): Promise<Buffer> {
  return openUpload(upload)
    .resize({ ...CARD_SIZE, withoutEnlargement: true })
    .jpeg(CARD_JPEG_OPTIONS)
    .toBuffer()
    .catch(throwDamagedError);
}

async function computeBlurhash(image: Sharp): Promise<string> {
  const side = BLURHASH_SAMPLE_SIDE;
  const pixels = await image.resize(side, side, { fit: 'fill' }).ensureAlpha().raw().toBuffer();
  return encode(new Uint8ClampedArray(pixels), side, side, 4, 3);
}

/** Reads the stored file and not the upload, because a JPEG decodes quickly at reduced size. */
async function computeHashes(fullSizeJpeg: Buffer) {
  const { data, info } = await sharp(fullSizeJpeg)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'fill' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const [blurhash, perceptualHash] = await Promise.all([
    computeBlurhash(sharp(data, { raw: info })),
    computePerceptualHash(sharp(data, { raw: info })),
  ]);
  return { blurhash, perceptualHash };
}

async function encodeFullSizeWithHashes(upload: Buffer) {
  const { data, info } = await encodeFullSize(upload);
  return { full: data, width: info.width, height: info.height, ...(await computeHashes(data)) };
}

/** Each size streams from its own decoder, which is faster than holding all pixels for both. */
export async function processPhoto(upload: Buffer): Promise<ProcessedPhoto> {
  assertSupportedFormat(upload);
  await assertWithinPixelLimit(upload);
  const [card, { full, ...attributes }] = await Promise.all([
    runPipeline(encodeCard, upload),
    runPipeline(encodeFullSizeWithHashes, upload),
  ]);
  return { contentBySize: { full, card }, ...attributes };
}
