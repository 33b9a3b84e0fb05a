import type { Database } from '@quadlet/server/db/database';
import { sql } from 'kysely';
import waitFor from 'p-wait-for';

async function hasBlockedQuery(db: Database): Promise<boolean> {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(db);
  return rows.length > 0;
}

/** Resolves once a query is waiting for a lock, or `operation` has settled. */
export async function waitUntilBlockedOrSettled(db: Database, operation: Promise<unknown>) {
  let isSettled = false;
  void Promise.allSettled([operation]).then(() => (isSettled = true));
  await waitFor(() => isSettled || hasBlockedQuery(db), { timeout: 30_000 });
}

/**
 * Starts `action` while the writes of `change` are uncommitted, and commits them once `action`
 * is waiting for a lock or has settled. Returns the result of `action`.
 */
export async function runDuringTransaction<Result>(
  db: Database,
  change: (transaction: Database) => Promise<unknown>,
  action: () => Promise<Result>,
): Promise<Result> {
  const { pendingResult } = await db.transaction().execute(async (transaction) => {
    await change(transaction);
    const result = action();
    await waitUntilBlockedOrSettled(db, result);
    return { pendingResult: result };
  });
  return pendingResult;
}
