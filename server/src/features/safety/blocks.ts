import { ProblemError } from '@quadlet/core/contract/errors';
import { MAX_BLOCKED_USERS, safetyErrors } from '@quadlet/core/safety/errors';
import type { Database } from '../../db/database';

interface Block {
  blockerId: string;
  blockedId: string;
}

export function listBlockedUsers(db: Database, blockerId: string) {
  return db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['users.id', 'users.displayName', 'blocks.createdAt'])
    .where('blockerId', '=', blockerId)
    .orderBy('blocks.createdAt', 'desc')
    .execute();
}

export async function insertBlock(transaction: Database, block: Block, now: Date): Promise<void> {
  // The row lock makes concurrent blocks by one student count in turn.
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', block.blockerId)
    .forNoKeyUpdate()
    .execute();
  await transaction
    .insertInto('blocks')
    .values({ ...block, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { blockCount } = await transaction
    .selectFrom('blocks')
    .select((eb) => eb.fn.countAll<number>().as('blockCount'))
    .where('blockerId', '=', block.blockerId)
    .executeTakeFirstOrThrow();
  if (blockCount > MAX_BLOCKED_USERS) throw new ProblemError(safetyErrors.blockLimit);
}

export async function deleteBlock(db: Database, { blockerId, blockedId }: Block): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
}
