import { accountErrors } from '@quadlet/core/accounts/errors';
import type { NewSession } from '@quadlet/core/accounts/profile';
import { ProblemError } from '@quadlet/core/contract/errors';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import type { Account } from './accounts';
import { createKnownDeviceToken } from './known-device';
import { getProfile } from './profile';
import { createSessionTokens } from './session-token';
import { insertSession } from './sessions';

export async function startSession(
  transaction: Database,
  { config, clock }: Pick<Context, 'config' | 'clock'>,
  { id, passwordHash }: Pick<Account, 'id' | 'passwordHash'>,
): Promise<NewSession> {
  // A reset, ban or deletion can commit while the password is being checked. Under the row lock,
  // it either is seen here or waits and then revokes the new session.
  const user = await transaction
    .selectFrom('users')
    .select('bannedAt')
    .where('id', '=', id)
    .where('passwordHash', '=', passwordHash)
    .forShare()
    .executeTakeFirst();
  if (!user) throw new ProblemError(accountErrors.wrongCredentials);
  if (user.bannedAt) throw new ProblemError(accountErrors.banned);

  const sessionId = await insertSession(transaction, id, clock.now());
  return {
    token: await createSessionTokens(config.SESSION_SECRET).signToken(sessionId),
    profile: await getProfile(transaction, id),
    knownDeviceToken: createKnownDeviceToken(config, { id, passwordHash }),
  };
}
