import { withDatabase } from '@quadlet/server/db/database';
import { sql } from 'kysely';
import { claimDatabase, createScratchDatabase, dropDisposableDatabase } from './databases';

describe('a database that has tables and no marker', () => {
  let databaseUrl: string;
  const runStatement = (statement: string) =>
    withDatabase(databaseUrl, (db) => sql.raw(statement).execute(db));

  beforeAll(async () => {
    databaseUrl = await createScratchDatabase();
    await runStatement(`comment on database ${new URL(databaseUrl).pathname.slice(1)} is null`);
    await runStatement('create table production_data (id integer)');
  });

  afterAll(async () => {
    await runStatement('drop table production_data');
    await claimDatabase(databaseUrl);
    await dropDisposableDatabase(databaseUrl);
  });

  it('cannot be claimed', async () => {
    await expect(claimDatabase(databaseUrl)).rejects.toThrow('is not a development database');
  });

  it('cannot be dropped', async () => {
    await expect(dropDisposableDatabase(databaseUrl)).rejects.toThrow('not marked as disposable');
  });
});
