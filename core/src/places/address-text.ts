import { COUNTRY_SUFFIX, MAX_ADDRESS_LENGTH, type GeocodeResult } from './geocode';
import { splitHouseNumber } from './house-number';

const UNIT_DESIGNATOR = 'apartment|apt|unit|suite|ste|room|rm|building|bldg|floor|flr|lot|spc|trlr';
/** "3B", "B-12" or a single letter. A word is not one, so "Ste Genevieve" stays a name. */
const UNIT_IDENTIFIER = '[a-z]{0,2}-?\\d[a-z\\d-]*|[a-z]';
const UNIT_PATTERN = new RegExp(
  `\\b\\d+(?:st|nd|rd|th) (?:floor|flr|fl)\\b|(?:\\b(?:${UNIT_DESIGNATOR})(?![a-z])[.:# ]*|# ?)(?:${UNIT_IDENTIFIER})\\b`,
  'gi',
);

/** Separates "Apt 3B", "#12" or "2nd floor" from the rest of an address. */
export function splitUnits(addressText: string): { units: string[]; remainder: string } {
  return {
    units: addressText.match(UNIT_PATTERN) ?? [],
    remainder: addressText.replace(UNIT_PATTERN, ' ').replace(/^[\s,]+/, ''),
  };
}

/** Splits a `display_name` into "12 Sample Street" and "Springfield, IL". A town is not split. */
export function splitDisplayName(displayName: string): { name: string; locality: string } {
  const [name = '', ...localityParts] = displayName
    .replace(COUNTRY_SUFFIX, '')
    .split(/, (?![A-Z]{2}$)/);
  return { name, locality: localityParts.join(', ') };
}

/** Completes `typedText` from a chosen result. The typed house number and unit are kept. */
export function completeAddressText(typedText: string, result: GeocodeResult): string {
  const { units, remainder } = splitUnits(typedText);
  const { houseNumber, remainder: street } = splitHouseNumber(remainder);
  // A number with no street after it is a ZIP code.
  if (result.precision === 'place' && houseNumber && street) return typedText;

  const { name, locality } = splitDisplayName(result.display_name);
  const missingNumber = result.precision === 'street' ? houseNumber?.label : undefined;
  const streetLine = [missingNumber, name, ...units].filter(Boolean).join(' ');
  const completedText = [streetLine, locality].filter(Boolean).join(', ');
  return completedText.length > MAX_ADDRESS_LENGTH ? typedText : completedText;
}
