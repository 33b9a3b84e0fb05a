import type { UserDataStep } from '../../feature';
import { listSavedSearches } from './saved-searches';

export const searchUserData: UserDataStep = {
  async exportUserData(db, userId) {
    return { savedSearches: await listSavedSearches(db, userId) };
  },
  async eraseUserData(transaction, userId) {
    await transaction.deleteFrom('saved_searches').where('userId', '=', userId).execute();
  },
};
