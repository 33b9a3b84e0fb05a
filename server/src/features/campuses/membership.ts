import { campusErrors } from '@quadlet/core/campuses/errors';
import { ProblemError } from '@quadlet/core/contract/errors';
import { BLANK_DRAFT_VERSION } from '@quadlet/core/listings/own-listing';
import type { Database } from '../../db/database';
import { getEmailDomain } from './domains';

export async function getUserDomain(db: Database, userId: string): Promise<string> {
  const { emailKey } = await db
    .selectFrom('users')
    .select('emailKey')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return getEmailDomain(emailKey);
}

export async function hasListingsOrChats(db: Database, userId: string): Promise<boolean> {
  const listings = db
    .selectFrom('listings')
    .select('id')
    .where('ownerId', '=', userId)
    .where('status', '<>', 'removed')
    .where('version', '<>', BLANK_DRAFT_VERSION);
  const conversations = db
    .selectFrom('conversation_members')
    .select('conversationId as id')
    .where('userId', '=', userId);
  return (await listings.unionAll(conversations).limit(1).executeTakeFirst()) !== undefined;
}

/** Idempotent. Throws when `userId` belongs to another campus. */
export async function joinCampus(
  db: Database,
  userId: string,
  universityId: string,
): Promise<void> {
  await db
    .updateTable('users')
    .set({ universityId })
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .where((eb) => eb('universityId', 'is', null).or('universityId', '=', universityId))
    .returning('id')
    .executeTakeFirstOrThrow(() => new ProblemError(campusErrors.alreadyConfirmed));
}

/** Also deletes the favorites and saved searches, which would cross the campus boundary. */
export async function leaveCampus(transaction: Database, userId: string): Promise<void> {
  // The row lock waits for any uncommitted listing or conversation that references the user.
  await transaction.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
  if (await hasListingsOrChats(transaction, userId)) throw new ProblemError(campusErrors.inUse);

  await transaction.deleteFrom('favorites').where('userId', '=', userId).execute();
  await transaction.deleteFrom('saved_searches').where('userId', '=', userId).execute();
  await transaction
    .updateTable('users')
    .set({ universityId: null })
    .where('id', '=', userId)
    .execute();
}
