import { z } from 'zod';
import { createListParamSchema, createTextSchema } from '../contract/fields';
import { calendarDateSchema } from '../dates';
import { latitudeSchema, longitudeSchema } from '../geo';
import { amenities, listingTypes, spaceKinds } from '../listings/attributes';
import { createDollarsSchema } from '../listings/dollars';
import { MAX_ROOM_COUNT } from '../listings/limits';

export const MAX_KEYWORDS_LENGTH = 100;
const MAX_PRICE_BOUND = 1_000_000;
const MAX_FLEX_DAYS = 14;
const MAX_DISTANCE_MILES = 100;

/** A number that a query string carries as text. */
export function createNumberParamSchema(numberSchema: z.ZodNumber) {
  return z.coerce.number<number | string>('Enter a number').pipe(numberSchema);
}

/** Returns the chosen options once each, in the order of `options`. */
function createChoicesSchema<const Option extends string>(options: readonly Option[]) {
  return createListParamSchema(z.literal(options)).transform((choices) =>
    options.filter((option) => choices.includes(option)),
  );
}

const switchSchema = z.union([z.boolean(), z.stringbool()], 'Use true or false');
const priceBoundSchema = createNumberParamSchema(createDollarsSchema('Price', 0, MAX_PRICE_BOUND));

const boundingBoxSchema = z
  .union([
    z.string().transform((text) => text.split(',').map(Number.parseFloat)),
    z.array(z.number()),
  ])
  .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]))
  .refine(
    ([west, south, east, north]) => west <= east && south <= north,
    'Use the order west,south,east,north',
  );

/**
 * What the list, the map, the count and saved searches filter by. A missing bound is open, and an
 * empty choice means all. It reads a query string or JSON, and its output is valid input.
 */
export const listingFilterSchema = z
  .object({
    q: createTextSchema({ label: 'Search', max: MAX_KEYWORDS_LENGTH }),
    minPrice: priceBoundSchema,
    maxPrice: priceBoundSchema,
    minBedrooms: createNumberParamSchema(z.int().min(0).max(MAX_ROOM_COUNT)),
    minBathrooms: createNumberParamSchema(z.number().min(0).max(MAX_ROOM_COUNT)),
    types: createChoicesSchema(listingTypes),
    from: calendarDateSchema,
    to: calendarDateSchema,
    wholeStay: switchSchema,
    flexDays: createNumberParamSchema(z.int().min(0).max(MAX_FLEX_DAYS)),
    spaces: createChoicesSchema(spaceKinds),
    amenities: createChoicesSchema(amenities),
    utilitiesIncluded: switchSchema,
    maxMiles: createNumberParamSchema(z.number().positive().max(MAX_DISTANCE_MILES)),
    bbox: boundingBoxSchema,
  })
  .partial()
  .refine(({ minPrice = 0, maxPrice = Infinity }) => minPrice <= maxPrice, {
    path: ['maxPrice'],
    error: "Max price can't be below min price",
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: "The end date can't be before the start date",
  });
export type ListingFilter = z.output<typeof listingFilterSchema>;

/** Drops the values that restrict nothing, so that equal searches have equal JSON. */
export function normalizeFilter(filter: ListingFilter): ListingFilter {
  const hasDates = Boolean(filter.from ?? filter.to);
  return {
    q: filter.q?.trim() || undefined,
    minPrice: filter.minPrice || undefined,
    maxPrice: filter.maxPrice,
    minBedrooms: filter.minBedrooms || undefined,
    minBathrooms: filter.minBathrooms || undefined,
    types: filter.types?.length ? filter.types : undefined,
    from: filter.from,
    to: filter.to,
    wholeStay: (hasDates && filter.wholeStay) || undefined,
    flexDays: (hasDates && filter.flexDays) || undefined,
    spaces: filter.spaces?.length ? filter.spaces : undefined,
    amenities: filter.amenities?.length ? filter.amenities : undefined,
    utilitiesIncluded: filter.utilitiesIncluded || undefined,
    maxMiles: filter.maxMiles,
    bbox: filter.bbox,
  } satisfies Record<keyof ListingFilter, unknown>;
}

export function isEmptyFilter(filter: ListingFilter): boolean {
  return Object.values<unknown>(normalizeFilter(filter)).every((value) => value === undefined);
}
