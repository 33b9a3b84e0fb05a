import { readCsvRows, type CsvRow } from '../../../import-files/csv';
import type { SourceFile } from '../../../import-files/source-files';
import { createPointRange, parseHouseNumber, type PlaceRecord } from './place-record';

const maxDegreesByColumn = { LAT: 90, LON: 180 };

function parseDegrees({ fields, lineNumber }: CsvRow, column: 'LAT' | 'LON'): number {
  const text = fields[column] ?? '';
  const maxDegrees = maxDegreesByColumn[column];
  // Degrees never reach 1,000, so a comma can only be a decimal separator.
  const degrees = Number(text.replace(',', '.'));
  if (Math.abs(degrees) <= maxDegrees) return degrees;
  throw new Error(
    `line ${lineNumber}: ${column} is "${text}", expected degrees from -${maxDegrees} to ${maxDegrees}`,
  );
}

/** Rows without a street or a position are common in published files, and are skipped. */
export async function* readOpenAddresses(file: SourceFile): AsyncGenerator<PlaceRecord> {
  for await (const row of readCsvRows(file, ['LON', 'LAT', 'NUMBER', 'STREET'])) {
    const { fields } = row;
    if (!fields.STREET || !fields.LAT || !fields.LON) continue;
    const point = { lat: parseDegrees(row, 'LAT'), lon: parseDegrees(row, 'LON') };
    if (point.lat === 0 && point.lon === 0) continue;
    yield {
      kind: 'street',
      name: fields.STREET,
      city: fields.CITY,
      state: fields.REGION,
      zip: fields.POSTCODE,
      point,
      range: createPointRange(parseHouseNumber(fields.NUMBER ?? ''), point),
    };
  }
}
