const DIRECTION_PATTERN = /^([nsew]|[ns][ew]|(north|south)(east|west)?|east|west)$/;
const UNIT_PATTERN = /(\b(apartment|apt|unit|suite|ste|room|floor)\b\.?\s?#?|#)\s?\w+/gi;
const HOUSE_NUMBER_PATTERN = /^\d+[a-z]?$/;

const suffixAbbreviations = new Map([
  ['street', 'st'],
  ['avenue', 'ave'],
  ['road', 'rd'],
  ['drive', 'dr'],
  ['boulevard', 'blvd'],
  ['lane', 'ln'],
  ['court', 'ct'],
  ['place', 'pl'],
  ['terrace', 'ter'],
]);

/** Makes "12 W. Main Street" and "12 main st" equal. */
function tokenizeAddress(text: string): string[] {
  return (text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [])
    .filter((token) => !DIRECTION_PATTERN.test(token))
    .map((token) => suffixAbbreviations.get(token) ?? token);
}

/** True when `text` has the house number and street of `addressText`. The street alone is fine. */
export function containsStreetAddress(text: string, addressText: string): boolean {
  const addressTokens = tokenizeAddress(addressText.replace(UNIT_PATTERN, ' '));
  const houseNumber = addressTokens.find((token) => HOUSE_NUMBER_PATTERN.test(token));
  if (houseNumber === undefined) return false;

  // A single digit is often a count, as in "2 park benches", so it needs one more matching token.
  const tokenCount = houseNumber.length === 1 ? 3 : 2;
  const startIndex = addressTokens.indexOf(houseNumber);
  const streetTokens = addressTokens.slice(startIndex, startIndex + tokenCount);
  if (streetTokens.length < 2) return false;
  return ` ${tokenizeAddress(text).join(' ')} `.includes(` ${streetTokens.join(' ')} `);
}
