import { getEmailKey } from '@quadlet/core/accounts/email';
import { accountErrors } from '@quadlet/core/accounts/errors';
import type { Credentials } from '@quadlet/core/accounts/inputs';
import { createFieldError, ProblemError } from '@quadlet/core/contract/errors';
import { dictionary } from '@zxcvbn-ts/language-common';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { findAccount, findVerifiedAccount, selectAccounts, type Account } from './accounts';
import { hashPassword, verifyPassword } from './password';
import {
  accountThrottles,
  countAttempt,
  countPublicRequest,
  getNetwork,
  resetPasswordAttempts,
} from './throttles';

/** Bounds the Argon2 work of one sign-in. */
const MAX_CHECKED_SIGN_UPS = 3;

export function createWrongPasswordError(): ProblemError {
  return createFieldError({ password: 'Wrong password' });
}

export async function hashNewPassword(password: string, fieldName: string): Promise<string> {
  if (dictionary['passwords-common'].includes(password.toLowerCase())) {
    throw createFieldError({ [fieldName]: 'That password is too easy to guess. Choose another' });
  }
  return hashPassword(password);
}

async function findSignUpByPassword(db: Database, emailKey: string, password: string) {
  const signUps = await selectAccounts(db)
    .where('emailKey', '=', emailKey)
    .where('emailVerified', '=', false)
    .orderBy('createdAt', 'desc')
    .limit(MAX_CHECKED_SIGN_UPS)
    .execute();
  for (const signUp of signUps) {
    if (await verifyPassword(signUp.passwordHash, password)) return signUp;
  }
  return undefined;
}

/** Returns the verified account or the unverified sign-up that the credentials belong to. */
export async function requireCredentials(
  context: Context,
  { email, password }: Credentials,
  ip: string,
): Promise<Account> {
  const { db } = context;
  const emailKey = getEmailKey(email);
  // Counted per network, so that wrong passwords from elsewhere cannot lock the owner out.
  const throttleSubject = [emailKey, getNetwork(ip)];
  await countPublicRequest(context, ip);
  await countAttempt(db, context, accountThrottles.passwordAttempts, throttleSubject);

  const account = await findVerifiedAccount(db, emailKey);
  const isCorrect = await verifyPassword(account?.passwordHash, password);
  if (account && isCorrect) {
    await resetPasswordAttempts(context, throttleSubject);
    return account;
  }

  // Anyone can start a sign-up for any address, so a match here does not reset the attempts.
  const signUp = await findSignUpByPassword(db, emailKey, password);
  if (!signUp) throw new ProblemError(accountErrors.wrongCredentials);
  return signUp;
}

/** For a caller who has already identified `userId` with a session or a mailed token. */
export async function requirePassword(
  context: Context,
  userId: string,
  password: string,
): Promise<Account> {
  await countAttempt(context.db, context, accountThrottles.passwordAttempts, [userId]);
  const account = await findAccount(context.db, userId);
  const isCorrect = await verifyPassword(account?.passwordHash, password);
  if (!account || !isCorrect) throw createWrongPasswordError();
  await resetPasswordAttempts(context, [userId]);
  return account;
}
