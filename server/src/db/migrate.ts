import { runMigrations } from 'graphile-worker';
import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Migration } from 'kysely';
import { ifError } from 'node:assert';
import { silentLogger } from '../jobs/runner';
import { withDatabase, type Database } from './database';
import { initialMigration } from './migrations/001-initial/migration';
import { createPool } from './pool';

const migrations: Record<string, Migration> = { '001-initial': initialMigration };

async function assertSchemaIsKnown(db: Database): Promise<void> {
  const history =
    await sql`select from pg_tables where tablename = ${DEFAULT_MIGRATION_TABLE}`.execute(db);
  if (history.rows.length === 0) return;
  const { rows } = await sql<{
    name: string;
  }>`select name from ${sql.id(DEFAULT_MIGRATION_TABLE)}`.execute(db);
  const unknownMigration = rows.find(({ name }) => !(name in migrations));
  if (unknownMigration) {
    throw new Error(
      `The database schema is newer than this server: migration ${unknownMigration.name} is unknown. Deploy a newer release.`,
    );
  }
}

async function migrateTables(db: Database): Promise<void> {
  await assertSchemaIsKnown(db);
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  ifError(error);
}

async function migrateJobQueue(databaseUrl: string): Promise<void> {
  const pgPool = createPool(databaseUrl);
  try {
    await runMigrations({ pgPool, logger: silentLogger });
  } finally {
    await pgPool.end();
  }
}

/** Nodes that start together take turns, under an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withDatabase(databaseUrl, (db) =>
    db.transaction().execute(async (lockTransaction) => {
      await sql`select pg_advisory_xact_lock(hashtext('migrate'))`.execute(lockTransaction);
      await migrateTables(db);
      await migrateJobQueue(databaseUrl);
    }),
  );
}
