import { createStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { publishListing } from '@quadlet/dev/testing/fixtures/listings';
import { serverDirectory } from '@quadlet/dev/testing/server-process';
import { sql } from 'kysely';
import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';
import { setUpDeployment } from './deployment';

const deployment = setUpDeployment({ isDatabaseEmpty: true });

/** Copies the build and the packages that `npm ci --omit dev --workspace server` would install. */
function copyRelease(outputDirectory: string) {
  const rootDirectory = path.dirname(serverDirectory);
  const packageDirectories = execFileSync(
    'npm',
    ['ls', '--all', '--parseable', '--omit', 'dev', '--workspace', 'server'],
    { cwd: rootDirectory },
  )
    .toString()
    .split('\n')
    .filter((directory) => directory.includes('node_modules') && !directory.includes('@quadlet'));
  const releasePaths = ['dist', 'data', 'package.json'].map((name) =>
    path.join(serverDirectory, name),
  );
  for (const source of [...releasePaths, ...packageDirectories]) {
    cpSync(source, path.join(outputDirectory, path.relative(rootDirectory, source)), {
      recursive: true,
    });
  }
}

it('runs outside the checkout with only the production dependencies', async () => {
  const releaseDirectory = path.join(deployment.directory, 'release');
  copyRelease(releaseDirectory);

  await deployment.startNode({}, path.join(releaseDirectory, 'server'));

  const listing = await publishListing(deployment, await createStudent(deployment));
  expect(listing.status).toBe('active');
}, 180_000);

it('exits with the name of a missing setting', async () => {
  await expect(deployment.startNode({ SESSION_SECRET: '' })).rejects.toThrow(
    /code 1: .*SESSION_SECRET is required/,
  );
});

it('starts with no accounts and no demo campus', async () => {
  await deployment.startNode();

  const { rows } = await sql`
    select id from users
    union all select "universityId" from university_domains where domain = 'example.edu'`.execute(
    deployment.db,
  );
  expect(rows).toEqual([]);
});

it('starts three nodes at once on an empty database', async () => {
  const nodes = await Promise.all([1, 2, 3].map(() => deployment.startNode({ PORT: undefined })));

  const responses = await Promise.all(nodes.map(({ url }) => fetch(`${url}/ready`)));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});

it('refuses a schema that is newer than it knows', async () => {
  await (await deployment.startNode()).stop();
  await sql`insert into kysely_migration values ('999-future', '2099-01-01')`.execute(
    deployment.db,
  );

  await expect(deployment.startNode()).rejects.toThrow('schema is newer than this server');
});
