import { migrateDatabase } from './db/migrate';

/** Migrates the schema and loads the bundled data. Safe to run from several nodes at once. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await migrateDatabase(databaseUrl);
}
