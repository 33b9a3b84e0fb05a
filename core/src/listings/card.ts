import { z } from 'zod';
import { coverPhotoSchema } from '../photos/photo';
import { listingTypes, spaceKinds } from './attributes';

/** What Browse, Saved and the map's mini-card show of a published listing. */
export const listingCardSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  type: z.enum(listingTypes),
  /** An "I need a room" post: `priceMonthly` is a budget, and the room counts are null. */
  needsRoom: z.boolean(),
  /** Set only when `needsRoom` is true, because that card shows a person. */
  seekerName: z.string().nullable(),
  space: z.enum(spaceKinds),
  title: z.string(),
  priceMonthly: z.number(),
  utilitiesIncluded: z.boolean(),
  utilitiesMonthly: z.number().nullable(),
  bedrooms: z.number().nullable(),
  bathrooms: z.number().nullable(),
  availableFrom: z.string(),
  availableTo: z.string().nullable(),
  distanceMiles: z.number(),
  coverPhoto: coverPhotoSchema,
  /** The poster left "Still available?" unanswered for a week. */
  isStale: z.boolean(),
  isSaved: z.boolean(),
});
export type ListingCard = z.infer<typeof listingCardSchema>;
