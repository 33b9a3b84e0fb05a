import { DAY_MS, MINUTE_MS } from '@quadlet/core/dates';
import { listingEndpoints } from '@quadlet/core/listings/endpoints';
import { photoEndpoints } from '@quadlet/core/photos/endpoints';
import { PHOTO_LIMIT_MESSAGE } from '@quadlet/core/photos/limits';
import { putPhoto, uploadListingPhoto } from '@quadlet/dev/publish-listing';
import { waitUntilBlockedOrSettled } from '@quadlet/dev/testing/concurrent-transaction';
import { createStudent } from '@quadlet/dev/testing/fixtures/accounts';
import {
  getOwnListing,
  publishListing,
  updateListing,
} from '@quadlet/dev/testing/fixtures/listings';
import { createTestPhoto, createTestPhotos } from '@quadlet/dev/testing/fixtures/photos';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rmdir } from 'node:fs/promises';
import path from 'node:path';
import { cleanUpPhoto } from './cleanup-job';
import { getStorageKey } from './photo-url';
import { processPhoto } from './process-photo';
import { storePhotos } from './store-photos';

const server = setUpTestServer({ LOG_LEVEL: 'silent' });

async function createListingWithPhotos(photoCount = 1) {
  const owner = await createStudent(server);
  const photos = await createTestPhotos(photoCount);
  const listing = await publishListing(server, owner, {}, photos);
  return {
    owner,
    listing,
    photoIds: listing.photos.map(({ id }) => id),
    listFiles: () => readdir(path.join(server.mediaDirectory, 'listings', listing.id)),
    async createUploadUrl(photoId: string = randomUUID()) {
      const params = { id: listing.id, photoId };
      return (await owner.api.request(photoEndpoints.createUploadUrl, { params })).uploadUrl;
    },
  };
}

const getFileNames = (photoId: string) => [`${photoId}.card.jpg`, `${photoId}.jpg`];
const getStatus = async (url: string) => (await fetch(url, { method: 'HEAD' })).status;
const downloadFile = async (url: string) => Buffer.from(await (await fetch(url)).arrayBuffer());

describe('uploads', () => {
  test.each([
    [9, 204],
    [11, 403],
  ])('an upload URL that is %i minutes old gets status %i', async (ageMinutes, expectedStatus) => {
    const uploadUrl = await (await createListingWithPhotos()).createUploadUrl();
    await server.advanceTime(ageMinutes * MINUTE_MS);
    expect((await putPhoto(uploadUrl, await createTestPhoto())).status).toBe(expectedStatus);
  });

  test('an upload URL is valid for one photo id only', async () => {
    const photoId = randomUUID();
    const uploadUrl = await (await createListingWithPhotos()).createUploadUrl(photoId);
    const response = await putPhoto(
      uploadUrl.replace(photoId, randomUUID()),
      await createTestPhoto(),
    );
    expect(response.status).toBe(403);
  });

  test('a download URL cannot upload', async () => {
    const { listing } = await createListingWithPhotos();
    expect((await putPhoto(listing.photos[0].url, await createTestPhoto())).status).toBe(403);
  });

  test('a second upload does not replace a published photo', async () => {
    const { listing, photoIds, createUploadUrl } = await createListingWithPhotos();
    const original = await downloadFile(listing.photos[0].url);
    await putPhoto(await createUploadUrl(photoIds[0]), await createTestPhoto());
    expect(await downloadFile(listing.photos[0].url)).toEqual(original);
  });

  test('a file over 20 MB is refused with the limit', async () => {
    const uploadUrl = await (await createListingWithPhotos()).createUploadUrl();
    const response = await putPhoto(uploadUrl, Buffer.alloc(21 * 1024 * 1024));
    expect(await response.json()).toMatchObject({
      status: 413,
      title: expect.stringContaining('20 MB'),
    });
  });

  test('a finished upload frees its share of the memory budget', async () => {
    const uploadUrl = await (await createListingWithPhotos()).createUploadUrl();
    for (let uploadCount = 0; uploadCount < 4; uploadCount++) {
      expect((await putPhoto(uploadUrl, Buffer.alloc(17 * 1024 * 1024))).status).toBe(415);
    }
  });

  test('a photo whose write failed cannot be attached', async () => {
    const { owner, listing, createUploadUrl } = await createListingWithPhotos();
    const photoId = randomUUID();
    // A directory at the path of the card copy makes the second of the two writes fail.
    const cardKey = getStorageKey({ listingId: listing.id, photoId }, 'card');
    const cardPath = path.join(server.mediaDirectory, cardKey);
    await mkdir(cardPath);
    await putPhoto(await createUploadUrl(photoId), await createTestPhoto());
    await rmdir(cardPath);

    await expect(updateListing(owner, listing.id, { photoIds: [photoId] })).rejects.toMatchObject({
      problem: { fields: { photoIds: expect.stringContaining("didn't upload") } },
    });
  });
});

