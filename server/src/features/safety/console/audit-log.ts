import type { Insertable } from 'kysely';
import { z } from 'zod';
import { buildPage, decodeCursor } from '../../../db/cursor';
import type { Database } from '../../../db/database';
import type { Tables } from '../../../db/tables/tables';
import { CONSOLE_PAGE_SIZE } from './components';

export async function insertAuditEntry(
  db: Database,
  entry: Omit<Insertable<Tables['audit_log']>, 'createdAt'>,
  now: Date,
): Promise<void> {
  await db
    .insertInto('audit_log')
    .values({ ...entry, createdAt: now })
    .execute();
}

/** Lists all entries, or those of `targetPath`, newest first. */
export async function listAuditEntries(
  db: Database,
  { cursor, targetPath }: { cursor?: string; targetPath?: string },
) {
  let query = db
    .selectFrom('audit_log')
    .leftJoin('users', 'users.id', 'audit_log.subjectId')
    .selectAll('audit_log')
    .select('users.displayName as subjectName')
    .orderBy('audit_log.id', 'desc')
    .limit(CONSOLE_PAGE_SIZE + 1);
  if (targetPath) query = query.where('targetPath', '=', targetPath);
  if (cursor) query = query.where('audit_log.id', '<', decodeCursor(cursor, z.int()));
  return buildPage(await query.execute(), CONSOLE_PAGE_SIZE, ({ id }) => id);
}
