import DataLoader from 'dataloader';
import { sql, type Expression } from 'kysely';
import type { Database } from './database';
import { prepareQuery, type BindParameter } from './prepared-query';

/** Bounds the wait behind slow calls of the same batch, and spreads a burst over connections. */
const MAX_BATCH_SIZE = 8;

/** Returns a column definition list, as `json_to_record` and `json_to_recordset` need. */
export function buildColumnDefinitions(sqlTypeByName: Record<string, string>) {
  return sql.join(
    Object.entries(sqlTypeByName).map(([name, type]) => sql`${sql.id(name)} ${sql.raw(type)}`),
  );
}

/**
 * `prepareQuery` for a read that many requests make at once. Calls in the same tick share one round
 * trip, in which the query runs once for each. Rows travel as JSON, which V8 parses faster than pg
 * decodes columns, so a timestamp ends in `+00:00` and not in `Z`.
 */
export function prepareBatchedQuery<Parameters extends object, Row>(
  sqlTypeByName: Record<keyof Parameters, string>,
  buildQuery: (db: Database, bind: BindParameter<Parameters>) => Expression<Row>,
): (db: Database, parameters: Parameters) => Promise<Row[]> {
  const selectResults = prepareQuery((db, bind: BindParameter<{ callsJson: string }>) => {
    const query = buildQuery(db, (name) => sql`${sql.id('calls', String(name))}`);
    const batchQuery = sql<{ rows: Row[] }>`
      select (select coalesce(json_agg(result), '[]') from ${query} as result) as rows
      from rows from (
        json_to_recordset(${bind('callsJson')}) as (${buildColumnDefinitions(sqlTypeByName)})
      ) with ordinality as calls
      order by ordinality`;
    return { compile: () => batchQuery.compile(db) };
  });

  function createLoader(db: Database) {
    async function runBatch(calls: readonly Parameters[]) {
      const results = await selectResults(db, { callsJson: JSON.stringify(calls) });
      return results.map(({ rows }) => rows);
    }
    return new DataLoader(runBatch, { cache: false, maxBatchSize: MAX_BATCH_SIZE });
  }

  const loaderByDatabase = new WeakMap<Database, DataLoader<Parameters, Row[]>>();
  return (db, parameters) => {
    const loader = loaderByDatabase.get(db) ?? createLoader(db);
    loaderByDatabase.set(db, loader);
    return loader.load(parameters);
  };
}
