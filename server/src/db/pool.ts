import { userInfo } from 'node:os';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
// Far above pg's default, because a new connection plans each statement again.
const IDLE_TIMEOUT_MS = 180_000;
// Recycling connections bounds the memory that their prepared statements hold.
const CONNECTION_LIFETIME_SECONDS = 1800;

// JIT compilation and parallel workers take longer to start than a request's query takes to run.
const SESSION_SETTINGS = `set jit = off; set max_parallel_workers_per_gather = 0;
  set timezone = 'UTC'; set datestyle = 'ISO'`;

// pg falls back to $USER, which can be unset. psql uses the operating system's user name.
pg.defaults.user ??= userInfo().username;

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;

/** `2027-06-01 17:30:00.5+00` becomes `2027-06-01T17:30:00.500Z`, without the cost of a `Date`. */
function convertToIsoTimestamp(timestamp: string): string {
  const milliseconds = timestamp.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${timestamp.slice(0, 10)}T${timestamp.slice(11, 19)}.${milliseconds}Z`;
}

// Rows come back in the contract's types, so handlers convert nothing.
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (date) => date);
types.setTypeParser(TIMESTAMPTZ, convertToIsoTimestamp);
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

/** A dropped connection rejects its query and leaves the pool. Unhandled, it would also crash. */
function ignoreConnectionError(): void {}

export interface PoolOptions {
  maxConnections?: number;
  /** Enforced by the client, so it also ends a query on a connection that went silent. */
  queryTimeoutMs?: number;
  /** Further `set` statements for each connection. */
  settingsSql?: string;
}

export function createPool(
  databaseUrl: string,
  { maxConnections, queryTimeoutMs, settingsSql = '' }: PoolOptions = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    maxLifetimeSeconds: CONNECTION_LIFETIME_SECONDS,
    query_timeout: queryTimeoutMs,
    // TCP probes remove an idle connection that was lost, before a request can take it.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits it, which its types omit.
    onConnect: (client) => client.query(`${SESSION_SETTINGS}; ${settingsSql}`),
    types,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return pool;
}
