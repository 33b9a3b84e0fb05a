import type { Database } from '../../db/database';
import { revokeSessions } from '../accounts/sessions';

/** A null `reason` unhides the listing. */
export async function setHiddenReason(
  db: Database,
  listingId: string,
  reason: string | null,
): Promise<void> {
  await db
    .updateTable('listings')
    .set({ hiddenReason: reason })
    .where('id', '=', listingId)
    .execute();
}

async function setBannedAt(transaction: Database, userId: string, bannedAt: Date | null) {
  // The user row comes first, which is the lock order of listing writes too.
  await transaction.updateTable('users').set({ bannedAt }).where('id', '=', userId).execute();
  await transaction
    .updateTable('listings')
    .set({ isOwnerBanned: bannedAt !== null })
    .where('ownerId', '=', userId)
    .execute();
}

/** On commit, the student's listings disappear and their sessions, sockets and push tokens end. */
export async function banUser(transaction: Database, userId: string, now: Date): Promise<void> {
  await setBannedAt(transaction, userId, now);
  await revokeSessions(transaction, userId);
}

export function unbanUser(transaction: Database, userId: string): Promise<void> {
  return setBannedAt(transaction, userId, null);
}
