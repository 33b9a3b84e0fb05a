import { withDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { loadBundledCampuses } from './features/campuses/bundled-campuses';
import { loadBundledPlaces } from './features/places/bundled-places';

/** Migrates the schema and loads the bundled data. Safe to run from several nodes at once. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await migrateDatabase(databaseUrl);
  await withDatabase(databaseUrl, (db) =>
    Promise.all([loadBundledCampuses(db), loadBundledPlaces(db)]),
  );
}
