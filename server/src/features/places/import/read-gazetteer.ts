import { getFieldErrors } from '@quadlet/core/contract/errors';
import { latitudeSchema, longitudeSchema } from '@quadlet/core/geo';
import { geocodeResultSchema } from '@quadlet/core/places/geocode';
import { splitHouseNumber } from '@quadlet/core/places/house-number';
import { createInterface } from 'node:readline';
import { z } from 'zod';
import type { SourceFile } from '../../../import-files/source-files';
import { parsePlaceName } from '../text/place-name';
import { parseState } from '../text/states';
import { createPointRange, type PlaceRecord } from './place-record';

const degreesSchema = z.union([z.number(), z.string().trim().min(1).transform(Number)]);
const entrySchema = z.object({
  lat: degreesSchema.pipe(latitudeSchema),
  lon: degreesSchema.pipe(longitudeSchema),
  display_name: z.string().trim().min(1),
  precision: geocodeResultSchema.shape.precision.optional(),
});
type Entry = z.infer<typeof entrySchema>;

/** Unlike "Park" or "Heights", these do not occur in the names of neighborhoods. */
const STREET_WORDS = new Set(
  'alley avenue boulevard broadway circle court drive highway lane parkway pike place road street terrace trail way'.split(
    ' ',
  ),
);
const COUNTRY_PATTERN = /,\s*(?:United States(?: of America)?|USA?)$/i;
const ZIP_PATTERN = /[\s,]+(\d{5})(?:-\d{4})?$/;
const REPLACEMENT_CHARACTER = '\uFFFD';

function parseEntry(line: string, lineNumber: number): Entry {
  if (line.includes(REPLACEMENT_CHARACTER)) throw new Error(`line ${lineNumber} is not UTF-8`);
  try {
    return entrySchema.parse(JSON.parse(line));
  } catch (error) {
    const reason =
      error instanceof z.ZodError
        ? `has a missing or invalid ${Object.keys(getFieldErrors(error)).join(', ')}`
        : 'is not a JSON object, expected one object on each line';
    throw new Error(`line ${lineNumber} ${reason}`, { cause: error });
  }
}

/** Reads "12 Sample Street, Springfield, IL 62701, United States", and Nominatim's longer form. */
function parseDisplayName(displayName: string) {
  const text = displayName
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(COUNTRY_PATTERN, '')
    .replace(/^(\d+[a-z]?),/i, '$1');
  const [name = '', ...localities] = text.replace(ZIP_PATTERN, '').split(/\s*,\s*/);
  const state = parseState(localities.at(-1) ?? '');
  const towns = state ? localities.slice(0, -1) : localities;
  const city = towns.findLast((town) => !/ (?:County|Parish)$/.test(town));
  return { name, city, state, zip: ZIP_PATTERN.exec(text)?.[1] };
}

/** A leading "St" is a saint's. */
function isStreetName(name: string): boolean {
  return parsePlaceName(name).some(
    ({ word }, index) => STREET_WORDS.has(word) && (index > 0 || word !== 'street'),
  );
}

function createRecord({ lat, lon, display_name, precision }: Entry): PlaceRecord {
  const record = { ...parseDisplayName(display_name), point: { lat, lon } };
  const { houseNumber, remainder } = splitHouseNumber(record.name);
  if (houseNumber && remainder && (precision ?? 'address') === 'address') {
    return {
      ...record,
      kind: 'street',
      name: remainder,
      range: createPointRange(houseNumber.value, record.point),
    };
  }
  const isStreet = precision ? precision === 'street' : isStreetName(record.name);
  if (isStreet) return { ...record, kind: 'street' };
  return { ...record, kind: record.city ? 'area' : 'town' };
}

/** Reads JSON Lines of `{lat, lon, display_name}`, with an optional `precision`. */
export async function* readGazetteer(
  file: Pick<SourceFile, 'openStream'>,
): AsyncGenerator<PlaceRecord> {
  let lineNumber = 0;
  for await (const line of createInterface({
    input: await file.openStream(),
    crlfDelay: Infinity,
  })) {
    lineNumber += 1;
    // `trim` also removes a byte order mark.
    if (line.trim()) yield createRecord(parseEntry(line.trim(), lineNumber));
  }
}
