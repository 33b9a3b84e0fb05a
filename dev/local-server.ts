import { createFileStore } from '@quadlet/server/adapters/file-store';
import { createSmtpMailer } from '@quadlet/server/adapters/smtp-mailer';
import { parseConfig } from '@quadlet/server/config';
import type { ServerDependencies } from '@quadlet/server/context';
import { connectDatabase } from '@quadlet/server/db/database';
import { createServer } from '@quadlet/server/server';

/** Several test servers run at once against PostgreSQL's default limit of 100. */
const MAX_CONNECTIONS = 6;

export interface LocalServer extends ServerDependencies {
  url: string;
  stop: () => Promise<void>;
}

/** Starts the real server in this process, on a prepared database, with stand-ins handed in. */
export async function startLocalServer(
  settings: NodeJS.ProcessEnv,
  standIns: Pick<ServerDependencies, 'push' | 'clock'>,
): Promise<LocalServer> {
  const config = parseConfig({
    HOST: '127.0.0.1',
    LOG_LEVEL: 'error',
    MAIL_FROM: 'Quadlet <hello@quadlet.example>',
    OPERATOR_NAME: 'Quadlet (development)',
    OPERATOR_EMAIL: 'operator@quadlet.example',
    ...settings,
  });
  const dependencies = {
    config,
    db: connectDatabase(config.DATABASE_URL, { maxConnections: MAX_CONNECTIONS }),
    mailer: createSmtpMailer(config),
    files: createFileStore(config),
    ...standIns,
  };
  const server = await createServer(dependencies);
  await server.start();

  return {
    ...dependencies,
    url: config.PUBLIC_URL,
    async stop() {
      await server.stop();
      await dependencies.db.destroy();
    },
  };
}
