import { MINUTE_MS } from '@quadlet/core/dates';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Database } from '../../../db/database';
import { importStreets, type ImportOptions, type ImportSummary } from './import-streets';

const TIGER_YEAR = 2024;
const DOWNLOAD_TIMEOUT_MS = 15 * MINUTE_MS;

async function downloadFile(url: string, filePath: string): Promise<void> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
    if (!response.ok || !response.body) throw new Error(`HTTP status ${response.status}`);
    await writeFile(filePath, response.body);
  } catch (error) {
    // fetch reports every network failure as "fetch failed", with the reason in `cause`.
    const reason = error instanceof Error ? (error.cause ?? error.message) : error;
    throw new Error(`Cannot download ${url}: ${String(reason)}`, { cause: error });
  }
}

/** Downloads and imports the Census Bureau's address ranges for a five-digit `countyCode`. */
export async function downloadCounty(
  db: Database,
  { baseUrl, countyCode }: { baseUrl: string; countyCode: string },
  options?: ImportOptions,
): Promise<ImportSummary> {
  const fileName = `tl_${TIGER_YEAR}_${countyCode}_addrfeat.zip`;
  const url = `${baseUrl.replace(/\/$/, '')}/geo/tiger/TIGER${TIGER_YEAR}/ADDRFEAT/${fileName}`;
  const directory = await mkdtemp(path.join(tmpdir(), 'quadlet-streets-'));
  try {
    const filePath = path.join(directory, fileName);
    await downloadFile(url, filePath);
    return await importStreets(db, filePath, options);
  } finally {
    await rm(directory, { recursive: true });
  }
}
