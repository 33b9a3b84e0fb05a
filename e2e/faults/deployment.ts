import { createApiClient } from '@quadlet/app/client/api-client';
import { createScratchDatabase, dropDisposableDatabase } from '@quadlet/dev/databases';
import { startSmtpInbox } from '@quadlet/dev/mailbox/smtp-inbox';
import { startLocalFcmServer } from '@quadlet/dev/testing/local-fcm-server';
import { startServerProcess, type ServerProcess } from '@quadlet/dev/testing/server-process';
import { createFileStore } from '@quadlet/server/adapters/file-store';
import { parseConfig } from '@quadlet/server/config';
import { connectDatabase } from '@quadlet/server/db/database';
import getPort from 'get-port';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { startTcpProxy } from './tcp-proxy';

const HOST = '127.0.0.1';

function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  return startTcpProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
}

function startUrlProxy(url: string) {
  return startTcpProxy({ host: HOST, port: Number(new URL(url).port) });
}

function routeThroughProxy(targetUrl: string, proxy: { port: number }) {
  const url = new URL(targetUrl);
  url.host = `${HOST}:${proxy.port}`;
  url.searchParams.delete('host');
  return url.href.replace(/\/$/, '');
}

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;

/**
 * Provides what production nodes need, with the database, SMTP and FCM each behind a proxy. It has
 * the members that the fixtures take, whose clients talk to the node that `startNode()` starts.
 */
export async function startDeployment({ isDatabaseEmpty = false } = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'quadlet-faults-'));
  const databaseUrl = await createScratchDatabase(
    isDatabaseEmpty ? undefined : process.env.TEMPLATE_DATABASE_URL,
  );
  const inbox = await startSmtpInbox(path.join(directory, 'mail'));
  const fcm = await startLocalFcmServer();
  const proxies = {
    database: await startDatabaseProxy(databaseUrl),
    smtp: await startUrlProxy(inbox.smtpUrl),
    fcm: await startUrlProxy(fcm.url),
  };

  const port = await getPort({ host: HOST });
  const settings = {
    PORT: String(port),
    PUBLIC_URL: `http://${HOST}:${port}`,
    DATABASE_URL: routeThroughProxy(databaseUrl, proxies.database),
    SESSION_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: routeThroughProxy(inbox.smtpUrl, proxies.smtp),
    MAIL_FROM: 'hello@quadlet.example',
    MEDIA_DIR: path.join(directory, 'media'),
    FCM_URL: routeThroughProxy(fcm.url, proxies.fcm),
    FCM_SERVICE_ACCOUNT_FILE: path.join(directory, 'service-account.json'),
  };
  await writeFile(settings.FCM_SERVICE_ACCOUNT_FILE, fcm.serviceAccountJson);
  const config = parseConfig(settings);
  const db = connectDatabase(databaseUrl);
  const nodes: ServerProcess[] = [];

  return {
    url: config.PUBLIC_URL,
    databaseUrl,
    directory,
    settings,
    config,
    db,
    inbox,
    fcm,
    proxies,
    files: createFileStore(config),
    clock: { now: () => new Date() },
    createClient: (token?: string) => createApiClient({ serverUrl: config.PUBLIC_URL, token }),
    async startNode(overrides: NodeJS.ProcessEnv = {}, workingDirectory?: string) {
      const node = await startServerProcess({ ...settings, ...overrides }, workingDirectory);
      nodes.push(node);
      return node;
    },
    async stop() {
      await Promise.all(nodes.map((node) => node.stop('SIGKILL')));
      await Promise.all([...Object.values(proxies), inbox, fcm].map((service) => service.stop()));
      await db.destroy();
      await dropDisposableDatabase(databaseUrl);
      await rm(directory, { recursive: true });
    },
  };
}

/** Gives each test of the enclosing block its own deployment. */
export function setUpDeployment(options?: Parameters<typeof startDeployment>[0]): Deployment {
  // Filled in by `beforeEach`, before any test reads it.
  const deployment = {} as Deployment;
  beforeEach(async () => {
    Object.assign(deployment, await startDeployment(options));
  });
  afterEach(() => deployment.stop());
  return deployment;
}
