import { Kysely, PostgresDialect } from 'kysely';
import { createPool, type PoolOptions } from './pool';
import { adaptPool } from './pool-adapter';
import type { Tables } from './tables/tables';

/** A connection pool or an open transaction. Queries are plain functions that take one. */
export type Database = Kysely<Tables>;

export function connectDatabase(databaseUrl: string, options?: PoolOptions): Database {
  const pool = adaptPool(createPool(databaseUrl, options));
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
