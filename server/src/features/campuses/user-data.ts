import type { UserDataStep } from '../../feature';

export const campusUserData: UserDataStep = {
  async exportUserData(db, userId) {
    const campusReports = await db
      .selectFrom('campus_reports')
      .select(['reason', 'note', 'createdAt'])
      .where('userId', '=', userId)
      .execute();
    return { campusReports };
  },

  async eraseUserData(transaction, userId) {
    await transaction.deleteFrom('campus_reports').where('userId', '=', userId).execute();
  },
};
