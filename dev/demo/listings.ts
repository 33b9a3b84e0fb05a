import type { CalendarDate } from '@quadlet/core/dates';
import { movePoint, type Point } from '@quadlet/core/geo';
import { amenities, listingTypes, spaceKinds } from '@quadlet/core/listings/attributes';
import { dataDirectory } from '@quadlet/server/data-directory';
import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import type { ListingFields } from '../publish-listing';
import { createRandom } from './illustrations/random';
import { subjects, type Subject } from './illustrations/render';
import { getTermDates, terms } from './terms';

const MAX_OFFSET_METERS = 120;

const wordsSchema = z.string().transform((text) => text.split(' ').filter(Boolean));
const optionalNumberSchema = z.string().transform((text) => (text === '' ? null : Number(text)));

const rowSchema = z.object({
  owner: z.string(),
  type: z.enum([...listingTypes, 'needsRoom']),
  space: z.enum(spaceKinds),
  priceMonthly: z.coerce.number(),
  /** Zero means included. */
  utilitiesMonthly: optionalNumberSchema,
  bedrooms: optionalNumberSchema,
  bathrooms: optionalNumberSchema,
  term: z.enum(terms),
  address: z.string(),
  amenities: wordsSchema.pipe(z.array(z.enum(amenities))),
  subjects: wordsSchema.pipe(z.array(z.enum(subjects))),
  onBehalfName: z.string(),
  title: z.string(),
  description: z.string(),
});

const gazetteerRecordSchema = z.object({ lat: z.coerce.number(), lon: z.coerce.number() });

export interface DemoListing {
  owner: string;
  subjects: Subject[];
  fields: ListingFields & { title: string };
}

function findStreetPoint(gazetteerLines: string[], addressText: string): Point {
  const street = addressText.replace(/^\d+ /, '');
  const line = gazetteerLines.find((candidate) => candidate.includes(`"${street},`));
  if (!line) throw new Error(`The gazetteer has no record for "${street}"`);
  return gazetteerRecordSchema.parse(JSON.parse(line));
}

function buildListing(
  row: z.infer<typeof rowSchema>,
  gazetteerLines: string[],
  today: CalendarDate,
): DemoListing {
  const { owner, subjects: listingSubjects, type, term, address, ...columns } = row;
  const { getNumber } = createRandom(row.title);
  const addressText = `${address}, Madison, WI`;
  const streetPoint = findStreetPoint(gazetteerLines, addressText);
  const fields = {
    ...columns,
    ...getTermDates(term, today, Math.round(getNumber(3, 30))),
    ...movePoint(streetPoint, getNumber(0, MAX_OFFSET_METERS), getNumber(0, 360)),
    addressText,
    type: type === 'needsRoom' ? 'roommate' : type,
    needsRoom: type === 'needsRoom',
    utilitiesIncluded: row.utilitiesMonthly === 0,
    deposit: type === 'sublet' ? null : row.priceMonthly,
    landlordAgreed: true,
    onBehalfOf: row.onBehalfName !== '',
  };
  return { owner, subjects: listingSubjects, fields };
}

/** Returns the rows of listings.csv, newest first, with dates relative to `today`. */
export async function readDemoListings(today: CalendarDate): Promise<DemoListing[]> {
  const gazetteer = await readFile(new URL('gazetteer.jsonl', dataDirectory), 'utf8');
  const gazetteerLines = gazetteer.split('\n');
  const rows = parse(await readFile(new URL('listings.csv', import.meta.url)), { columns: true });
  return rows.map((row) => buildListing(rowSchema.parse(row), gazetteerLines, today));
}
