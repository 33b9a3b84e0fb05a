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

async function insertMissingRows(
  db: Database,
  table: CatalogTable,
  rows: CatalogRows[CatalogTable],
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    await db
      .insertInto(table)
      .values(rows.slice(offset, offset + INSERT_BATCH_SIZE))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

async function countDomains(db: Database): Promise<number> {
  const { domainCount } = await db
    .selectFrom('university_domains')
    .select((eb) => eb.fn.count<number>('domain').distinct().as('domainCount'))
    .executeTakeFirstOrThrow();
  return domainCount;
}

/**
 * Adds the campuses and domains of `records` that are missing, and counts them. It only inserts, so
 * it cannot move a student or undo an operator's edit. The caller holds the catalog lock.
 */
export async function addCampuses(transaction: Database, records: CampusRecord[]) {
  // Of several records for one site, the largest names the campus.
  const sortedRecords = records.toSorted((first, second) => second.enrollment - first.enrollment);
  const rows = await buildCatalogRows(transaction, sortedRecords);
  const initialDomainCount = await countDomains(transaction);
  await insertMissingRows(transaction, 'universities', rows.universities);
  await insertMissingRows(transaction, 'university_domains', rows.university_domains);
  await insertMissingRows(transaction, 'university_sources', rows.university_sources);
  return {
    campusCount: rows.universities.length,
    domainCount: (await countDomains(transaction)) - initialDomainCount,
  };
}
