import getPort from 'get-port';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { claimDatabase, getDevDatabaseUrl } from './databases';
import { describeStartupError } from './startup-error';

it('says to start PostgreSQL when it is unreachable', async () => {
  const databaseUrl = `postgres://127.0.0.1:${await getPort()}/quadlet_dev`;

  expect(await claimDatabase(databaseUrl).catch(describeStartupError)).toMatch(
    /^PostgreSQL is unreachable\. Start it/,
  );
});

it('gives the command that creates a missing role', async () => {
  const databaseUrl = new URL(getDevDatabaseUrl());
  databaseUrl.username = 'quadlet_missing_role';

  expect(await claimDatabase(databaseUrl.href).catch(describeStartupError)).toContain(
    'createuser --createdb',
  );
});

it('names a port that is in use', async () => {
  const port = await getPort({ host: '127.0.0.1' });
  const listener = createServer().listen(port, '127.0.0.1').unref();
  await once(listener, 'listening');

  const [error] = await once(createServer().listen(port, '127.0.0.1'), 'error');

  expect(describeStartupError(error)).toContain(`Port ${port} is in use`);
});
