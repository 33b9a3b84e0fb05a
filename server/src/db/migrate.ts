import { runMigrations } from 'graphile-worker';
import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Migration } from 'kysely';
import { ifError } from 'node:assert';
import { silentLogger } from '../jobs/runner';
import { acquireAdvisoryLock } from './advisory-lock';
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

/** An advisory lock serializes the nodes that start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withDatabase(databaseUrl, (db) =>
    db.transaction().execute(async (lockTransaction) => {
      await acquireAdvisoryLock(lockTransaction, 'migrations');
      await assertSchemaIsKnown(db);
      await migrateJobQueue(databaseUrl);
      await migrateTables(db);
    }),
  );
}
