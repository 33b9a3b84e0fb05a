import { isProblem } from '@quadlet/core/contract/errors';
import { photoEndpoints } from '@quadlet/core/photos/endpoints';
import { photoErrors } from '@quadlet/core/photos/errors';
import type { ApiClient } from '../../client/api-client';

/** Passes an upload URL to `sendPhoto`. When the server refuses it, retries once with a new one. */
export async function uploadPhoto(
  api: ApiClient,
  { listingId, photoId }: { listingId: string; photoId: string },
  sendPhoto: (uploadUrl: string) => Promise<void>,
): Promise<void> {
  async function attemptUpload() {
    const params = { id: listingId, photoId };
    const { uploadUrl } = await api.request(photoEndpoints.createUploadUrl, { params });
    await sendPhoto(uploadUrl);
  }

  try {
    await attemptUpload();
  } catch (error) {
    if (!isProblem(error, photoErrors.invalidUrl)) throw error;
    await attemptUpload();
  }
}
