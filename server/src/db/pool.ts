import { userInfo } from 'node:os';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
// Recycling connections bounds the memory that their prepared statements hold.
const CONNECTION_LIFETIME_SECONDS = 1800;

// Compiling a query, or starting workers for it, takes longer than any request's query runs.
const PLANNER_OPTIONS = '-c jit=off -c max_parallel_workers_per_gather=0';

// pg falls back to $USER, which can be unset. psql uses the operating system's user name.
pg.defaults.user ??= userInfo().username;

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;

// Rows come back in the contract's types, so handlers convert nothing.
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (date) => date);
types.setTypeParser(TIMESTAMPTZ, (timestamp) => new Date(timestamp).toISOString());
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

/** A dropped connection rejects its query and leaves the pool. Unhandled, it would also crash. */
function ignoreConnectionError(): void {}

export interface PoolOptions {
  maxConnections?: number;
  /** Enforced by the client, so it also ends a query on a connection that went silent. */
  queryTimeoutMs?: number;
}

export function createPool(
  databaseUrl: string,
  { maxConnections, queryTimeoutMs }: PoolOptions = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    maxLifetimeSeconds: CONNECTION_LIFETIME_SECONDS,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
    options: PLANNER_OPTIONS,
    types,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return pool;
}
