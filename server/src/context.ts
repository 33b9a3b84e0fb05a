import type { FastifyBaseLogger } from 'fastify';
import type { Config } from './config';
import type { Database } from './db/database';
import type { EventListener } from './db/events';
import type { Clock, FileStore, Mailer, PushSender } from './ports';

export interface ServerDependencies {
  config: Config;
  db: Database;
  mailer: Mailer;
  files: FileStore;
  push: PushSender;
  clock: Clock;
}

/** What each feature receives. */
export interface Context extends ServerDependencies {
  log: FastifyBaseLogger;
  events: EventListener;
}
