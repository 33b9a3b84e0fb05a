import { z } from 'zod';
import { createTextSchema } from '../contract/fields';
import type { Point } from '../geo';

export const MAX_GEOCODE_RESULTS = 5;
export const MAX_ADDRESS_LENGTH = 200;
/** Ends every `display_name`. */
export const COUNTRY_SUFFIX = ', United States';

export const addressQuerySchema = createTextSchema({
  label: 'Address',
  min: 1,
  max: MAX_ADDRESS_LENGTH,
});

export const geocodeResultSchema = z.object({
  id: z.int(),
  /** Decimal degrees, as strings. */
  lat: z.string(),
  lon: z.string(),
  display_name: z.string(),
  /** `address` is a house number. `place` is a town, ZIP code, neighborhood or campus. */
  precision: z.enum(['address', 'street', 'place']),
});
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;

export function getResultPoint({ lat, lon }: GeocodeResult): Point {
  return { lat: Number(lat), lon: Number(lon) };
}
