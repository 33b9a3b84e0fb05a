import type { Database } from '../../db/database';

/** Serializes the transactions that concern `userId`. Foreign key checks are not blocked. */
export function lockUser(transaction: Database, userId: string) {
  return transaction
    .selectFrom('users')
    .select(['universityId', 'bannedAt', 'deletedAt'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}
