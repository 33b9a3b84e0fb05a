import type { ApiClient } from '@quadlet/app/client/api-client';
import type { ListingContent } from '@quadlet/core/listings/content';
import { listingEndpoints } from '@quadlet/core/listings/endpoints';
import type { OwnListing } from '@quadlet/core/listings/own-listing';
import { photoEndpoints } from '@quadlet/core/photos/endpoints';
import { randomUUID } from 'node:crypto';

export type ListingFields = Partial<Omit<ListingContent, 'photoIds'>>;

export function putPhoto(uploadUrl: string, photo: Buffer): Promise<Response> {
  const headers = { 'content-type': 'image/jpeg' };
  return fetch(uploadUrl, { method: 'PUT', headers, body: new Uint8Array(photo) });
}

/** Returns the id of the uploaded photo, which is not yet attached to the listing. */
export async function uploadListingPhoto(api: ApiClient, listingId: string, photo: Buffer) {
  const params = { id: listingId, photoId: randomUUID() };
  const { uploadUrl } = await api.request(photoEndpoints.createUploadUrl, { params });
  const response = await putPhoto(uploadUrl, photo);
  if (!response.ok) {
    throw new Error(`Photo upload failed with status ${response.status}: ${await response.text()}`);
  }
  return params.photoId;
}

/** Makes the editor's requests up to Publish. `publishDraft` makes the last one. */
export async function createDraftWithPhotos(
  api: ApiClient,
  fields: ListingFields,
  photos: Buffer[],
) {
  const id = randomUUID();
  await api.request(listingEndpoints.createListing, { params: { id }, body: fields });
  const photoIds = await Promise.all(photos.map((photo) => uploadListingPhoto(api, id, photo)));
  const publishDraft = () =>
    api.request(listingEndpoints.updateListing, {
      params: { id },
      body: { photoIds, status: 'active' },
    });
  return { id, publishDraft };
}

export async function publishListingWithPhotos(
  api: ApiClient,
  fields: ListingFields,
  photos: Buffer[],
): Promise<OwnListing> {
  const { publishDraft } = await createDraftWithPhotos(api, fields, photos);
  return publishDraft();
}
