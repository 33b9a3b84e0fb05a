import { Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { createPool } from './pool';
import { getStatementName } from './prepared-query';
import type { Tables } from './tables/tables';

/** A connection pool or an open transaction. Queries are plain functions that take one. */
export type Database = Kysely<Tables>;

const DEFAULT_MAX_CONNECTIONS = 10;

/** Passes a statement name to pg, which Kysely's driver has no option for. */
function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({ name: getStatementName(text), text, values });
      return {
        // The cast drops the cursor overload, which is unused because no cursor is configured.
        query: query as unknown as PostgresPoolClient['query'],
        release: (shouldDestroy) => client.release(shouldDestroy),
      };
    },
    end: () => pool.end(),
  };
}

export function connectDatabase(
  databaseUrl: string,
  maxConnections = DEFAULT_MAX_CONNECTIONS,
): Database {
  const pool = enablePreparedStatements(createPool(databaseUrl, maxConnections));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

/** Connects for the duration of `action`. */
export async function withDatabase<Result>(
  databaseUrl: string,
  action: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = connectDatabase(databaseUrl);
  try {
    return await action(db);
  } finally {
    await db.destroy();
  }
}
