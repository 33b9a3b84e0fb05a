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

export function findBlockableUser(db: Database, { blockerId, blockedId }: Block) {
  const blockedIds = db.selectFrom('blocks').select('blockedId').where('blockerId', '=', blockerId);
  return db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('id', '=', blockedId)
    .where('id', 'not in', blockedIds)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
}

/** Call under `withStudentLock`, so that the limit holds under concurrency. */
export async function insertBlock(transaction: Database, block: Block, now: Date): Promise<void> {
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
