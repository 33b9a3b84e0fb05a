import type { ApiClient } from '@quadlet/app/client/api-client';
import type { CalendarDate } from '@quadlet/core/dates';
import { listingEndpoints } from '@quadlet/core/listings/endpoints';
import { publishListingWithPhotos } from '../publish-listing';
import { renderIllustration } from './illustrations/render';
import { readDemoListings, type DemoListing } from './listings';
import type { GetSession } from './seed-students';

export type GetListingId = (title: string) => string;

/** Returns the listing's id. Replaces the draft that an interrupted run left. */
async function seedListing(api: ApiClient, { fields, subjects }: DemoListing, index: number) {
  const { items } = await api.request(listingEndpoints.listOwnListings, { query: {} });
  const existingListing = items.find(({ title }) => title === fields.title);
  if (existingListing && existingListing.status !== 'draft') return existingListing.id;
  if (existingListing) {
    await api.request(listingEndpoints.deleteListing, { params: { id: existingListing.id } });
  }

  const photos = await Promise.all(subjects.map((subject) => renderIllustration(subject, index)));
  return (await publishListingWithPhotos(api, fields, photos)).id;
}

export async function seedListings(
  getSession: GetSession,
  today: CalendarDate,
): Promise<GetListingId> {
  const listings = await readDemoListings(today);
  const idByTitle = new Map<string, string>();
  // One at a time and oldest first, so that Browse shows them in the file's order.
  for (const [index, listing] of [...listings.entries()].reverse()) {
    const { api } = getSession(listing.owner);
    idByTitle.set(listing.fields.title, await seedListing(api, listing, index));
  }

  return function getListingId(title) {
    const id = idByTitle.get(title);
    if (!id) throw new Error(`No demo listing has the title "${title}"`);
    return id;
  };
}
