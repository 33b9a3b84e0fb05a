import { accountErrors } from '@quadlet/core/accounts/errors';
import { ProblemError } from '@quadlet/core/contract/errors';
import type { Context } from '../../context';
import { applyCarriedSanctions } from '../safety/carried-sanctions';
import { consumeToken, deleteTokens } from './account-tokens';
import { findVerifiedAccount, lockEmailKey, type Account } from './accounts';

/**
 * Verifies `signUp` with its mailed token, and cancels the other sign-ups for its address.
 * The caller must have checked proof of `signUp`: its session or its password.
 */
export async function verifySignUp(
  context: Context,
  { id: userId, emailKey }: Account,
  tokenValue: string,
): Promise<void> {
  const { isBanned } = await context.db.transaction().execute(async (transaction) => {
    await lockEmailKey(transaction, emailKey);
    const token = { purpose: 'verification', value: tokenValue } as const;
    const tokenOwner = await consumeToken(transaction, context, token);
    const isOwnToken = tokenOwner?.id === userId && tokenOwner.emailKey === emailKey;
    if (!isOwnToken || (await findVerifiedAccount(transaction, emailKey))) {
      throw new ProblemError(accountErrors.invalidLink);
    }

    await transaction
      .updateTable('users')
      .set({ emailVerified: true })
      .where('id', '=', userId)
      // A concurrent correction must not get its new address verified by the old one's token.
      .where('emailKey', '=', emailKey)
      .returning('id')
      .executeTakeFirstOrThrow(() => new ProblemError(accountErrors.invalidLink));
    await deleteTokens(transaction, userId);
    await transaction
      .deleteFrom('users')
      .where('emailKey', '=', emailKey)
      .where('emailVerified', '=', false)
      .execute();
    return applyCarriedSanctions(transaction, context, { userId, emailKey });
  });
  // Thrown after the commit, so that the ban stays on the new account.
  if (isBanned) throw new ProblemError(accountErrors.banned);
}
