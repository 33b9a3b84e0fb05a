import type { Database } from '../../db/database';

/** Serializes the transactions that concern `userId`. Foreign key checks are not blocked. */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
}
