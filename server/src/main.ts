import { SECOND_MS } from '@quadlet/core/dates';
import closeWithGrace from 'close-with-grace';
import { createFileStore } from './adapters/file-store';
import { createPushSender } from './adapters/push-sender';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { parseConfig } from './config';
import { connectDatabase } from './db/database';
import { prepareDatabase } from './prepare-database';
import { createServer } from './server';

const QUERY_TIMEOUT_MS = 20 * SECOND_MS;
/** A node that loses power or its network would otherwise hold its row locks for hours. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30 * SECOND_MS;
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

try {
  const config = parseConfig(process.env);
  const files = createFileStore(config);
  const push = await createPushSender(config);
  await prepareDatabase(config.DATABASE_URL);
  const db = connectDatabase(config.DATABASE_URL, {
    maxConnections: config.DATABASE_POOL_SIZE,
    queryTimeoutMs: QUERY_TIMEOUT_MS,
    settingsSql: `set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS}`,
  });
  const server = await createServer({
    config,
    db,
    mailer: createSmtpMailer(config),
    files,
    push,
    clock: { now: () => new Date() },
  });
  await server.start();

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) console.error(err);
    await server.stop();
    await db.destroy();
  });
} catch (error) {
  console.error(`Server failed to start: ${String(error)}`);
  process.exit(1);
}
