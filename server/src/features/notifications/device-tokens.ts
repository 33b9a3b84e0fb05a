import type { NotificationSettings } from '@quadlet/core/notifications/settings';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { applyOverrides } from './settings';

export async function unregisterDeviceToken(db: Database, sessionId: string): Promise<void> {
  await db.deleteFrom('device_tokens').where('sessionId', '=', sessionId).execute();
}

/**
 * Makes `token` the one token of `sessionId`, unless a newer session holds it: a late request from
 * the phone's previous account must not take it back.
 */
export async function registerDeviceToken(
  transaction: Database,
  sessionId: string,
  token: string,
): Promise<void> {
  const session = await transaction
    .selectFrom('sessions')
    .select('createdAt')
    .where('id', '=', sessionId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!session) return;

  const holderCreatedAt = sql<string>`(select "createdAt" from sessions where id = device_tokens."sessionId")`;
  await unregisterDeviceToken(transaction, sessionId);
  await transaction
    .insertInto('device_tokens')
    .values({ token, sessionId })
    .onConflict((conflict) =>
      conflict
        .column('token')
        .doUpdateSet({ sessionId })
        .where(holderCreatedAt, '<=', session.createdAt),
    )
    .execute();
}

export async function deleteDeviceTokens(db: Database, tokens: string[]): Promise<void> {
  if (tokens.length === 0) return;
  await db.deleteFrom('device_tokens').where('token', 'in', tokens).execute();
}

/** Omits each of `sessionIds` that has ended, has expired or has no token. */
export async function getTokensBySessionId(
  db: Database,
  sessionIds: string[],
  now: Date,
): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom('device_tokens')
    .innerJoin('sessions', 'sessions.id', 'device_tokens.sessionId')
    .select(['sessionId', 'token'])
    .where('sessionId', '=', sql<string>`any(${sessionIds})`)
    .where('sessions.expiresAt', '>', now.toISOString())
    .execute();
  return new Map(rows.map(({ sessionId, token }) => [sessionId, token]));
}

interface PushRecipient {
  /** The sessions that have a device token. */
  sessionIds: string[];
  settings: NotificationSettings;
}

/** Omits each of `userIds` that has no device token. */
export async function getPushRecipientsByUserId(
  db: Database,
  userIds: string[],
): Promise<Map<string, PushRecipient>> {
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('device_tokens', 'device_tokens.sessionId', 'sessions.id')
    .leftJoin('notification_settings', 'notification_settings.userId', 'sessions.userId')
    .select(['sessions.userId', 'overrides'])
    .select(sql<string[]>`json_agg(sessions.id)`.as('sessionIds'))
    .where('sessions.userId', '=', sql<string>`any(${userIds})`)
    .groupBy(['sessions.userId', 'notification_settings.userId'])
    .execute();
  return new Map(
    rows.map(({ userId, sessionIds, overrides }) => [
      userId,
      { sessionIds, settings: applyOverrides(overrides) },
    ]),
  );
}
