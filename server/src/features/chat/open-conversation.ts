import { MAX_NEW_CONVERSATIONS_PER_DAY } from '@quadlet/core/chat/conversation';
import { chatErrors } from '@quadlet/core/chat/errors';
import { createNotFoundError, ProblemError } from '@quadlet/core/contract/errors';
import { DAY_MS, SECOND_MS } from '@quadlet/core/dates';
import type { Database } from '../../db/database';
import type { Viewer } from '../../http/viewer';
import { isVisibleTo } from '../listings/visibility';

async function assertUnderDailyLimit(db: Database, seekerId: string, now: Date): Promise<void> {
  const oldestCounted = await db
    .selectFrom('conversations')
    .select('createdAt')
    .where('seekerId', '=', seekerId)
    .orderBy('createdAt', 'desc')
    .offset(MAX_NEW_CONVERSATIONS_PER_DAY - 1)
    .limit(1)
    .executeTakeFirst();
  const waitMs = oldestCounted ? Date.parse(oldestCounted.createdAt) + DAY_MS - now.getTime() : 0;
  if (waitMs > 0) {
    const retryAfterSeconds = Math.ceil(waitMs / SECOND_MS);
    throw new ProblemError(chatErrors.conversationLimit, { retryAfterSeconds });
  }
}

async function insertConversation(
  transaction: Database,
  conversation: { listingId: string; seekerId: string; posterId: string; createdAt: Date },
): Promise<string> {
  const { seekerId, posterId, createdAt } = conversation;
  const { id } = await transaction
    .insertInto('conversations')
    .values(conversation)
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('conversation_members')
    .values([
      { conversationId: id, userId: seekerId, lastActivityAt: createdAt },
      { conversationId: id, userId: posterId, lastActivityAt: null },
    ])
    .execute();
  return id;
}

/**
 * Returns the id of the viewer's conversation about the listing, creating it if there is none.
 * Call under `withStudentLock`, so that the daily limit holds under concurrency.
 */
export async function openConversation(
  transaction: Database,
  viewer: Viewer,
  listingId: string,
  now: Date,
): Promise<string> {
  const seekerId = viewer.userId;
  const existing = await transaction
    .selectFrom('conversations')
    .select('id')
    .where('listingId', '=', listingId)
    .where('seekerId', '=', seekerId)
    .executeTakeFirst();
  if (existing) return existing.id;

  const { ownerId: posterId } = await transaction
    .selectFrom('listings')
    .select('ownerId')
    .where('id', '=', listingId)
    .where(isVisibleTo(viewer))
    .executeTakeFirstOrThrow(createNotFoundError);
  if (posterId === seekerId) throw new ProblemError(chatErrors.ownListing);
  await assertUnderDailyLimit(transaction, seekerId, now);

  return insertConversation(transaction, { listingId, seekerId, posterId, createdAt: now });
}
