import type { ColumnType } from 'kysely';

/** Read as an ISO 8601 string. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;

export interface CommonTables {
  throttles: { key: string; attemptCount: number; expiresAt: Timestamp };
}
