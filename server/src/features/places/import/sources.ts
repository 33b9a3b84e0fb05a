import type { Database } from '../../../db/database';

/** Creates or empties the source `name`, and returns its id. Its row stays locked until the commit. */
export async function resetSource(
  transaction: Database,
  name: string,
  version: string | null = null,
): Promise<number> {
  const { id } = await transaction
    .insertInto('place_sources')
    .values({ name, version })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ version }))
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction.deleteFrom('places').where('sourceId', '=', id).execute();
  return id;
}

export async function getSourceVersion(db: Database, name: string): Promise<string | null> {
  const source = await db
    .selectFrom('place_sources')
    .select('version')
    .where('name', '=', name)
    .executeTakeFirst();
  return source?.version ?? null;
}
