import { HOUR_MS, MINUTE_MS } from '@quadlet/core/dates';
import { randomBytes } from 'node:crypto';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { signValue } from '../../signature';
import { selectAccounts, type Account } from './accounts';

export const tokenLifetimesMs = {
  verification: 24 * HOUR_MS,
  // As long as the mail limit's window, so a mailbox that has reached the limit has a valid code.
  password_reset: HOUR_MS,
  password_reset_backup: HOUR_MS,
  data_export: 5 * MINUTE_MS,
};

/** A credential that travels by mail or in a link. Only its keyed hash is stored. */
export interface AccountToken {
  purpose: keyof typeof tokenLifetimesMs;
  value: string;
}

type TokenContext = Pick<Context, 'config' | 'clock'>;

function hashToken({ config }: TokenContext, { purpose, value }: AccountToken): string {
  return signValue(config.SESSION_SECRET, purpose, value);
}

export function generateToken(purpose: AccountToken['purpose']): AccountToken {
  return { purpose, value: randomBytes(24).toString('hex') };
}

export async function insertToken(
  db: Database,
  context: TokenContext,
  account: Account,
  token: AccountToken,
): Promise<void> {
  await db
    .insertInto('account_tokens')
    .values({
      tokenHash: hashToken(context, token),
      purpose: token.purpose,
      userId: account.id,
      emailKey: account.emailKey,
      expiresAt: new Date(context.clock.now().getTime() + tokenLifetimesMs[token.purpose]),
    })
    .execute();
}

/** Finds nothing once `token` has expired or the account's address has changed. */
export function findAccountByToken(
  db: Database,
  context: TokenContext,
  token: AccountToken,
): Promise<Account | undefined> {
  return selectAccounts(db)
    .innerJoin('account_tokens', 'account_tokens.userId', 'users.id')
    .whereRef('account_tokens.emailKey', '=', 'users.emailKey')
    .where('tokenHash', '=', hashToken(context, token))
    .where('expiresAt', '>', context.clock.now().toISOString())
    .executeTakeFirst();
}

/** Deletes `token` and returns its account. Of concurrent callers, only one gets the account. */
export async function consumeToken(
  transaction: Database,
  context: TokenContext,
  token: AccountToken,
): Promise<Account | undefined> {
  const account = await findAccountByToken(transaction, context, token);
  const { numDeletedRows } = await transaction
    .deleteFrom('account_tokens')
    .where('tokenHash', '=', hashToken(context, token))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0 ? account : undefined;
}

/** Deletes all tokens of `userId`, or those for `purpose`. */
export async function deleteTokens(
  db: Database,
  userId: string,
  purpose?: AccountToken['purpose'],
): Promise<void> {
  let query = db.deleteFrom('account_tokens').where('userId', '=', userId);
  if (purpose) query = query.where('purpose', '=', purpose);
  await query.execute();
}
