import type { ApiClient } from '@quadlet/app/client/api-client';
import type { CalendarDate } from '@quadlet/core/dates';
import { listingEndpoints } from '@quadlet/core/listings/endpoints';
import pLimit from 'p-limit';
import { createDraftWithPhotos } from '../publish-listing';
import { renderIllustration } from './illustrations/render';
import { readDemoListings, type DemoListing } from './listings';
import type { GetSession } from './seed-students';

/** Enough to keep libuv's four threads busy with images. */
const MAX_CONCURRENT_DRAFTS = 3;

export type GetListingId = (title: string) => string;

/** Keeps a listing that an interrupted run published, and replaces a draft that it left. */
async function prepareListing(api: ApiClient, { fields, subjects }: DemoListing, index: number) {
  const { title } = fields;
  const { items } = await api.request(listingEndpoints.listOwnListings, { query: {} });
  const existingListing = items.find((listing) => listing.title === title);
  if (existingListing && existingListing.status !== 'draft') {
    return { title, id: existingListing.id, publishDraft: null };
  }
  if (existingListing) {
    await api.request(listingEndpoints.deleteListing, { params: { id: existingListing.id } });
  }

  const photos = await Promise.all(subjects.map((subject) => renderIllustration(subject, index)));
  return { title, ...(await createDraftWithPhotos(api, fields, photos)) };
}

export async function seedListings(
  getSession: GetSession,
  today: CalendarDate,
): Promise<GetListingId> {
  const listings = await pLimit(MAX_CONCURRENT_DRAFTS).map(
    await readDemoListings(today),
    (listing, index) => prepareListing(getSession(listing.owner).api, listing, index),
  );
  // One at a time and oldest first, so that Browse shows them in the file's order.
  for (const { publishDraft } of [...listings].reverse()) await publishDraft?.();

  return function getListingId(title) {
    const id = listings.find((listing) => listing.title === title)?.id;
    if (!id) throw new Error(`No demo listing has the title "${title}"`);
    return id;
  };
}
