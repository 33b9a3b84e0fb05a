import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../db/database';

export function registerHealthChecks(http: FastifyInstance, db: Database): void {
  http.get('/health', { schema: { summary: 'Liveness: the process answers' } }, () => ({
    status: 'ok',
  }));

  http.get('/ready', { schema: { summary: 'Readiness: the database answers too' } }, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  });
}
