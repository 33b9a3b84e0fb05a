import { getFieldErrors } from '@quadlet/core/contract/errors';
import { createTextSchema } from '@quadlet/core/contract/fields';
import { latitudeSchema, longitudeSchema } from '@quadlet/core/geo';
import { z } from 'zod';
import { readCsvRows, type CsvRow } from '../../../import-files/csv';
import { withSourceFiles, type SourceFile } from '../../../import-files/source-files';
import { eduDomainSchema, getRegisteredDomain } from '../domains';
import type { CampusRecord } from './campus-record';

const REQUIRED_COLUMNS = ['UNITID', 'INSTNM', 'WEBADDR', 'LATITUDE', 'LONGITUD'];
const ADMINISTRATIVE_SECTOR = 0;
const ACTIVE_STATUS = 1;
/** The lower bound of each INSTSIZE category. */
const enrollmentBySizeCategory: Record<number, number> = { 2: 1000, 3: 5000, 4: 10_000, 5: 20_000 };

const numberSchema = z.string().transform((text) => {
  // A spreadsheet may have written a decimal comma or a Unicode minus sign.
  return text === '' ? NaN : Number(text.replace(',', '.').replace('−', '-'));
});
const integerSchema = z.string().transform((text) => {
  // A spreadsheet may have added zero decimals or thousands separators.
  const digits = text.replace(/[.,]0{1,2}$/, '').replace(/[\s.,'’]/g, '');
  return /^\d+$/.test(digits) ? Number(digits) : undefined;
});

const ipedsRowSchema = z.object({
  UNITID: integerSchema.pipe(z.int()),
  INSTNM: createTextSchema({ label: 'INSTNM', min: 1, max: 200 }),
  CITY: createTextSchema({ label: 'CITY', max: 100 }).optional(),
  STABBR: z
    .string()
    .toUpperCase()
    .regex(/^([A-Z]{2})?$/)
    .optional(),
  COUNTYCD: integerSchema.pipe(z.int().max(99_999).optional()).optional(),
  INSTSIZE: integerSchema.optional(),
  LATITUDE: numberSchema.pipe(latitudeSchema),
  LONGITUD: numberSchema.pipe(longitudeSchema),
});

/** `https://www.d.umn.edu/about` gives `d.umn.edu` and `umn.edu`. A non-.edu address gives none. */
function getWebDomains(webAddress = ''): string[] {
  const host = /^(?:https?:\/\/)?(?:www\d*\.)?([^/:?#\s]+)/i.exec(webAddress)?.[1];
  const domain = eduDomainSchema.safeParse(host).data;
  return domain ? [...new Set([domain, getRegisteredDomain(domain)])] : [];
}

function isOpenCampus({ SECTOR = '', CYACTIVE = '' }: CsvRow['fields']): boolean {
  const status = integerSchema.parse(CYACTIVE) ?? ACTIVE_STATUS;
  return status === ACTIVE_STATUS && integerSchema.parse(SECTOR) !== ADMINISTRATIVE_SECTOR;
}

function parseRecord({ lineNumber, fields }: CsvRow): CampusRecord {
  const { data: row, error } = ipedsRowSchema.safeParse(fields);
  if (error) {
    const values = Object.keys(getFieldErrors(error)).map(
      (column) => `${column} ${JSON.stringify(fields[column])}`,
    );
    throw new Error(`Line ${lineNumber} has an invalid ${values.join(' and ')}`);
  }
  return {
    sourceKey: `ipeds:${row.UNITID}`,
    name: row.INSTNM,
    city: row.CITY || null,
    state: row.STABBR || null,
    countyCode: row.COUNTYCD ? String(row.COUNTYCD).padStart(5, '0') : null,
    lat: row.LATITUDE,
    lon: row.LONGITUD,
    enrollment: enrollmentBySizeCategory[row.INSTSIZE ?? 0] ?? 0,
    domains: getWebDomains(fields.WEBADDR),
  };
}

function selectCsvFile(filePath: string, files: SourceFile[]): SourceFile {
  const csvFile = files.length === 1 ? files[0] : files.find(({ name }) => /\.csv$/i.test(name));
  if (!csvFile) throw new Error(`${filePath} contains no .csv file. Save a workbook as CSV first`);
  return csvFile;
}

/** Reads an IPEDS HD file. It skips closed schools, system offices and those with no .edu site. */
export function readIpedsFile(filePath: string) {
  return withSourceFiles(filePath, async (files) => {
    const records: CampusRecord[] = [];
    let rowCount = 0;
    for await (const row of readCsvRows(selectCsvFile(filePath, files), REQUIRED_COLUMNS)) {
      rowCount += 1;
      if (isOpenCampus(row.fields) && getWebDomains(row.fields.WEBADDR).length > 0) {
        records.push(parseRecord(row));
      }
    }
    if (records.length === 0) throw new Error(`${filePath} has no open campus with a .edu WEBADDR`);
    return { records, skippedRowCount: rowCount - records.length };
  });
}
