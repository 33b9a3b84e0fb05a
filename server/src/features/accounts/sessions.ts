import { DAY_MS } from '@quadlet/core/dates';
import type { Database } from '../../db/database';
import { publishEvents, type EventListener } from '../../db/events';

export const SESSION_LIFETIME_MS = 90 * DAY_MS;

const REVOCATION_CHANNEL = 'session_revoked';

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
  const payloads = (await query.execute()).map(({ id }) => `${userId} ${id}`);
  await publishEvents(db, REVOCATION_CHANNEL, payloads);
}

/** Calls `handleRevocation` for each session that any node ends. */
export function subscribeToRevocations(
  events: EventListener,
  handleRevocation: (session: { userId: string; sessionId: string }) => void,
): void {
  events.subscribe(REVOCATION_CHANNEL, (payload) => {
    const [userId = '', sessionId = ''] = payload.split(' ');
    handleRevocation({ userId, sessionId });
  });
}
