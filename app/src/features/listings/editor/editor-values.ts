import { getFieldErrors } from '@quadlet/core/contract/errors';
import type { CalendarDate } from '@quadlet/core/dates';
import { pointSchema, type Point } from '@quadlet/core/geo';
import {
  isRoomRequest,
  listingContentSchema,
  normalizeContent,
  type ListingContent,
} from '@quadlet/core/listings/content';
import { typedDollarsSchema } from '@quadlet/core/listings/dollars';
import type { OwnListing } from '@quadlet/core/listings/own-listing';
import type { ListingStatus } from '@quadlet/core/listings/status';
import { getContentErrors } from '@quadlet/core/listings/validation';
import { z } from 'zod';

/** The form's state: a listing's content, with text exactly as it was typed. */
export const editorValuesSchema = listingContentSchema.omit({ lat: true, lon: true }).extend({
  title: z.string(),
  description: z.string(),
  priceMonthly: z.string(),
  utilitiesMonthly: z.string(),
  deposit: z.string(),
  bedrooms: z.number(),
  bathrooms: z.number(),
  addressText: z.string(),
  onBehalfName: z.string(),
  point: pointSchema.nullable(),
  /** The picked photos that no save has attached yet. */
  localUrisByPhotoId: z.record(z.string(), z.string()),
});
export type EditorValues = z.infer<typeof editorValuesSchema>;

export const newListingValues: EditorValues = {
  type: 'sublet',
  needsRoom: false,
  space: 'private_room',
  title: '',
  description: '',
  priceMonthly: '',
  utilitiesIncluded: false,
  utilitiesMonthly: '',
  deposit: '',
  bedrooms: 2,
  bathrooms: 1,
  amenities: [],
  landlordAgreed: null,
  availableFrom: null,
  availableTo: null,
  addressText: '',
  point: null,
  onBehalfOf: false,
  onBehalfName: '',
  photoIds: [],
  localUrisByPhotoId: {},
};

export function convertToEditorValues(listing: OwnListing): EditorValues {
  const { lat, lon } = listing;
  return editorValuesSchema.parse({
    ...listing,
    priceMonthly: String(listing.priceMonthly ?? ''),
    utilitiesMonthly: String(listing.utilitiesMonthly ?? ''),
    deposit: String(listing.deposit ?? ''),
    bedrooms: listing.bedrooms ?? newListingValues.bedrooms,
    bathrooms: listing.bathrooms ?? newListingValues.bathrooms,
    onBehalfName: listing.onBehalfName ?? '',
    point: lat === null || lon === null ? null : { lat, lon },
    photoIds: listing.photos.map(({ id }) => id),
    localUrisByPhotoId: {},
  } satisfies EditorValues);
}

const typedAmountsSchema = z.record(z.string(), typedDollarsSchema);

/** Returns null when `text` is empty or malformed. */
export function parseAmount(text: string): number | null {
  return typedDollarsSchema.safeParse(text).data ?? null;
}

/** Skips the amounts whose fields are hidden, because their errors could not be seen or fixed. */
function getAmountErrors(values: EditorValues) {
  const { priceMonthly, utilitiesMonthly, deposit } = values;
  const offersPlace = !isRoomRequest(values);
  const { error } = typedAmountsSchema.safeParse({
    priceMonthly,
    ...(offersPlace && { deposit }),
    ...(offersPlace && !values.utilitiesIncluded && { utilitiesMonthly }),
  });
  return error && getFieldErrors(error);
}

function convertToContent(values: EditorValues, campus: Point): ListingContent {
  const { point, localUrisByPhotoId, ...fields } = values;
  const hasNoPreferredArea = isRoomRequest(values) && values.addressText.trim() === '';
  const pin = point ?? (hasNoPreferredArea ? campus : null);
  return normalizeContent({
    ...fields,
    priceMonthly: parseAmount(values.priceMonthly),
    utilitiesMonthly: parseAmount(values.utilitiesMonthly),
    deposit: parseAmount(values.deposit),
    onBehalfName: values.onBehalfName.trim(),
    lat: pin?.lat ?? null,
    lon: pin?.lon ?? null,
  });
}

/** Converts the form to content that can be saved with `status`, or reports every invalid field. */
export function createEditorSchema(status: ListingStatus, today: CalendarDate, campus: Point) {
  return editorValuesSchema.transform((values, context) => {
    const content = convertToContent(values, campus);
    const { error } = listingContentSchema.safeParse(content);
    const errors = {
      ...getContentErrors(content, status, today),
      ...(error && getFieldErrors(error)),
      ...getAmountErrors(values),
    };
    for (const [field, message] of Object.entries(errors)) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
    return content;
  });
}
