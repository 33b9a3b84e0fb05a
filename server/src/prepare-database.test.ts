import { createScratchDatabase, dropDisposableDatabase } from '@quadlet/dev/databases';
import { withDatabase } from './db/database';
import { prepareDatabase } from './prepare-database';

let databaseUrl: string;

beforeAll(async () => {
  databaseUrl = await createScratchDatabase();
  await Promise.all([prepareDatabase(databaseUrl), prepareDatabase(databaseUrl)]);
});
afterAll(() => dropDisposableDatabase(databaseUrl));

function findPlaceIds(name: string) {
  return withDatabase(databaseUrl, (db) =>
    db.selectFrom('places').select('id').where('name', '=', name).execute(),
  );
}

it('loads the bundled places once when two nodes start together', async () => {
  expect(await findPlaceIds('53703')).toHaveLength(1);
});

it('does not reload the bundled places on a later start', async () => {
  const placeIds = await findPlaceIds('53703');

  await prepareDatabase(databaseUrl);

  expect(await findPlaceIds('53703')).toEqual(placeIds);
});
