import type { FieldErrors } from '../contract/errors';
import type { CalendarDate } from '../dates';
import { createPublicTextSchema } from '../safety/public-text';
import type { ListingContent } from './content';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_FIRST_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_TITLE_LENGTH,
} from './limits';
import { hasEnded, type ListingStatus } from './status';
import { containsStreetAddress } from './street-address';

const publicTextRules = [
  { field: 'title', label: 'Title', min: MIN_TITLE_LENGTH, max: MAX_TITLE_LENGTH },
  { field: 'description', label: 'Description', max: MAX_DESCRIPTION_LENGTH },
  { field: 'onBehalfName', label: 'First name', max: MAX_FIRST_NAME_LENGTH },
] as const;

function getConsistencyErrors({ availableFrom, availableTo, lat, lon }: ListingContent) {
  const errors: FieldErrors = {};
  if (availableFrom !== null && availableTo !== null && availableTo <= availableFrom) {
    errors.availableTo = 'The end date must be after the start date';
  }
  if (lat === null && lon !== null) errors.lat = 'A pin needs both lat and lon';
  if (lon === null && lat !== null) errors.lon = 'A pin needs both lat and lon';
  return errors;
}

function getMissingFieldErrors(content: ListingContent) {
  const { needsRoom } = content;
  const errors: FieldErrors = {};
  if (content.photoIds.length === 0) errors.photoIds = 'At least one photo is needed';
  if (content.title === '') errors.title = 'Add a title';
  if (content.priceMonthly === null) {
    errors.priceMonthly = needsRoom ? 'Add your monthly budget' : 'Add the price per month';
  }
  if (!needsRoom && content.bedrooms === null) errors.bedrooms = 'Add the number of bedrooms';
  if (!needsRoom && content.bathrooms === null) errors.bathrooms = 'Add the number of bathrooms';
  if (content.availableFrom === null) errors.availableFrom = 'Choose a start date';
  if (content.type === 'sublet' && content.availableTo === null) {
    errors.availableTo = 'A sublet needs an end date';
  }
  if (content.lat === null) errors.addressText = 'Choose an address, or place the pin on the map';
  if (content.onBehalfOf && content.onBehalfName === null) {
    errors.onBehalfName = "Add the owner's first name";
  }
  return errors;
}

function getPublicTextErrors(content: ListingContent) {
  const errors: FieldErrors = {};
  for (const { field, ...rule } of publicTextRules) {
    const text = content[field] ?? '';
    const issue = createPublicTextSchema(rule).safeParse(text).error?.issues[0];
    if (issue) {
      errors[field] = issue.message;
    } else if (!content.needsRoom && containsStreetAddress(text, content.addressText)) {
      errors[field] = `${rule.label} can't include the street address. Share it in a chat instead`;
    }
  }
  return errors;
}

/** Returns every reason why the normalized `content` cannot be saved with `status`. */
export function getContentErrors(
  content: ListingContent,
  status: ListingStatus,
  today: CalendarDate,
): FieldErrors {
  if (status === 'draft') return getConsistencyErrors(content);
  const errors = {
    ...getPublicTextErrors(content),
    ...getMissingFieldErrors(content),
    ...getConsistencyErrors(content),
  };
  if (status === 'active' && hasEnded(content.availableTo, today)) {
    errors.availableTo = 'The end date has passed. Choose a later one';
  }
  return errors;
}
