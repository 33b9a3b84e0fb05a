export interface HouseNumber {
  /** As written, such as "12B". */
  label: string;
  /** Its position along the street. */
  value: number;
}

/** The "N" of "N6420", or the "W180 N" of "W180 N8085", in Wisconsin's and Illinois's grids. */
const GRID_PREFIX = '(?:[nsew]\\d+ ?[nsew]|[nsew])?';
/** Queens and Hawaii write 3512 as "35-12". */
const DIGITS = '(\\d{1,3}-\\d{2}|\\d{1,7})';
const SUFFIX = '(?:-\\d+|-?[a-z]| 1/2| ?½)?';
const HOUSE_NUMBER_PATTERN = new RegExp(`^(${GRID_PREFIX}${DIGITS}${SUFFIX})(?:[\\s,.]+|$)`, 'i');

/** Separates a leading house number from the rest of `text`. An ordinal, as in "5th Ave", is none. */
export function splitHouseNumber(text: string): { houseNumber?: HouseNumber; remainder: string } {
  const [match, label, digits] = HOUSE_NUMBER_PATTERN.exec(text) ?? [];
  if (!match || !label || !digits) return { remainder: text };
  return {
    houseNumber: { label: label.toUpperCase(), value: Number(digits.replace('-', '')) },
    remainder: text.slice(match.length),
  };
}
