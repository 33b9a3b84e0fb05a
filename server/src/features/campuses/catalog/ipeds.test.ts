import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { mkdtempSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readIpedsFile } from './ipeds';

const HEADER =
  'UNITID,INSTNM,CITY,STABBR,WEBADDR,SECTOR,CYACTIVE,INSTSIZE,COUNTYCD,LONGITUD,LATITUDE';
const ROW = '900001,"Peña College",Mesa,AZ,https://www.East.Pena.edu/about,4,1,3,4013,-111.8,33.4';
const CSV = `${HEADER}\r\n${ROW}\r\n`;
const EXPECTED_RECORD = {
  sourceKey: 'ipeds:900001',
  name: 'Peña College',
  city: 'Mesa',
  state: 'AZ',
  countyCode: '04013',
  lat: 33.4,
  lon: -111.8,
  enrollment: 5000,
  domains: ['east.pena.edu', 'pena.edu'],
};

const directory = mkdtempSync(path.join(tmpdir(), 'quadlet-ipeds-'));
afterAll(() => rm(directory, { recursive: true }));

async function readContent(content: string | Uint8Array) {
  const filePath = path.join(directory, 'hd.csv');
  await writeFile(filePath, content);
  return readIpedsFile(filePath);
}

test.each([
  ['UTF-8 with a byte order mark', `\uFEFF${CSV}`],
  ['a zip archive', zipSync({ 'notes.txt': Buffer.from('Notes'), 'hd.csv': Buffer.from(CSV) })],
  ['Windows-1252', iconv.encode(CSV, 'windows-1252')],
  ['UTF-16 with tabs', iconv.encode(CSV.replaceAll(',', '\t'), 'utf-16')],
  ['semicolons and decimal commas', CSV.replaceAll(',', ';').replace(/(\d)\.(\d)/g, '$1,$2')],
  ['a title and empty rows', `Directory\n\n${CSV},,,\n`],
  ['a lower-case header', `${HEADER.toLowerCase()}\n${ROW}`],
])('reads %s', async (_format, content) => {
  expect((await readContent(content)).records).toEqual([EXPECTED_RECORD]);
});

test.each([
  ['a closed school', ROW.replace(',4,1,', ',4,3,')],
  ['a system office', ROW.replace(',4,1,', ',0,1,')],
  ['a site outside .edu', ROW.replace('.edu', '.edu.example.com')],
])('skips %s', async (_description, row) => {
  expect(await readContent(CSV + row)).toEqual({ records: [EXPECTED_RECORD], skippedRowCount: 1 });
});

test.each([
  ['Line 2 has an invalid LATITUDE "133.4"', CSV.replace('33.4', '133.4')],
  ['Line 2 has an invalid LONGITUD ""', CSV.replace('-111.8', '')],
  ['Line 2 has an invalid INSTNM', CSV.replace('College', 'Col\0lege')],
  ['hd.csv lacks the CSV columns WEBADDR', CSV.replace('WEBADDR', 'URL')],
  ['contains no .csv file', zipSync({ 'a.xml': Buffer.from('a'), 'b.xml': Buffer.from('b') })],
  ['has no open campus', HEADER],
  ['is a truncated or corrupt zip archive', 'PK\x03\x04'],
])('rejects with "%s"', async (message, content) => {
  await expect(readContent(content)).rejects.toThrow(message);
});
