import { sql, type Expression, type RawBuilder } from 'kysely';

/** True when either of `userId` and `otherUserId` has blocked the other. */
export function isBlockedBetween(
  userId: string | Expression<string>,
  otherUserId: string | Expression<string>,
): RawBuilder<boolean> {
  // The subquery depends on `userId` alone, so PostgreSQL evaluates it once for a whole scan.
  return sql`${otherUserId} in (
    select "blockedId" from blocks where "blockerId" = ${userId}
    union all
    select "blockerId" from blocks where "blockedId" = ${userId}
  )`;
}
