import { splitUnits } from '@quadlet/core/places/address-text';
import { splitHouseNumber, type HouseNumber } from '@quadlet/core/places/house-number';
import { canonicalizeWord, isDirection, isStreetType, splitWords } from '../text/words';
import { createToken, type Token } from './token';

export interface AddressQuery {
  houseNumber?: HouseNumber;
  /** The street, town and state. Where each ends is decided per candidate, against its names. */
  tokens: Token[];
  zip?: string;
}

const MAX_TOKEN_COUNT = 16;
/** Text in parentheses, a landmark or a county. */
const REMARK_PATTERN =
  /\([^)]*\)|\s(?:near|behind|next to|across from)\s[^,]*|,[^,\d]+ county(?=,|$)/gi;
/** The "The Standard, " of "The Standard, 12 Main St". */
const BUILDING_NAME_PATTERN = /^\D+(?:[,:]|\bat\b|\s-)\s*(?=\d+\s+\w)/i;
/** Two words must follow the number, so that "Tempe 85281 AZ" keeps its town. */
const UNDELIMITED_BUILDING_NAME_PATTERN = /^\D+\s(?=\d+\s+\S+\s+\w)/;
/** The "12" of "12Main St". An ordinal's suffix has only two letters. */
const UNSPACED_NUMBER_PATTERN = /^\d+(?=[a-z]{4})/i;
const COUNTRY_PATTERN = /[\s,]+(?:united states(?: of america)?|u\.?s\.?a?)\W*$/i;
const ZIP_PATTERN = /\b(\d{5})(?:[- ]?\d{4})?\W*$/;

function removeBuildingName(text: string): string {
  const words = splitWords(text).map(canonicalizeWord);
  const wordBeforeNumber = words[words.findIndex((word) => /^\d/.test(word)) - 1] ?? '';
  // In "County Road 161" and "W 116 St", the number belongs to the street's name.
  const isNumberedStreet = isStreetType(wordBeforeNumber) || isDirection(wordBeforeNumber);
  const remainder = text.replace(BUILDING_NAME_PATTERN, '');
  return isNumberedStreet ? remainder : remainder.replace(UNDELIMITED_BUILDING_NAME_PATTERN, '');
}

/** Extracts the parts of `text` that can be recognized without the gazetteer. */
export function parseQuery(text: string): AddressQuery {
  const addressText = removeBuildingName(splitUnits(text.replace(REMARK_PATTERN, ' ')).remainder)
    .replace(UNSPACED_NUMBER_PATTERN, '$& ')
    .replace(COUNTRY_PATTERN, '');
  const zip = ZIP_PATTERN.exec(addressText)?.[1];
  const { houseNumber, remainder } = splitHouseNumber(addressText.replace(ZIP_PATTERN, ''));
  const words = splitWords(remainder);
  const tokens = words
    .slice(0, MAX_TOKEN_COUNT)
    .map((word, index) => createToken(word, !zip && index === words.length - 1));
  return { houseNumber, tokens, zip };
}
