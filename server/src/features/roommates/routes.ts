import { createNotFoundError } from '@quadlet/core/contract/errors';
import { roommateEndpoints } from '@quadlet/core/roommates/endpoints';
import type { Context } from '../../context';
import { createRoute, type Route } from '../../http/route';
import { withStudentLock } from '../accounts/student-lock';
import { getFitsByUserId } from './fit';
import {
  deleteRoommateProfile,
  findRoommateProfile,
  findVisibleStudent,
  saveRoommateProfile,
} from './roommate-profiles';

export function createRoommateRoutes(context: Context): Route[] {
  const { db } = context;
  return [
    createRoute(roommateEndpoints.getOwnRoommateProfile, async ({ viewer }) => ({
      profile: await findRoommateProfile(db, viewer.userId),
    })),

    createRoute(roommateEndpoints.saveRoommateProfile, async ({ viewer, body }) => {
      await withStudentLock(context, viewer, (transaction, { userId }) =>
        saveRoommateProfile(transaction, userId, body),
      );
      return { profile: body };
    }),

    createRoute(roommateEndpoints.deleteRoommateProfile, ({ viewer }) =>
      withStudentLock(context, viewer, (transaction, { userId }) =>
        deleteRoommateProfile(transaction, userId),
      ),
    ),

    createRoute(roommateEndpoints.getRoommateProfile, async ({ viewer, params }) => {
      const student = await findVisibleStudent(db, viewer, params.id);
      if (!student) throw createNotFoundError();
      const profile = await findRoommateProfile(db, params.id);
      const fits = await getFitsByUserId(db, viewer.userId, [params.id]);
      return { ...student, profile, fit: fits.get(params.id) ?? null };
    }),
  ];
}
