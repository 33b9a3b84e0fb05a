import { z } from 'zod';
import type { EndpointTable } from '../contract/endpoint';
import { idParamsSchema, idSchema } from '../contract/fields';
import { createPageSchema, pageQuerySchema } from '../contract/page';
import { listingContentSchema } from './content';
import { listingDetailSchema } from './detail';
import { listingErrors } from './errors';
import { ownListingSchema, ownListingSummarySchema } from './own-listing';
import { listingStatuses } from './status';

const listingEditSchema = listingContentSchema
  .extend({
    status: z
      .enum(listingStatuses)
      .exclude(['removed'])
      .describe('`active` publishes or resumes, and needs a complete listing with a photo'),
    version: z
      .int()
      .min(0)
      .describe('The version that the edit is based on. Without it, the edit overwrites any other'),
  })
  .partial();
export type ListingEdit = z.infer<typeof listingEditSchema>;

export const listingEndpoints = {
  getListing: {
    method: 'GET',
    path: '/listings/:id',
    summary: 'Get a published listing, without its address. A draft is at /me/listings/{id}',
    params: idParamsSchema,
    output: listingDetailSchema,
  },
  createListing: {
    method: 'POST',
    path: '/listings/:id',
    summary: 'Create a draft with a UUID that the client makes. A repeat changes nothing',
    params: idParamsSchema,
    body: listingEditSchema.omit({ version: true }),
    output: ownListingSchema,
    errors: [listingErrors.draftLimit, listingErrors.invalidTransition, listingErrors.activeLimit],
  },
  updateListing: {
    method: 'PATCH',
    path: '/listings/:id',
    summary: 'Change any of the fields, the ordered photos and the status, atomically',
    params: idParamsSchema,
    body: listingEditSchema,
    output: ownListingSchema,
    errors: [
      listingErrors.staleEdit,
      listingErrors.invalidTransition,
      listingErrors.rented,
      listingErrors.hidden,
      listingErrors.activeLimit,
      listingErrors.draftLimit,
    ],
  },
  deleteListing: {
    method: 'DELETE',
    path: '/listings/:id',
    summary: 'Remove a listing and delete its photos',
    params: idParamsSchema,
  },
  copyListing: {
    method: 'POST',
    path: '/listings/:id/copies',
    summary: 'Copy a rented listing, photos included, to a new draft',
    params: idParamsSchema,
    body: z.object({ draftId: idSchema }),
    output: ownListingSchema,
    errors: [listingErrors.invalidTransition, listingErrors.hidden, listingErrors.draftLimit],
  },
  confirmListing: {
    method: 'POST',
    path: '/listings/:id/confirmation',
    summary: 'Confirm that an active listing is still available',
    params: idParamsSchema,
    errors: [listingErrors.invalidTransition],
  },
  listOwnListings: {
    method: 'GET',
    path: '/me/listings',
    summary: 'List my listings, newest first, with their saves and enquiries',
    query: pageQuerySchema,
    output: createPageSchema(ownListingSummarySchema),
  },
  getOwnListing: {
    method: 'GET',
    path: '/me/listings/:id',
    summary: 'Get one of my listings, with its address and true point',
    params: idParamsSchema,
    output: ownListingSchema,
  },
} as const satisfies EndpointTable;
