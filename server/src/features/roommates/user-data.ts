import type { UserDataStep } from '../../feature';
import { deleteRoommateProfile, findRoommateProfile } from './roommate-profiles';

export const roommateUserData: UserDataStep = {
  exportUserData: async (db, userId) => ({
    roommateProfile: await findRoommateProfile(db, userId),
  }),
  eraseUserData: deleteRoommateProfile,
};
