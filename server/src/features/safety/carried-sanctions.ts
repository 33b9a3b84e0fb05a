import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { signValue } from '../../signature';

type SecretContext = Pick<Context, 'config'>;

function hashEmailKey({ config }: SecretContext, emailKey: string): string {
  return signValue(config.SESSION_SECRET, 'carried-sanction', emailKey);
}

/** Selects the users who are banned or are the subject of an open case. */
function selectSanctionedUsers(db: Database) {
  const openCaseSubjectIds = db
    .selectFrom('moderation_cases')
    .select('subjectId')
    .where('closedAt', 'is', null);
  return db
    .selectFrom('users')
    .where((eb) => eb('bannedAt', 'is not', null).or('id', 'in', openCaseSubjectIds));
}

/** Call before the user row is scrubbed. Stores nothing without a ban or an open case. */
export async function recordCarriedSanctions(
  transaction: Database,
  context: SecretContext,
  userId: string,
): Promise<void> {
  const user = await selectSanctionedUsers(transaction)
    .select('emailKey')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user) return;
  await transaction
    .insertInto('carried_sanctions')
    .values({ emailHash: hashEmailKey(context, user.emailKey), deletedUserId: userId })
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet({ deletedUserId: userId }))
    .execute();
}

/** Moves the ban and the open cases of a deleted account with the same address to `userId`. */
export async function applyCarriedSanctions(
  transaction: Database,
  context: SecretContext,
  { userId, emailKey }: { userId: string; emailKey: string },
): Promise<{ isBanned: boolean }> {
  const sanction = await transaction
    .deleteFrom('carried_sanctions')
    .using('users')
    .whereRef('users.id', '=', 'deletedUserId')
    .where('emailHash', '=', hashEmailKey(context, emailKey))
    .returning(['deletedUserId', 'users.bannedAt'])
    .executeTakeFirst();
  if (!sanction) return { isBanned: false };

  const { deletedUserId, bannedAt } = sanction;
  await transaction
    .updateTable('moderation_cases')
    .set({ subjectId: userId })
    .where('subjectId', '=', deletedUserId)
    // The closed cases explain a ban, so they move with one.
    .$if(bannedAt === null, (query) => query.where('closedAt', 'is', null))
    .execute();
  const updateUsers = transaction.updateTable('users');
  await updateUsers.set({ bannedAt }).where('id', '=', userId).execute();
  await updateUsers.set({ bannedAt: null }).where('id', '=', deletedUserId).execute();
  return { isBanned: bannedAt !== null };
}

/** Deletes each hash whose ban was lifted and whose cases are all closed. */
export async function deleteLiftedSanctions(db: Database): Promise<void> {
  await db
    .deleteFrom('carried_sanctions')
    .where('deletedUserId', 'not in', selectSanctionedUsers(db).select('id'))
    .execute();
}
