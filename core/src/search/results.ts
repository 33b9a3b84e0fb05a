import { z } from 'zod';
import { listingCardSchema } from '../listings/card';
import { fitSchema } from '../roommates/fit';

export const searchResultSchema = listingCardSchema.extend({
  /** Present in a search for roommates, when both students have a roommate profile. */
  fit: fitSchema.optional(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

/** Bar `index` counts prices from `index * barWidth`. The last bar has no upper bound. */
export const priceHistogramSchema = z.object({ barWidth: z.int(), counts: z.array(z.int()) });
export type PriceHistogram = z.infer<typeof priceHistogramSchema>;

export const comparablePricesSchema = z.object({
  listingCount: z.int(),
  lowerQuartile: z.number(),
  median: z.number(),
  upperQuartile: z.number(),
});
export type ComparablePrices = z.infer<typeof comparablePricesSchema>;

/** A map point's coordinates are rounded to this, which is about one metre. */
export const MAP_PRECISION_DEGREES = 0.00001;

const mapPointSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  count: z.int(),
  minPrice: z.int(),
});
export type MapPoint = z.infer<typeof mapPointSchema>;

export const mapResultSchema = z.object({
  matchCount: z.int(),
  /** True when each point stands for a grid cell. A smaller `bbox` gives finer points. */
  isMerged: z.boolean(),
  points: z.array(mapPointSchema),
});
export type MapResult = z.infer<typeof mapResultSchema>;

const segmentSchema = z.object({
  listing: listingCardSchema,
  from: z.string(),
  to: z.string(),
  cost: z.int(),
});

export const subletPairSchema = z.object({
  first: segmentSchema,
  second: segmentSchema,
  totalCost: z.int(),
});
export type SubletPair = z.infer<typeof subletPairSchema>;
