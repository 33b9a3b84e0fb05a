import { z } from 'zod';
import { createTextSchema, idSchema } from '../contract/fields';
import { calendarDateSchema } from '../dates';
import { latitudeSchema, longitudeSchema } from '../geo';
import { MAX_PHOTOS, PHOTO_LIMIT_MESSAGE } from '../photos/limits';
import { MAX_ADDRESS_LENGTH } from '../places/geocode';
import { amenities, listingTypes, spaceKinds } from './attributes';
import { createDollarsSchema } from './dollars';
import {
  BATHROOM_STEP,
  MAX_DESCRIPTION_LENGTH,
  MAX_FIRST_NAME_LENGTH,
  MAX_ROOM_COUNT,
  MAX_TITLE_LENGTH,
} from './limits';

/** Everything that a poster writes. A draft may leave any of it empty. */
export const listingContentSchema = z.object({
  type: z.enum(listingTypes),
  /** An "I need a room" post: `priceMonthly` is a budget, and the pin is a preferred area. */
  needsRoom: z.boolean(),
  space: z.enum(spaceKinds),
  title: createTextSchema({ label: 'Title', max: MAX_TITLE_LENGTH }),
  description: createTextSchema({ label: 'Description', max: MAX_DESCRIPTION_LENGTH }),
  priceMonthly: createDollarsSchema('Price', 1, 20_000).nullable(),
  utilitiesIncluded: z.boolean(),
  utilitiesMonthly: createDollarsSchema('Utilities', 0, 2000).nullable(),
  deposit: createDollarsSchema('Deposit', 0, 60_000).nullable(),
  bedrooms: z.int().min(0).max(MAX_ROOM_COUNT).nullable(),
  bathrooms: z.number().min(BATHROOM_STEP).max(MAX_ROOM_COUNT).multipleOf(BATHROOM_STEP).nullable(),
  amenities: z.array(z.enum(amenities)).max(amenities.length),
  landlordAgreed: z.boolean().nullable(),
  availableFrom: calendarDateSchema.nullable(),
  availableTo: calendarDateSchema.nullable(),
  addressText: createTextSchema({ label: 'Address', max: MAX_ADDRESS_LENGTH }).describe(
    'Does not set the pin. GET /geocode gives its `lat` and `lon`',
  ),
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  onBehalfOf: z.boolean(),
  onBehalfName: createTextSchema({ label: 'First name', max: MAX_FIRST_NAME_LENGTH }).nullable(),
  photoIds: z
    .array(idSchema)
    .max(MAX_PHOTOS, PHOTO_LIMIT_MESSAGE)
    .refine((ids) => new Set(ids).size === ids.length, 'Each photo can appear only once')
    .describe('The ids of uploaded photos, in display order. The first is the cover'),
});
export type ListingContent = z.infer<typeof listingContentSchema>;

/** An "I need a room" post describes no place. */
const roomRequestValues = {
  utilitiesIncluded: false,
  utilitiesMonthly: null,
  deposit: null,
  bedrooms: null,
  bathrooms: null,
  amenities: [],
  onBehalfOf: false,
  onBehalfName: null,
} satisfies Partial<ListingContent>;

export function isRoomRequest(listing: Pick<ListingContent, 'type' | 'needsRoom'>): boolean {
  return listing.type === 'roommate' && listing.needsRoom;
}

/** Clears the fields that the other fields make meaningless. */
export function normalizeContent(content: ListingContent): ListingContent {
  const needsRoom = isRoomRequest(content);
  return {
    ...content,
    needsRoom,
    amenities: amenities.filter((amenity) => content.amenities.includes(amenity)),
    utilitiesMonthly: content.utilitiesIncluded ? null : content.utilitiesMonthly,
    landlordAgreed: content.type === 'sublet' ? content.landlordAgreed : null,
    onBehalfName: content.onBehalfOf && content.onBehalfName ? content.onBehalfName : null,
    ...(needsRoom && roomRequestValues),
  };
}
