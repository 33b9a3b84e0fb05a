import { sql } from 'kysely';
import type { Database } from './database';

/** Waits for the exclusive lock called `name`, and holds it until `transaction` ends. */
export async function acquireAdvisoryLock(transaction: Database, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
}
