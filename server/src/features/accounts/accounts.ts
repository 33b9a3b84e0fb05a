import { commonErrors, ProblemError } from '@quadlet/core/contract/errors';
import { acquireAdvisoryLock } from '../../db/advisory-lock';
import type { Database } from '../../db/database';
import type { SessionViewer } from '../../http/viewer';

export interface Account {
  id: string;
  email: string;
  emailKey: string;
  emailVerified: boolean;
  passwordHash: string;
}

/** Selects the accounts that are not deleted, unverified sign-ups included. */
export function selectAccounts(db: Database) {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'users.emailKey', 'emailVerified', 'passwordHash'])
    .where('deletedAt', 'is', null);
}

export function findAccount(db: Database, userId: string): Promise<Account | undefined> {
  return selectAccounts(db).where('id', '=', userId).executeTakeFirst();
}

/** Throws a 401 when the account was deleted after the request was authenticated. */
export async function getViewerAccount(db: Database, viewer: SessionViewer): Promise<Account> {
  const account = await findAccount(db, viewer.userId);
  if (!account) throw new ProblemError(commonErrors.unauthenticated);
  return account;
}

export function findVerifiedAccount(db: Database, emailKey: string): Promise<Account | undefined> {
  return selectAccounts(db)
    .where('emailKey', '=', emailKey)
    .where('emailVerified', '=', true)
    .executeTakeFirst();
}

/** Serializes the transactions that issue or consume the mailed tokens of `emailKey`. */
export function lockEmailKey(transaction: Database, emailKey: string): Promise<void> {
  return acquireAdvisoryLock(transaction, emailKey);
}
