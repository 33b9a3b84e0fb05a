// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- Other workspaces compile this file, and an ambient declaration cannot be imported.
/// <reference path="./street-types.d.ts" />
import uspsStreetTypes from 'street-types';

const directionByAbbreviation = {
  n: 'north',
  s: 'south',
  e: 'east',
  w: 'west',
  ne: 'northeast',
  nw: 'northwest',
  se: 'southeast',
  sw: 'southwest',
};

/** Abbreviations that county records use and USPS does not. "La" also starts names. */
const streetTypeByCountyAbbreviation = new Map(
  Object.entries({
    bl: 'boulevard',
    ci: 'circle',
    cm: 'common',
    hw: 'highway',
    la: 'lane',
    lp: 'loop',
    pw: 'parkway',
    pz: 'plaza',
    te: 'terrace',
    tr: 'trail',
  }),
);

const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`.split(/\s+/);
const TENS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];
const COMPOUND_ORDINAL_PATTERN = new RegExp(
  `\\b(${TENS.join('|')}) ?(${ORDINALS.slice(0, 9).join('|')})\\b`,
  'g',
);
const MARTIN_LUTHER_KING_PATTERN =
  /\b(?:rev |dr |doctor )*(?:mlk|m ?l king|martin l(?:uther)? king)\b/g;
// A numbered road has many spellings: TIGER writes "Co Rd 84", "State Rte 37" and "US Hwy 89".
const COUNTY_ROAD_PATTERN = /\b(?:(?:county|co) (?:road|rd|highway|hwy|route|rte)|cr) (?=\d+\b)/g;
const HIGHWAY_PATTERN = /(?:\b(?:route|rte|rt|sr) |(?<=\bus ))(?=\d+\b)/g;
const STOP_WORDS = new Set(['the', 'of', 'at', 'and', 'jr', 'junior']);

const normalizeUspsWord = (word: string) => word.trim().toLowerCase();
const directions = new Set(Object.values(directionByAbbreviation));
const streetTypes = new Set(uspsStreetTypes.map(({ suffix }) => normalizeUspsWord(suffix)));

const canonicalWordBySpelling = new Map<string, string>([
  // Reversed so that the singular wins where it shares a spelling with the plural, as "pkwy" does.
  ...uspsStreetTypes
    .toReversed()
    .flatMap(({ suffix, abbrs }) =>
      abbrs.map((spelling) => [normalizeUspsWord(spelling), normalizeUspsWord(suffix)] as const),
    ),
  ...Object.entries(directionByAbbreviation),
  ['no', 'north'],
  ['so', 'south'],
  ...ORDINALS.map((ordinal, index) => [ordinal, `${index + 1}`] as const),
  ...TENS.map((tens, index) => [tens.replace(/y$/, 'ieth'), `${index + 2}0`] as const),
  // "St" abbreviates both, so they share one canonical word.
  ['saint', 'street'],
  // USPS reads "via" as "viaduct", but in a name it is nearly always the Spanish word.
  ['via', 'via'],
]);

export const isDirection = (word: string) => directions.has(word);
/** Whether `word` is the optional first word of "State Hwy 37" or "US Hwy 89". */
export const isHighwayPrefix = (word?: string, nextWord?: string) =>
  (word === 'state' || word === 'us') && nextWord === 'highway';
export const isStreetType = (word: string) => streetTypes.has(word);

/** Splits `text` into lower-case ASCII words, without punctuation and stop words. */
export function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mark}'’ʻ]/gu, '')
    .replace(/\b([a-z])\.([a-z])\b/g, '$1$2')
    .replace(/[^a-z\d]+/g, ' ')
    .replace(MARTIN_LUTHER_KING_PATTERN, 'martin luther king')
    .replace(COUNTY_ROAD_PATTERN, 'county road ')
    .replace(HIGHWAY_PATTERN, 'highway ')
    .replace(
      COMPOUND_ORDINAL_PATTERN,
      (_match, tens: string, ordinal: string) =>
        `${TENS.indexOf(tens) + 2}${ORDINALS.indexOf(ordinal) + 1}`,
    )
    .split(' ')
    .filter((word) => word !== '' && !STOP_WORDS.has(word));
}

/** Maps each spelling of a word to one form: "ave" to "avenue", and "5th" and "fifth" to "5". */
export function canonicalizeWord(word: string): string {
  return canonicalWordBySpelling.get(word) ?? word.replace(/^(\d+)[stndrh]{1,3}$/, '$1');
}

/** For a word that may end a street name. */
export function canonicalizeFinalWord(word: string): string {
  return streetTypeByCountyAbbreviation.get(word) ?? canonicalizeWord(word);
}

/** Returns the numbers whose ordinal starts with `prefix`: "fif" gives "5" and "15". */
export function completeOrdinal(prefix: string): string[] {
  return ORDINALS.filter((ordinal) => ordinal.startsWith(prefix)).map(canonicalizeWord);
}
