import chardet from 'chardet';
import { parse, type Info } from 'csv-parse';
import iconv from 'iconv-lite';
import { isUtf8 } from 'node:buffer';
import { Duplex, pipeline } from 'node:stream';
import type { SourceFile } from './source-files';

/** Large enough for a whole IPEDS file, whose few non-ASCII bytes can be anywhere. */
const SAMPLE_BYTE_COUNT = 8 * 1024 * 1024;
const MAX_HEADER_LINE_NUMBER = 20;
const DELIMITERS = [',', ';', '\t', '|'];
const LINE_ENDINGS = ['\r\n', '\n', '\r'];

export interface CsvRow {
  lineNumber: number;
  /** Trimmed values, keyed by upper-case column name. */
  fields: Record<string, string>;
}

async function readSample(file: SourceFile): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  const stream: AsyncIterable<Buffer> = await file.openStream();
  for await (const chunk of stream) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount >= SAMPLE_BYTE_COUNT) break;
  }
  const sample = Buffer.concat(chunks);
  // A partial sample ends at a line break, so that no multi-byte character is split.
  return byteCount < file.byteCount ? sample.subarray(0, sample.lastIndexOf('\n')) : sample;
}

function detectEncoding(sample: Buffer): string {
  const encoding = chardet.detect(sample.subarray(0, 1024));
  if (encoding?.startsWith('UTF-16')) return encoding;
  return isUtf8(sample) ? 'utf-8' : 'windows-1252';
}

function findHeader(fileName: string, sampleText: string, requiredColumns: string[]) {
  const lines = sampleText.split(/\r\n|\n|\r/, MAX_HEADER_LINE_NUMBER);
  let fewestMissingColumns = requiredColumns;
  for (const [index, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const columns = line
        .split(delimiter)
        .map((column) => column.replaceAll('"', '').trim().toUpperCase());
      const missingColumns = requiredColumns.filter((column) => !columns.includes(column));
      if (missingColumns.length === 0) return { lineNumber: index + 1, delimiter, columns };
      if (missingColumns.length < fewestMissingColumns.length) {
        fewestMissingColumns = missingColumns;
      }
    }
  }
  throw new Error(`${fileName} lacks the CSV columns ${fewestMissingColumns.join(', ')}`);
}

/**
 * Streams the non-empty rows of a CSV file, as published or as a spreadsheet saved it again.
 * The header is the first line that has all of the upper-case `requiredColumns`.
 */
export async function* readCsvRows(
  file: SourceFile,
  requiredColumns: string[],
): AsyncGenerator<CsvRow> {
  const sample = await readSample(file);
  const encoding = detectEncoding(sample);
  const header = findHeader(file.name, iconv.decode(sample, encoding), requiredColumns);
  const parser = parse({
    delimiter: header.delimiter,
    record_delimiter: LINE_ENDINGS,
    from_line: header.lineNumber + 1,
    info: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
  });
  const decoder = Duplex.from(iconv.decodeWebStream(encoding));
  // `pipeline` destroys `parser` with any error, which the loop below then throws.
  pipeline(await file.openStream(), decoder, parser, () => undefined);

  const records: AsyncIterable<{ record: string[]; info: Info }> = parser;
  for await (const { record, info } of records) {
    const fields: CsvRow['fields'] = {};
    for (const [index, column] of header.columns.entries()) {
      fields[column] = record[index]?.trim() ?? '';
    }
    yield { lineNumber: info.lines, fields };
  }
}
