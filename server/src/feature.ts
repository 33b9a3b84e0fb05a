import type { FastifyInstance } from 'fastify';
import type { Database } from './db/database';
import type { Route } from './http/route';
import type { JobHandler } from './jobs/job';

/** A feature's share of "Download my data" and of account deletion. */
export interface UserDataStep {
  /** Returns the sections that this feature adds to the export. */
  exportUserData(db: Database, userId: string): Promise<Record<string, unknown>>;
  /** Runs inside the transaction that deletes the account. */
  eraseUserData(transaction: Database, userId: string): Promise<void>;
}

export interface Feature {
  /** One route for each endpoint that the feature declares in core. */
  routes: Route[];
  /** Registers what is not a JSON endpoint (pages, files, sockets) in its own Fastify scope. */
  registerPlugin?: (scope: FastifyInstance) => void | Promise<void>;
  jobs?: JobHandler[];
  userData?: UserDataStep;
}
