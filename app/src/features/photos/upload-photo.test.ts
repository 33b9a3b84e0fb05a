import { ProblemError } from '@quadlet/core/contract/errors';
import { MINUTE_MS } from '@quadlet/core/dates';
import { putPhoto } from '@quadlet/dev/publish-listing';
import { createStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { insertListing } from '@quadlet/dev/testing/fixtures/listings';
import { createTestPhoto } from '@quadlet/dev/testing/fixtures/photos';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { randomUUID } from 'node:crypto';
import { uploadPhoto } from './upload-photo';

const server = setUpTestServer();

/** Delays each PUT by the next of `delaysMinutes`, and returns the status of each. */
async function uploadWithDelays(photo: Buffer, delaysMinutes: number[]) {
  const owner = await createStudent(server);
  const listing = await insertListing(server, owner);
  const statuses: number[] = [];

  async function sendPhoto(uploadUrl: string) {
    await server.advanceTime((delaysMinutes[statuses.length] ?? 0) * MINUTE_MS);
    const response = await putPhoto(uploadUrl, photo);
    statuses.push(response.status);
    if (!response.ok) throw new ProblemError(await response.json());
  }

  const reference = { listingId: listing.id, photoId: randomUUID() };
  const [{ status }] = await Promise.allSettled([uploadPhoto(owner.api, reference, sendPhoto)]);
  return { statuses, outcome: status };
}

test('an upload URL that is eleven minutes old is replaced, and the upload succeeds', async () => {
  expect(await uploadWithDelays(await createTestPhoto(), [11])).toEqual({
    statuses: [403, 204],
    outcome: 'fulfilled',
  });
});

test('a refused URL is retried only once', async () => {
  expect(await uploadWithDelays(await createTestPhoto(), [11, 11])).toEqual({
    statuses: [403, 403],
    outcome: 'rejected',
  });
});

test('an unreadable file is not retried', async () => {
  expect(await uploadWithDelays(Buffer.from('text'), [])).toEqual({
    statuses: [415],
    outcome: 'rejected',
  });
});
