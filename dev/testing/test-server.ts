import { createApiClient, type ApiClient } from '@quadlet/app/client/api-client';
import getPort from 'get-port';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createScratchDatabase, dropDisposableDatabase } from '../databases';
import { startLocalServer, type LocalServer } from '../local-server';
import { startMailbox, type Mailbox } from '../mailbox/mailbox';
import type { ReceivedMail } from '../mailbox/smtp-inbox';
import { advanceJobs, enqueueScheduledJob, waitForJobs } from './job-queue';
import { createPushRecorder, type PushRecorder } from './push-recorder';

/** Longer than the app's own timeout, so that a busy machine fails no test. */
const CLIENT_TIMEOUT_MS = 50_000;

export interface TestServer extends LocalServer {
  mediaDirectory: string;
  mailbox: Mailbox;
  push: PushRecorder;
  /** Returns the app's own HTTP client. */
  createClient: (token?: string) => ApiClient;
  /** Waits for the jobs that are due, then returns the mails sent to `address`, oldest first. */
  getMails: (address: string) => Promise<ReceivedMail[]>;
  waitForJobs: () => Promise<void>;
  /** Runs a cron job now, and waits for it and for the jobs that it queues. */
  runScheduledJob: (name: string) => Promise<void>;
  /** Moves the server's clock and its delayed jobs forward, and waits for those that fall due. */
  advanceTime: (durationMs: number) => Promise<void>;
}

/** Starts the real server on a free port, with its own database, media directory and mailbox. */
export async function startTestServer(settings: NodeJS.ProcessEnv = {}): Promise<TestServer> {
  const databaseUrl = await createScratchDatabase(process.env.TEMPLATE_DATABASE_URL);
  const directory = await mkdtemp(path.join(tmpdir(), 'quadlet-test-'));
  const mediaDirectory = path.join(directory, 'media');
  const mailbox = await startMailbox({
    host: '127.0.0.1',
    port: 0,
    storageDirectory: path.join(directory, 'mail'),
  });
  const push = createPushRecorder(mailbox.pushRelay);
  const port = await getPort({ host: '127.0.0.1' });
  let clockOffsetMs = 0;

  const server = await startLocalServer(
    {
      DATABASE_URL: databaseUrl,
      PORT: String(port),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      SESSION_SECRET: randomBytes(32).toString('hex'),
      SMTP_URL: mailbox.smtpUrl,
      MEDIA_DIR: mediaDirectory,
      ...settings,
    },
    { push, clock: { now: () => new Date(Date.now() + clockOffsetMs) } },
  );

  return {
    ...server,
    mediaDirectory,
    mailbox,
    push,
    createClient: (token) =>
      createApiClient({ serverUrl: server.url, token, timeoutMs: CLIENT_TIMEOUT_MS }),
    waitForJobs: () => waitForJobs(server.db),
    async getMails(address) {
      await waitForJobs(server.db);
      return mailbox.mails.filter((mail) => mail.to.toLowerCase() === address.toLowerCase());
    },
    async runScheduledJob(name) {
      await enqueueScheduledJob(server.db, name);
      await waitForJobs(server.db);
    },
    async advanceTime(durationMs) {
      await waitForJobs(server.db);
      clockOffsetMs += durationMs;
      await advanceJobs(server.db, durationMs);
      await waitForJobs(server.db);
    },
    async stop() {
      await server.stop();
      await mailbox.stop();
      await dropDisposableDatabase(databaseUrl);
      await rm(directory, { recursive: true });
    },
  };
}
