import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import { withDatabase, type Database } from './database';
import { initialMigration } from './migrations/001-initial/migration';
import { createPool } from './pool';

const migrations: Record<string, Migration> = { '001-initial': initialMigration };

async function migrateTables(db: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw new Error(`Migration failed: ${(error as Error).message}`, { cause: error });
}

async function migrateJobQueue(databaseUrl: string): Promise<void> {
  const pgPool = createPool(databaseUrl, 2);
  try {
    await runMigrations({ pgPool, logger: new Logger(() => () => undefined) });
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
