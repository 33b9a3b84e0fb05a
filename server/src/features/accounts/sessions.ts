import { DAY_MS } from '@quadlet/core/dates';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { publishEvent, type EventChannel } from '../../db/events';

export const SESSION_LIFETIME_MS = 90 * DAY_MS;

/** Tells each node to close the sockets of the session. */
export const sessionRevokedChannel: EventChannel<{ userId: string; sessionId: string }> = {
  name: 'session_revoked',
  payloadSchema: z.object({ userId: z.string(), sessionId: z.string() }),
};

const getExpiry = (now: Date) => new Date(now.getTime() + SESSION_LIFETIME_MS);

/** Returns the id of the new session. */
export async function insertSession(db: Database, userId: string, now: Date): Promise<string> {
  const { id } = await db
    .insertInto('sessions')
    .values({ userId, createdAt: now, expiresAt: getExpiry(now) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function renewSession(db: Database, sessionId: string, now: Date): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ expiresAt: getExpiry(now) })
    .where('id', '=', sessionId)
    .execute();
}

/** Ends all sessions of `userId`, or those that `onlySessionId` or `exceptSessionId` select. */
export async function revokeSessions(
  db: Database,
  userId: string,
  { onlySessionId, exceptSessionId }: { onlySessionId?: string; exceptSessionId?: string } = {},
): Promise<void> {
  let query = db.deleteFrom('sessions').where('userId', '=', userId).returning('id');
  if (onlySessionId) query = query.where('id', '=', onlySessionId);
  if (exceptSessionId) query = query.where('id', '<>', exceptSessionId);
  for (const { id } of await query.execute()) {
    await publishEvent(db, sessionRevokedChannel, { userId, sessionId: id });
  }
}
