import { latitudeSchema, longitudeSchema } from '@quadlet/core/geo';
import { buffer } from 'node:stream/consumers';
import { open } from 'shapefile';
import { z } from 'zod';
import type { SourceFile } from '../../../import-files/source-files';
import { parseHouseNumber, type PlaceRecord } from './place-record';

const DBF_RECORD_COUNT_OFFSET = 4;

const textSchema = z.string().nullable();
const propertiesSchema = z.object({
  FULLNAME: textSchema,
  LFROMHN: textSchema,
  LTOHN: textSchema,
  RFROMHN: textSchema,
  RTOHN: textSchema,
  ZIPL: textSchema,
  ZIPR: textSchema,
});
const lineSchema = z.array(z.tuple([longitudeSchema, latitudeSchema]));
const multiLineSchema = z.array(lineSchema).transform((lines) => lines.flat());
const edgeSchema = z.object({
  properties: propertiesSchema,
  geometry: z.object({ coordinates: z.union([lineSchema, multiLineSchema]) }).nullable(),
});

const columnsBySide = [
  { side: 'left', from: 'LFROMHN', to: 'LTOHN', zip: 'ZIPL' },
  { side: 'right', from: 'RFROMHN', to: 'RTOHN', zip: 'ZIPR' },
] as const;

function parseEdge(feature: unknown): z.infer<typeof edgeSchema> {
  const { data, error } = edgeSchema.safeParse(feature);
  if (data) return data;
  const fieldNames = new Set(error.issues.map(({ path }) => String(path[1] ?? path[0])));
  throw new Error(
    `not a TIGER/Line ADDRFEAT shapefile: missing or invalid ${[...fieldNames].join(', ')}`,
  );
}

function* getSideRecords({
  properties,
  geometry,
}: z.infer<typeof edgeSchema>): Generator<PlaceRecord> {
  const path = geometry?.coordinates ?? [];
  const middle = path[Math.floor(path.length / 2)];
  if (!properties.FULLNAME || !middle) return;

  for (const { side, from, to, zip } of columnsBySide) {
    const fromNumber = parseHouseNumber(properties[from] ?? '');
    const toNumber = parseHouseNumber(properties[to] ?? '');
    if (fromNumber === undefined || toNumber === undefined) continue;
    yield {
      kind: 'street',
      name: properties.FULLNAME,
      zip: properties[zip] ?? undefined,
      point: { lon: middle[0], lat: middle[1] },
      range: { fromNumber, toNumber, side, path },
    };
  }
}

async function readRecordCount(dbfFile: SourceFile): Promise<number> {
  const header = await buffer((await dbfFile.openStream()).take(1));
  return header.readUInt32LE(DBF_RECORD_COUNT_OFFSET);
}

async function* readFeatures(shpFile: SourceFile, dbfFile: SourceFile): AsyncGenerator {
  try {
    const recordCount = await readRecordCount(dbfFile);
    const source = await open(await shpFile.openStream(), await dbfFile.openStream(), {
      encoding: 'utf-8',
    });
    let featureCount = 0;
    for (let result = await source.read(); !result.done; result = await source.read()) {
      featureCount += 1;
      yield result.value;
    }
    // The library stops without an error at the end of the shorter file.
    if (featureCount < recordCount)
      throw new Error(`Read ${featureCount} of ${recordCount} records`);
  } catch (error) {
    throw new Error('not a shapefile, or a truncated one', { cause: error });
  }
}

export async function* readTiger(
  shpFile: SourceFile,
  dbfFile: SourceFile,
): AsyncGenerator<PlaceRecord> {
  for await (const feature of readFeatures(shpFile, dbfFile))
    yield* getSideRecords(parseEdge(feature));
}
