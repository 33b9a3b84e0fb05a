import { getSearchKey, parseName } from '../text/place-name';
import { parseState } from '../text/states';
import type { Locality, PlaceRecord } from './place-record';
import type { FindZipCode } from './zip-index';

const MAX_NAME_LENGTH = 120;

/** Turns "NE 25TH ST" into "NE 25th St". A name in mixed case keeps its case. */
function formatName(text: string): string {
  const name = text
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_NAME_LENGTH);
  if (name !== name.toUpperCase() && name !== name.toLowerCase()) return name;
  return name
    .toLowerCase()
    .replace(/\b[ns][ew]\b|(?<=^|[ (/-]|\bo['’])\p{Letter}/gu, (letters) => letters.toUpperCase());
}

/** A spreadsheet drops the leading zeros of 02139. TIGER/Line writes 99999 for none. */
function parseZip(text = ''): string | undefined {
  return /^(?!99999)\d{3,5}/.exec(text)?.[0].padStart(5, '0');
}

/** Returns the row to stage. A missing town or state comes from `defaults`, or else the ZIP code. */
export function normalizeRecord(
  record: PlaceRecord,
  defaults: Locality,
  findZipCode?: FindZipCode,
) {
  const { kind, point, range } = record;
  const name = formatName(record.name);
  const zip = parseZip(record.zip);
  const givenCity = formatName(record.city ?? '') || defaults.city;
  const city = kind === 'town' ? null : (givenCity ?? findZipCode?.(zip, point)?.city);
  const state =
    parseState(record.state ?? '') ?? defaults.state ?? findZipCode?.(zip, point)?.state;
  const nameWords = parseName({ kind, name });
  const placeKey = [kind, state, city?.toLowerCase(), ...nameWords.map(({ word }) => word)].join();
  return {
    placeKey,
    searchKey: getSearchKey(nameWords),
    kind,
    name,
    city,
    state,
    zip,
    ...point,
    ...range,
  };
}
