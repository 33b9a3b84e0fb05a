import { z } from 'zod';
import { coverPhotoSchema, photoSchema } from '../photos/photo';
import { listingContentSchema } from './content';
import { listingStatuses } from './status';

/** A draft with no saved content. The editor creates one to upload photos to. It is not listed. */
export const BLANK_DRAFT_VERSION = 0;

/** A listing as only its owner sees it, with the address and the true point. */
export const ownListingSchema = listingContentSchema.omit({ photoIds: true }).extend({
  id: z.string(),
  ownerId: z.string(),
  universityId: z.string(),
  /** The effective status, so an expired listing is `paused`. */
  status: z.enum(listingStatuses),
  version: z.number(),
  hiddenReason: z.string().nullable(),
  /** "Still available?" was sent and is unanswered. */
  needsConfirmation: z.boolean(),
  approxLat: z.number().nullable(),
  approxLon: z.number().nullable(),
  photoCount: z.number(),
  photos: z.array(photoSchema),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type OwnListing = z.infer<typeof ownListingSchema>;

/** A row of My Listings. */
export const ownListingSummarySchema = ownListingSchema
  .pick({
    id: true,
    type: true,
    needsRoom: true,
    title: true,
    priceMonthly: true,
    availableTo: true,
    status: true,
    hiddenReason: true,
    needsConfirmation: true,
  })
  .extend({
    coverPhoto: coverPhotoSchema.nullable(),
    saveCount: z.number(),
    enquiryCount: z.number(),
  });
export type OwnListingSummary = z.infer<typeof ownListingSummarySchema>;
