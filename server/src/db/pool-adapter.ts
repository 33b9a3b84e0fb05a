import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { getStatementName } from './prepared-query';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const OUTAGE_CODE_PATTERN = /^(08|53|57)/;

/** The database could not be reached, or dropped the connection. A retry may succeed. */
export class DatabaseUnavailableError extends Error {
  override readonly name = 'DatabaseUnavailableError';

  constructor(cause: unknown) {
    super(`PostgreSQL at DATABASE_URL is unavailable: ${String(cause)}`, { cause });
  }
}

function isOutage(error: unknown): boolean {
  return !(error instanceof pg.DatabaseError) || OUTAGE_CODE_PATTERN.test(error.code ?? '');
}

function adaptClient(client: pg.PoolClient): PostgresPoolClient {
  let outageError: DatabaseUnavailableError | undefined;

  async function query(text: string, values: unknown[]) {
    // The rollback that follows a timeout would otherwise wait for a second one.
    if (outageError) throw outageError;
    try {
      return await client.query({ name: getStatementName(text), text, values });
    } catch (error) {
      if (!isOutage(error)) throw error;
      outageError = new DatabaseUnavailableError(error);
      throw outageError;
    }
  }

  return {
    // The cast drops the cursor overload, which is unused because no cursor is configured.
    query: query as unknown as PostgresPoolClient['query'],
    release: (shouldDestroy) => client.release(outageError ?? shouldDestroy),
  };
}

/** Adds what Kysely's driver lacks: named prepared statements, and one error type for outages. */
export function adaptPool(pool: pg.Pool): PostgresPool {
  return {
    connect: () =>
      pool.connect().then(adaptClient, (error: unknown) => {
        throw new DatabaseUnavailableError(error);
      }),
    end: () => pool.end(),
  };
}
