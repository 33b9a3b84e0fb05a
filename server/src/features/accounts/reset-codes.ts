import { BACKUP_CODE_LENGTH, RESET_CODE_LENGTH } from '@quadlet/core/accounts/inputs';
import { createFieldError, type ProblemError } from '@quadlet/core/contract/errors';
import { randomInt } from 'node:crypto';
import type { Context } from '../../context';
import { deleteTokens, findAccountByToken, insertToken, type AccountToken } from './account-tokens';
import { lockEmailKey, type Account } from './accounts';
import { accountThrottles, countAttempt, countPublicRequest } from './throttles';

export interface ResetCodes {
  code: string;
  /** Works after a stranger has exhausted the attempts for `code`, or requested a newer one. */
  backupCode: string;
}

function generateDigits(length: number): string {
  return Array.from({ length }, () => randomInt(10)).join('');
}

/** A code is too short to be unique, so its token includes the address. */
function buildResetToken(emailKey: string, code: string): AccountToken {
  const purpose = code.length === BACKUP_CODE_LENGTH ? 'password_reset_backup' : 'password_reset';
  return { purpose, value: `${emailKey} ${code}` };
}

export function createWrongCodeError(): ProblemError {
  return createFieldError({ code: 'That code is wrong or has expired' });
}

/** Invalidates the previous short code, so that one guess is tested against only one code. */
export async function issueResetCodes(context: Context, account: Account): Promise<ResetCodes> {
  const code = generateDigits(RESET_CODE_LENGTH);
  const backupCode = generateDigits(BACKUP_CODE_LENGTH);
  await context.db.transaction().execute(async (transaction) => {
    await lockEmailKey(transaction, account.emailKey);
    await deleteTokens(transaction, account.id, 'password_reset');
    await insertToken(transaction, context, account, buildResetToken(account.emailKey, code));
    await insertToken(transaction, context, account, buildResetToken(account.emailKey, backupCode));
  });
  return { code, backupCode };
}

/** Returns the valid token of a short or backup `code`, without consuming it. */
export async function requireResetToken(
  context: Context,
  { emailKey, code, ip }: { emailKey: string; code: string; ip: string },
): Promise<AccountToken> {
  const token = buildResetToken(emailKey, code);
  if (token.purpose === 'password_reset') {
    await countPublicRequest(context, ip);
    await countAttempt(context.db, context, accountThrottles.resetAttempts, [emailKey]);
  }
  if (!(await findAccountByToken(context.db, context, token))) throw createWrongCodeError();
  return token;
}