describe('the ordered set', () => {
  test('reordering changes the cover', async () => {
    const { owner, listing, photoIds } = await createListingWithPhotos(3);
    const reversedIds = photoIds.toReversed();
    await updateListing(owner, listing.id, { photoIds: reversedIds });
    const detail = await owner.api.request(listingEndpoints.getListing, {
      params: { id: listing.id },
    });
    expect(detail.photos.map(({ id }) => id)).toEqual(reversedIds);
    expect(detail.coverPhoto.url).toContain(reversedIds[0]);
  });

  test('a ninth photo is refused', async () => {
    const { owner, listing, photoIds } = await createListingWithPhotos(8);
    const ninthId = await uploadListingPhoto(owner.api, listing.id, await createTestPhoto());
    await expect(
      updateListing(owner, listing.id, { photoIds: [...photoIds, ninthId] }),
    ).rejects.toMatchObject({
      problem: { fields: { photoIds: PHOTO_LIMIT_MESSAGE } },
    });
  });

  test('removing the last photo of an active listing changes nothing', async () => {
    const { owner, listing } = await createListingWithPhotos();
    await expect(
      updateListing(owner, listing.id, { photoIds: [], priceMonthly: 5 }),
    ).rejects.toMatchObject({
      problem: { fields: { photoIds: 'At least one photo is needed' } },
    });
    expect(await getOwnListing(owner, listing.id)).toEqual(listing);
  });

  test("a set with another listing's photo changes nothing", async () => {
    const { owner, listing, photoIds } = await createListingWithPhotos(2);
    const [foreignId] = (await createListingWithPhotos()).photoIds;
    await expect(
      updateListing(owner, listing.id, { photoIds: [photoIds[1], foreignId] }),
    ).rejects.toMatchObject({
      problem: { status: 400 },
    });
    expect(await getOwnListing(owner, listing.id)).toEqual(listing);
  });
});

describe('downloads', () => {
  test('a URL works for two weeks and expires within three', async () => {
    const { url } = (await createListingWithPhotos()).listing.photos[0];
    await server.advanceTime(14 * DAY_MS - MINUTE_MS);
    expect(await getStatus(url)).toBe(200);
    await server.advanceTime(7 * DAY_MS + MINUTE_MS);
    expect(await getStatus(url)).toBe(403);
  });

  test.each([
    ['no signature', (url: string) => url.replace(/\?.*/, '')],
    ['a later expiry', (url: string) => url.replace('expires=', 'expires=9')],
    ['the signature of another file', (url: string) => url.replace('.jpg', '.card.jpg')],
  ])('a URL with %s is refused', async (_name, alterUrl) => {
    const { listing } = await createListingWithPhotos();
    expect(await getStatus(alterUrl(listing.photos[0].url))).toBe(403);
  });
});

describe('cleanup', () => {
  test('removing a photo deletes its files only', async () => {
    const { owner, listing, photoIds, listFiles } = await createListingWithPhotos(2);
    await updateListing(owner, listing.id, { photoIds: [photoIds[1]] });
    await server.waitForJobs();
    expect((await listFiles()).sort()).toEqual(getFileNames(photoIds[1]));
  });

  test('deleting a listing deletes its attached and unattached files', async () => {
    const { owner, listing, listFiles } = await createListingWithPhotos();
    await uploadListingPhoto(owner.api, listing.id, await createTestPhoto());
    await owner.api.request(listingEndpoints.deleteListing, { params: { id: listing.id } });
    await server.waitForJobs();
    expect(await listFiles()).toEqual([]);
  });

  test('a cleanup that runs during an upload of the same photo keeps its files', async () => {
    const { listing, listFiles } = await createListingWithPhotos();
    const photo = { listingId: listing.id, photoId: randomUUID() };
    let cleanup: Promise<void> | undefined;
    async function writeFileAndStartCleanup(key: string, content: Buffer) {
      await server.files.writeFile(key, content);
      cleanup ??= cleanUpPhoto(server, photo);
      await waitUntilBlockedOrSettled(server.db, cleanup);
    }
    const files = { ...server.files, writeFile: writeFileAndStartCleanup };

    const upload = await processPhoto(await createTestPhoto());
    await storePhotos({ ...server, files }, [{ ...photo, ...upload }]);
    await cleanup;

    expect(await listFiles()).toEqual(expect.arrayContaining(getFileNames(photo.photoId)));
  });

  test('a failed upload keeps its lock until its other write has finished', async () => {
    const { listing } = await createListingWithPhotos();
    const photo = { listingId: listing.id, photoId: randomUUID() };
    const firstUpload = await processPhoto(await createTestPhoto());
    const secondUpload = await processPhoto(await createTestPhoto());
    const fullKey = getStorageKey(photo, 'full');
    const pendingOperations: Promise<void>[] = [];
    async function writeAfterRetryStarts(content: Buffer) {
      const retry = storePhotos(server, [{ ...photo, ...secondUpload }]);
      pendingOperations.push(retry);
      await waitUntilBlockedOrSettled(server.db, retry);
      await server.files.writeFile(fullKey, content);
    }
    async function writeFile(key: string, content: Buffer) {
      if (key !== fullKey) throw new Error('Disk is full');
      const write = writeAfterRetryStarts(content);
      pendingOperations.push(write);
      await write;
    }
    const files = { ...server.files, writeFile };

    await expect(storePhotos({ ...server, files }, [{ ...photo, ...firstUpload }])).rejects.toThrow(
      'Disk is full',
    );
    await Promise.all(pendingOperations);

    expect(await server.files.readFile(fullKey)).toEqual(secondUpload.contentBySize.full);
  });

  test('an abandoned upload is swept, and an attached one is kept', async () => {
    const { owner, listing, photoIds, listFiles } = await createListingWithPhotos();
    await uploadListingPhoto(owner.api, listing.id, await createTestPhoto());
    await server.advanceTime(4 * DAY_MS);
    expect((await listFiles()).sort()).toEqual(getFileNames(photoIds[0]));
  });
});
