import { prepareDatabase } from '@quadlet/server/prepare-database';
import closeWithGrace from 'close-with-grace';
import { hash, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { claimDatabase, getDatabaseName, getDevDatabaseUrl } from './databases';
import { DEMO_OPERATOR_EMAIL, DEMO_PASSWORD, DEMO_STUDENT_EMAILS } from './demo/accounts';
import { seedDemoCampus } from './demo/seed';
import { startLocalServer } from './local-server';
import { startMailbox } from './mailbox/mailbox';
import { describeStartupError } from './startup-error';
import { startWebDevServer } from './web/web-server';

const dataDirectory = path.join(import.meta.dirname, '../.data');

/** Kept in a file, so that sessions survive a restart. */
async function loadSessionSecret(): Promise<string> {
  const secretPath = path.join(dataDirectory, 'session-secret');
  await mkdir(dataDirectory, { recursive: true });
  if (!existsSync(secretPath))
    await writeFile(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFile(secretPath, 'utf8');
}

async function startDevelopment(): Promise<void> {
  const {
    HOST = '127.0.0.1',
    PORT = '3000',
    WEB_PORT = '5173',
    MAILBOX_PORT = '8025',
  } = process.env;
  const { PUBLIC_URL = `http://127.0.0.1:${PORT}` } = process.env;
  const { MAP_TILES_URL = 'https://tile.openstreetmap.org/{z}/{x}/{y}.png' } = process.env;

  const sessionSecret = await loadSessionSecret();
  // Tied to the data directory, so that a new clone gets no rows whose photo files it lacks.
  const databaseUrl = getDevDatabaseUrl(`quadlet_dev_${hash('sha256', sessionSecret).slice(0, 8)}`);
  await claimDatabase(databaseUrl);
  await prepareDatabase(databaseUrl);

  const mailbox = await startMailbox({
    host: HOST,
    port: Number(MAILBOX_PORT),
    storageDirectory: path.join(dataDirectory, 'mail'),
  });
  const server = await startLocalServer(
    {
      HOST,
      PORT,
      PUBLIC_URL,
      DATABASE_URL: databaseUrl,
      SESSION_SECRET: sessionSecret,
      SMTP_URL: mailbox.smtpUrl,
      MEDIA_DIR: process.env.MEDIA_DIR ?? path.join(dataDirectory, 'media'),
      CORS_ORIGINS: `http://127.0.0.1:${WEB_PORT},http://localhost:${WEB_PORT}`,
    },
    { push: mailbox.pushRelay, clock: { now: () => new Date() } },
  );
  await seedDemoCampus(server, mailbox);
  const web = await startWebDevServer(Number(WEB_PORT), {
    serverUrl: server.url,
    mailboxUrl: mailbox.url,
    mapTilesUrl: MAP_TILES_URL === 'off' ? null : MAP_TILES_URL,
  });

  closeWithGrace({ delay: 5000, logger: false }, async ({ err }) => {
    if (err) console.error(err);
    await web.stop();
    await server.stop();
    await mailbox.stop();
  });

  console.log(`
Quadlet is running. Ctrl-C stops it.

  App       ${web.url}  (each browser window is its own phone)
  Mailbox   ${mailbox.url}
  API       ${server.url}/openapi.json
  Console   ${server.url}/console
  Database  ${getDatabaseName(databaseUrl)}

  Students  ${DEMO_STUDENT_EMAILS.join(', ')}
  Operator  ${DEMO_OPERATOR_EMAIL}
  Password  ${DEMO_PASSWORD}
`);
}

try {
  await startDevelopment();
} catch (error) {
  console.error(describeStartupError(error));
  process.exit(1);
}
