import type { UserDataStep } from '../../feature';

export const savedUserData: UserDataStep = {
  async exportUserData(db, userId) {
    const favorites = await db
      .selectFrom('favorites')
      .select(['listingId', 'alertedPrice', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('createdAt')
      .execute();
    return { favorites };
  },
  async eraseUserData(transaction, userId) {
    await transaction.deleteFrom('favorites').where('userId', '=', userId).execute();
  },
};
