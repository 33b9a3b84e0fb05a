import {
  defaultNotificationSettings,
  type NotificationSettings,
} from '@quadlet/core/notifications/settings';
import { sql } from 'kysely';
import type { Database } from '../../db/database';

export function applyOverrides(
  overrides: Partial<NotificationSettings> | null | undefined,
): NotificationSettings {
  return { ...defaultNotificationSettings, ...overrides };
}

export async function getSettings(db: Database, userId: string): Promise<NotificationSettings> {
  const row = await db
    .selectFrom('notification_settings')
    .select('overrides')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return applyOverrides(row?.overrides);
}

export async function updateSettings(
  db: Database,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  const { overrides } = await db
    .insertInto('notification_settings')
    .values({ userId, overrides: changes })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet({ overrides: sql`notification_settings.overrides || excluded.overrides` }),
    )
    .returning('overrides')
    .executeTakeFirstOrThrow();
  return applyOverrides(overrides);
}
