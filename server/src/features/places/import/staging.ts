import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import type { normalizeRecord } from './normalize-record';

export type StagedRow = ReturnType<typeof normalizeRecord>;

/** Records are grouped into streets in PostgreSQL, so an import's memory does not grow with it. */
export async function createStagingTable(transaction: Database): Promise<void> {
  await sql`
    create temporary table staged_rows (
      "placeKey" text collate "C", "searchKey" text, kind text, name text,
      city text, state text, zip text, lat double precision, lon double precision,
      "fromNumber" integer, "toNumber" integer, side text, path double precision[][]
    ) on commit drop`.execute(transaction);
}

export async function stageRows(transaction: Database, rows: StagedRow[]): Promise<void> {
  await sql`
    insert into staged_rows
    select * from json_populate_recordset(null::staged_rows, ${JSON.stringify(rows)})`.execute(
    transaction,
  );
}

/** Inserts each staged place and address once, at the most central of its staged positions. */
export async function publishStagedRows(transaction: Database, sourceId: number) {
  const distanceFromCenter = sql`point(lon, lat) <-> point(avg(lon) over duplicates, avg(lat) over duplicates)`;

  await sql`
    create temporary table staged_ids on commit drop as
    select "placeKey", nextval(pg_get_serial_sequence('places', 'id')) as id
    from staged_rows group by "placeKey"`.execute(transaction);
  await sql`analyze staged_rows ("placeKey"), staged_ids`.execute(transaction);

  const places = await sql`
    insert into places (id, "sourceId", kind, name, city, state, "searchKey", lat, lon)
    overriding system value
    select distinct on (id) id, ${sourceId}::integer, kind, name, city, state, "searchKey", lat, lon
    from staged_rows join staged_ids using ("placeKey")
    window duplicates as (partition by id)
    order by id, ${distanceFromCenter}`.execute(transaction);

  const ranges = await sql`
    insert into address_ranges ("streetId", "fromNumber", "toNumber", side, zip, path)
    select distinct on (id, "fromNumber", "toNumber", side, zip)
      id, "fromNumber", "toNumber", side, zip, path
    from staged_rows join staged_ids using ("placeKey")
    where path is not null
    window duplicates as (partition by id, "fromNumber", "toNumber", side, zip)
    order by id, "fromNumber", "toNumber", side, zip, ${distanceFromCenter}`.execute(transaction);

  return { placeCount: Number(places.numAffectedRows), rangeCount: Number(ranges.numAffectedRows) };
}
