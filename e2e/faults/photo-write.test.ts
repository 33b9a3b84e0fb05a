import { listingEndpoints } from '@quadlet/core/listings/endpoints';
import { photoEndpoints } from '@quadlet/core/photos/endpoints';
import { putPhoto } from '@quadlet/dev/publish-listing';
import { createStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { createTestPhoto } from '@quadlet/dev/testing/fixtures/photos';
import type { ServerProcess } from '@quadlet/dev/testing/server-process';
import { getStorageKey } from '@quadlet/server/features/photos/photo-url';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, rmdir } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { setUpDeployment } from './deployment';

const deployment = setUpDeployment();

let node: ServerProcess;
let photo: Buffer;
let uploadUrl: string;
let cardFilePath: string;
beforeEach(async () => {
  node = await deployment.startNode();
  photo = await createTestPhoto();
  const { api } = await createStudent(deployment);
  const params = { id: randomUUID(), photoId: randomUUID() };
  await api.request(listingEndpoints.createListing, { params, body: {} });
  ({ uploadUrl } = await api.request(photoEndpoints.createUploadUrl, { params }));
  cardFilePath = path.join(
    deployment.settings.MEDIA_DIR,
    getStorageKey({ listingId: params.id, photoId: params.photoId }, 'card'),
  );
  await mkdir(deployment.settings.MEDIA_DIR);
});

const getPhotoRows = () => deployment.db.selectFrom('photos').select('id').execute();

it('stores nothing of an upload that is cut off', async () => {
  const upload = request(uploadUrl, {
    method: 'PUT',
    headers: {
      'content-type': 'image/jpeg',
      'content-length': photo.length,
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');

  upload.write(photo.subarray(0, photo.length / 2), () => upload.destroy());
  await once(upload, 'error');
  await node.stop();

  expect(await getPhotoRows()).toEqual([]);
  expect(await readdir(deployment.settings.MEDIA_DIR)).toEqual([]);
});

describe('when one of the two files of a photo cannot be written', () => {
  let failedResponse: Response;
  beforeEach(async () => {
    await mkdir(cardFilePath, { recursive: true });
    failedResponse = await putPhoto(uploadUrl, photo);
  });

  it('fails the upload and records no photo', async () => {
    expect(failedResponse.status).toBeGreaterThanOrEqual(500);
    expect(await getPhotoRows()).toEqual([]);
  });

  it('leaves no partial file', async () => {
    const fileNames = await readdir(path.dirname(cardFilePath));

    expect(fileNames.filter((name) => !name.endsWith('.jpg'))).toEqual([]);
  });

  it('accepts a retry once the storage works', async () => {
    await rmdir(cardFilePath);

    expect((await putPhoto(uploadUrl, photo)).ok).toBe(true);
    expect(await getPhotoRows()).toHaveLength(1);
  });
});
