import { withDatabase } from '@quadlet/server/db/database';
import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';

/** The comment on each database that dev, tests or benchmarks may seed or drop. */
const DISPOSABLE_MARKER = 'quadlet: disposable development data';
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** DATABASE_URL, or the local server by its socket, which needs no password on a default install. */
export function getDevDatabaseUrl(localDatabaseName = 'postgres'): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.5432`),
  );
  return `postgres://${encodeURIComponent(socketDirectory ?? 'localhost')}/${localDatabaseName}`;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

const getMaintenanceUrl = (databaseUrl: string) => replaceDatabaseName(databaseUrl, 'postgres');

async function findDatabase(databaseUrl: string) {
  const { rows } = await withDatabase(getMaintenanceUrl(databaseUrl), (db) =>
    sql<{ comment: string | null }>`
      select shobj_description(oid, 'pg_database') as comment
      from pg_database where datname = ${getDatabaseName(databaseUrl)}`.execute(db),
  );
  return rows[0];
}

async function createDatabase(databaseUrl: string, templateName = 'template0'): Promise<void> {
  const name = sql.id(getDatabaseName(databaseUrl));
  await withDatabase(getMaintenanceUrl(databaseUrl), (db) =>
    sql`create database ${name} template ${sql.id(templateName)} encoding 'UTF8'`.execute(db),
  );
}

async function markDisposable(databaseUrl: string): Promise<void> {
  const name = sql.id(getDatabaseName(databaseUrl));
  await withDatabase(getMaintenanceUrl(databaseUrl), (db) =>
    sql`comment on database ${name} is ${sql.lit(DISPOSABLE_MARKER)}`.execute(db),
  );
}

/** Creates the database if it is missing, and marks it. Refuses one that has others' tables. */
export async function claimDatabase(databaseUrl: string): Promise<void> {
  const database = await findDatabase(databaseUrl);
  if (database?.comment === DISPOSABLE_MARKER) return;
  if (!database) await createDatabase(databaseUrl);

  const tables = await withDatabase(databaseUrl, (db) => db.introspection.getTables());
  if (tables.length > 0) {
    throw new Error(
      `Database "${getDatabaseName(databaseUrl)}" has tables and is not a development database. Unset DATABASE_URL, or point it at an empty database.`,
    );
  }
  await markDisposable(databaseUrl);
}

/** Returns the URL of a new database with a random name: empty, or a copy of `templateUrl`. */
export async function createScratchDatabase(templateUrl?: string): Promise<string> {
  const name = `quadlet_scratch_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabase(databaseUrl, templateUrl && getDatabaseName(templateUrl));
  await markDisposable(databaseUrl);
  return databaseUrl;
}

export async function dropDisposableDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  if ((await findDatabase(databaseUrl))?.comment !== DISPOSABLE_MARKER) {
    throw new Error(`Refusing to drop database "${name}": it is not marked as disposable`);
  }
  await withDatabase(getMaintenanceUrl(databaseUrl), (db) =>
    sql`drop database ${sql.id(name)} with (force)`.execute(db),
  );
}
