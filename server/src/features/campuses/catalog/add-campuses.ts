import { sql, type Insertable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../../db/database';
import type { Tables } from '../../../db/tables/tables';
import { getLocationColumns } from '../location';
import type { CampusRecord } from './campus-record';
import { matchCampus } from './match-campus';

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 2000;

type CatalogTable = 'universities' | 'university_domains' | 'university_sources';
type CatalogRows = { [Table in CatalogTable]: Insertable<Tables[Table]>[] };

function listCampuses(db: Database) {
  const domains = sql<string[]>`array(
    select domain from university_domains where "universityId" = universities.id)`;
  return db
    .selectFrom('universities')
    .select(['id', 'name', 'lat', 'lon', 'isProvisional', domains.as('domains')])
    .execute();
}

async function buildCatalogRows(db: Database, records: CampusRecord[]): Promise<CatalogRows> {
  const campuses = await listCampuses(db);
  const sources = await db.selectFrom('university_sources').selectAll().execute();
  const idBySourceKey = new Map(sources.map((source) => [source.sourceKey, source.universityId]));
  const rows: CatalogRows = { universities: [], university_domains: [], university_sources: [] };

  for (const record of records) {
    const { sourceKey, domains, ...columns } = record;
    const existingId = idBySourceKey.get(sourceKey) ?? matchCampus(campuses, record)?.id;
    const id = existingId ?? randomUUID();
    if (!existingId) {
      campuses.push({ ...record, id, isProvisional: false });
      rows.universities.push({ ...columns, ...getLocationColumns(record), id });
    }
    rows.university_sources.push({ sourceKey, universityId: id });
    rows.university_domains.push(...domains.map((domain) => ({ domain, universityId: id })));
  }
  return rows;
}

/** Returns the number of rows inserted. */
async function insertMissingRows<Table extends CatalogTable>(
  db: Database,
  table: Table,
  rows: CatalogRows[Table],
): Promise<number> {
  let insertedCount = 0;
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    const result = await db
      .insertInto<CatalogTable>(table)
      .values(rows.slice(offset, offset + INSERT_BATCH_SIZE))
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    insertedCount += Number(result.numInsertedOrUpdatedRows);
  }
  return insertedCount;
}

/**
 * Adds the campuses and domains of `records` that are missing. It only inserts, so it cannot move
 * a student or undo an operator's edit. The caller holds the catalog lock.
 */
export async function addCampuses(transaction: Database, records: CampusRecord[]) {
  // Of several records for one site, the largest names the campus.
  const sortedRecords = records.toSorted((first, second) => second.enrollment - first.enrollment);
  const rows = await buildCatalogRows(transaction, sortedRecords);
  const campusCount = await insertMissingRows(transaction, 'universities', rows.universities);
  const domainCount = await insertMissingRows(
    transaction,
    'university_domains',
    rows.university_domains,
  );
  await insertMissingRows(transaction, 'university_sources', rows.university_sources);
  return { campusCount, domainCount };
}
