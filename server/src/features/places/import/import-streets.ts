import { sql } from 'kysely';
import path from 'node:path';
import type { Database } from '../../../db/database';
import { normalizeRecord } from './normalize-record';
import type { Locality, PlaceRecord } from './place-record';
import { withPlaceRecords } from './read-records';
import { resetSource } from './sources';
import { createStagingTable, publishStagedRows, stageRows, type StagedRow } from './staging';
import { loadZipIndex } from './zip-index';

const BATCH_SIZE = 5000;

/** `city` and `state` apply to the records that name none. */
export interface ImportOptions extends Locality {
  onProgress?: (recordCount: number) => void;
}

export interface ImportSummary {
  sourceName: string;
  placeCount: number;
  rangeCount: number;
}

/** Returns the postal town that has the most records, such as "Tempe, AZ". */
async function stageRecords(
  transaction: Database,
  records: AsyncIterable<PlaceRecord>,
  options: ImportOptions,
): Promise<string> {
  const findZipCode = await loadZipIndex(transaction);
  const countByTown = new Map<string, number>();
  let batch: StagedRow[] = [];
  let recordCount = 0;

  async function flushBatch() {
    await stageRows(transaction, batch);
    recordCount += batch.length;
    batch = [];
    options.onProgress?.(recordCount);
  }

  for await (const record of records) {
    const row = normalizeRecord(record, options, findZipCode);
    const { city, state } = findZipCode(row.zip, record.point) ?? row;
    const town = [city, state].join(', ');
    countByTown.set(town, (countByTown.get(town) ?? 0) + 1);
    batch.push(row);
    if (batch.length === BATCH_SIZE) await flushBatch();
  }
  if (batch.length > 0) await flushBatch();

  const [mainTown] = [...countByTown].sort(([, first], [, second]) => second - first)[0] ?? [];
  if (!mainTown) throw new Error('it has no streets or addresses');
  return mainTown;
}

/** Imports `filePath` in one transaction, in place of any earlier import of that file. */
export async function importStreets(
  db: Database,
  filePath: string,
  options: ImportOptions = {},
): Promise<ImportSummary> {
  const fileName = path.basename(filePath);
  try {
    return await db.transaction().execute(async (transaction) => {
      await createStagingTable(transaction);
      const mainTown = await withPlaceRecords(filePath, (records) =>
        stageRecords(transaction, records, options),
      );

      // A newer TIGER year replaces the older one. The town separates two files named "statewide".
      const baseName = path.parse(fileName).name.replace(/^tl_[a-z\d]+_(?=\d{5})/i, 'tl_');
      const sourceName = `${baseName} (${mainTown})`;
      const counts = await publishStagedRows(
        transaction,
        await resetSource(transaction, sourceName),
      );
      await sql`analyze places, address_ranges ("streetId")`.execute(transaction);
      return { sourceName, ...counts };
    });
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new Error(`Cannot import ${fileName}: ${reason}. Nothing was changed.`, { cause: error });
  }
}
