import { getEmailKey } from '@quadlet/core/accounts/email';
import { accountErrors } from '@quadlet/core/accounts/errors';
import type { SignInInput } from '@quadlet/core/accounts/inputs';
import { createFieldError, ProblemError } from '@quadlet/core/contract/errors';
import { dictionary } from '@zxcvbn-ts/language-common';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { findAccount, findVerifiedAccount, selectAccounts, type Account } from './accounts';
import { readKnownDeviceId } from './known-device';
import { verifyPassword } from './password';
import {
  accountThrottles,
  countAttempt,
  countPublicRequest,
  getNetwork,
  resetAttempts,
} from './throttles';

/** Bounds the Argon2 work of one sign-in. */
const MAX_CHECKED_SIGN_UPS = 3;

export function createWrongPasswordError(): ProblemError {
  return createFieldError({ password: 'Wrong password' });
}

export function assertUncommonPassword(password: string, fieldName: string): void {
  if (dictionary['passwords-common'].includes(password.toLowerCase())) {
    throw createFieldError({ [fieldName]: 'That password is too easy to guess. Choose another' });
  }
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

/**
 * A known device has its own counter, which no other caller can exhaust. Unknown devices share
 * counters, narrowest first, so that one network cannot exhaust the limit of the address.
 */
function getSignInCounters(emailKey: string, ip: string, knownDeviceId: string | null) {
  if (knownDeviceId !== null) {
    return [{ throttle: accountThrottles.passwordAttempts, subject: [knownDeviceId] }];
  }
  return [
    { throttle: accountThrottles.signInBurst, subject: [emailKey, getNetwork(ip)] },
    { throttle: accountThrottles.signInsPerAddressAndNetwork, subject: [emailKey, getNetwork(ip)] },
    { throttle: accountThrottles.signInsPerAddress, subject: [emailKey] },
  ];
}

/** Returns the verified account or the unverified sign-up that the credentials belong to. */
export async function requireCredentials(
  context: Context,
  { email, password, knownDeviceToken }: SignInInput,
  ip: string,
): Promise<Account> {
  const { config, db } = context;
  const emailKey = getEmailKey(email);
  const account = await findVerifiedAccount(db, emailKey);
  const knownDeviceId = account ? readKnownDeviceId(config, account, knownDeviceToken) : null;

  if (knownDeviceId === null) await countPublicRequest(context, ip);
  const counters = getSignInCounters(emailKey, ip, knownDeviceId);
  for (const { throttle, subject } of counters) await countAttempt(db, context, throttle, subject);

  const isCorrect = await verifyPassword(account?.passwordHash, password);
  if (account && isCorrect) {
    for (const { throttle, subject } of counters) await resetAttempts(context, throttle, subject);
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
  await resetAttempts(context, accountThrottles.passwordAttempts, [userId]);
  return account;
}
