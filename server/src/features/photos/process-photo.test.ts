import { photoErrors } from '@quadlet/core/photos/errors';
import { createTestPhoto } from '@quadlet/dev/testing/fixtures/photos';
import { isBlurhashValid } from 'blurhash';
import sharp, { type Color } from 'sharp';
import { photoSizes } from './photo-url';
import { processPhoto } from './process-photo';

function createImage(width: number, height: number, background: Color = 'red') {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function getHammingDistance(first: Buffer, second: Buffer) {
  const firstHash = (await processPhoto(first)).perceptualHash;
  const secondHash = (await processPhoto(second)).perceptualHash;
  return [...firstHash].filter((bit, index) => bit !== secondHash[index]).length;
}

test('a 4032×3024 photo with orientation 6 is stored upright at 1200×1600', async () => {
  const upload = await createImage(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const photo = await processPhoto(upload);
  const expectedSize = { width: 1200, height: 1600 };
  expect(photo).toMatchObject(expectedSize);
  expect(await sharp(photo.contentBySize.full).metadata()).toMatchObject(expectedSize);
});

test('the card copy is a 720×540 JPEG', async () => {
  const { contentBySize } = await processPhoto(await createImage(1200, 1600).png().toBuffer());
  expect(await sharp(contentBySize.card).metadata()).toMatchObject({
    format: 'jpeg',
    width: 720,
    height: 540,
  });
});

describe.each(photoSizes)('the %s size', (size) => {
  async function openStoredFile(upload: Buffer) {
    return sharp((await processPhoto(upload)).contentBySize[size]);
  }

  /** Returns the color of the top left pixel. */
  async function getStoredColor(upload: Buffer) {
    const [red, green, blue] = await (await openStoredFile(upload)).raw().toBuffer();
    return { red, green, blue };
  }

  test.each(['exif', 'xmp', 'icc'] as const)('has no %s metadata', async (metadataName) => {
    const upload = await createImage(64, 48)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 4/1 35/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">43,4.58N</x:xmpmeta>')
      .withIccProfile('p3')
      .jpeg()
      .toBuffer();

    const storedFile = await openStoredFile(upload);

    expect(await sharp(upload).metadata()).toHaveProperty(metadataName);
    expect(await storedFile.metadata()).not.toHaveProperty(metadataName);
  });

  test('is rotated clockwise for orientation 6', async () => {
    const upload = await createImage(64, 32)
      .extend({ bottom: 32, background: 'white' })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    expect(await getStoredColor(upload)).toEqual({ red: 255, green: 255, blue: 255 });
  });

  test.each([
    ['PNG', createImage(64, 48).png()],
    ['16-bit PNG', createImage(64, 48).toColourspace('rgb16').png()],
    ['WebP', createImage(64, 48).webp()],
    ['CMYK JPEG', createImage(64, 48).removeAlpha().toColourspace('cmyk').jpeg()],
  ])('a red %s stays red', async (_name, image) => {
    const { red, green, blue } = await getStoredColor(await image.toBuffer());
    expect(red).toBeGreaterThan(200);
    expect(Math.max(green, blue)).toBeLessThan(70);
  });

  test('a transparent PNG is put on white', async () => {
    const upload = await createImage(64, 48, 'transparent').png().toBuffer();
    expect(await getStoredColor(upload)).toEqual({ red: 255, green: 255, blue: 255 });
  });
});

test.each([
  ['greyscale', createImage(64, 48).toColourspace('b-w').jpeg()],
  ['1×1', createImage(1, 1).png()],
  ['8000×1', createImage(8000, 1).png()],
])('a %s photo gets a valid blurhash', async (_name, image) => {
  const { blurhash } = await processPhoto(await image.toBuffer());
  expect(isBlurhashValid(blurhash).result).toBe(true);
});

test.each([
  ['text', 'Not a photo', photoErrors.unsupported],
  ['an empty file', '', photoErrors.unsupported],
  ['SVG', '<svg width="9" height="9"/>', photoErrors.unsupported],
  ['HEIC', '\0\0\0\x18ftypheic\0\0\0\0', photoErrors.heic],
  ['a JPEG signature alone', '\xff\xd8\xff\xe0', photoErrors.damaged],
])('%s is refused with its cause', async (_name, content, problem) => {
  await expect(processPhoto(Buffer.from(content, 'latin1'))).rejects.toMatchObject({ problem });
});

test('a truncated JPEG is refused', async () => {
  const photo = await createTestPhoto();
  await expect(processPhoto(photo.subarray(0, photo.length / 2))).rejects.toMatchObject({
    problem: photoErrors.damaged,
  });
});

test('a photo over 50 megapixels is refused', async () => {
  const upload = await createImage(7100, 7100).jpeg().toBuffer();
  await expect(processPhoto(upload)).rejects.toMatchObject({ problem: photoErrors.tooLarge });
});

test('the perceptual hash survives resizing and recompression', async () => {
  const original = await createTestPhoto('room', { width: 1600, height: 1200 });
  const copy = await sharp(original).resize(500).jpeg({ quality: 40 }).toBuffer();
  expect(await getHammingDistance(original, copy)).toBeLessThanOrEqual(3);
});

test('different photos have distant perceptual hashes', async () => {
  const distance = await getHammingDistance(
    await createTestPhoto('room'),
    await createTestPhoto('kitchen'),
  );
  expect(distance).toBeGreaterThan(16);
});
