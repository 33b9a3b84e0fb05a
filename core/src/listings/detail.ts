import { z } from 'zod';
import { photoSchema } from '../photos/photo';
import { amenities } from './attributes';
import { listingCardSchema } from './card';
import { listingStatuses } from './status';

/** A published listing as any student of its campus sees it: no address and no true point. */
export const listingDetailSchema = listingCardSchema.extend({
  universityId: z.string(),
  /** Always `active`, except for the owner. */
  status: z.enum(listingStatuses),
  /** Always null, except for the owner. */
  hiddenReason: z.string().nullable(),
  description: z.string(),
  deposit: z.number().nullable(),
  amenities: z.array(z.enum(amenities)),
  landlordAgreed: z.boolean().nullable(),
  approxLat: z.number(),
  approxLon: z.number(),
  onBehalfOf: z.boolean(),
  onBehalfName: z.string().nullable(),
  photoCount: z.number(),
  photos: z.array(photoSchema),
  poster: z.object({ id: z.string(), displayName: z.string(), joinedAt: z.string() }),
  createdAt: z.string(),
  updatedAt: z.string(),
  confirmedAt: z.string(),
});
export type ListingDetail = z.infer<typeof listingDetailSchema>;
