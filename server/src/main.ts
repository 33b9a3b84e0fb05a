import closeWithGrace from 'close-with-grace';
import { createDiskFileStore } from './adapters/disk-file-store';
import { createPushSender } from './adapters/push-sender';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { parseConfig } from './config';
import { connectDatabase } from './db/database';
import { prepareDatabase } from './prepare-database';
import { createServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 25_000;

try {
  const config = parseConfig(process.env);
  await prepareDatabase(config.DATABASE_URL);
  const db = connectDatabase(config.DATABASE_URL);
  const server = await createServer({
    config,
    db,
    mailer: createSmtpMailer(config),
    files: createDiskFileStore(config.MEDIA_DIR),
    push: await createPushSender(config),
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
