import { z } from 'zod';
import { listingTypes } from '../listings/attributes';
import { listingCardSchema } from '../listings/card';

export const favoriteSchema = z.object({
  listingId: z.string(),
  /** Null once the listing is no longer available to the viewer. */
  listing: listingCardSchema.nullable(),
  /** An unavailable listing as it last was in public. Null when nothing of it may be shown. */
  summary: z
    .object({ title: z.string(), type: z.enum(listingTypes), priceMonthly: z.number() })
    .nullable(),
});
export type Favorite = z.infer<typeof favoriteSchema>;
