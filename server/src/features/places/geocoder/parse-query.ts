import { splitUnits } from '@quadlet/core/places/address-text';
import { splitHouseNumber, type HouseNumber } from '@quadlet/core/places/house-number';
import { splitWords } from '../text/words';
import { createToken, type Token } from './token';

export interface AddressQuery {
  houseNumber?: HouseNumber;
  /** The street, town and state. Where each ends is decided per candidate, against its names. */
  tokens: Token[];
  zip?: string;
}

const MAX_TOKEN_COUNT = 16;
const PARENTHESES_PATTERN = /\([^)]*\)/g;
/** The "The Standard, " of "The Standard, 12 Main St". */
const BUILDING_NAME_PATTERN = /^\D+(?:,|\bat\b|\s-)\s*(?=\d+\s+\w)/i;
const COUNTRY_PATTERN = /[\s,]+(?:united states(?: of america)?|u\.?s\.?a?)\W*$/i;
const ZIP_PATTERN = /\b(\d{5})(?:[- ]?\d{4})?\W*$/;

/** Extracts the parts of `text` that can be recognised without the gazetteer. */
export function parseQuery(text: string): AddressQuery {
  const addressText = splitUnits(text.replace(PARENTHESES_PATTERN, ' '))
    .remainder.replace(BUILDING_NAME_PATTERN, '')
    .replace(COUNTRY_PATTERN, '');
  const zip = ZIP_PATTERN.exec(addressText)?.[1];
  const { houseNumber, remainder } = splitHouseNumber(addressText.replace(ZIP_PATTERN, ''));
  const words = splitWords(remainder);
  const tokens = words
    .slice(0, MAX_TOKEN_COUNT)
    .map((word, index) => createToken(word, !zip && index === words.length - 1));
  return { houseNumber, tokens, zip };
}
