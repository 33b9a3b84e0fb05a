import { DELETED_USER_NAME } from '@quadlet/core/accounts/inputs';
import type { Context } from '../../context';
import type { UserDataStep } from '../../feature';
import { enqueueMail } from '../../mail/send-mail-job';
import { deleteTokens } from './account-tokens';
import { findAccount } from './accounts';
import { lockUser } from './lock-user';
import { composeAccountDeletedMail } from './mails';
import { revokeSessions } from './sessions';

const scrubbedColumns = {
  email: '',
  emailKey: '',
  passwordHash: '',
  displayName: DELETED_USER_NAME,
  universityId: null,
};

/** Runs each feature's erase step, then scrubs the row, which stays for the chats that name it. */
export async function deleteAccount(
  { db, clock }: Context,
  userDataSteps: UserDataStep[],
  userId: string,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const account = await findAccount(transaction, userId);
    if (!account) return;

    for (const step of userDataSteps) await step.eraseUserData(transaction, userId);
    await revokeSessions(transaction, userId);
    await deleteTokens(transaction, userId);
    await transaction
      .updateTable('users')
      .set({ ...scrubbedColumns, deletedAt: clock.now() })
      .where('id', '=', userId)
      .execute();
    if (account.emailVerified) {
      await enqueueMail(transaction, composeAccountDeletedMail(account.email));
    }
  });
}
