import type { RoommateProfile } from '@quadlet/core/roommates/roommate-profile';
import type { Database } from '../../db/database';
import type { Viewer } from '../../http/viewer';
import { isBlockedBetween } from '../safety/blocked-users';

export async function findRoommateProfile(
  db: Database,
  userId: string,
): Promise<RoommateProfile | null> {
  const profile = await db
    .selectFrom('roommate_profiles')
    .select(['bio', 'year', 'answers', 'dealBreakers'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return profile ?? null;
}

/** Call under `withStudentLock`, so that a concurrent edit of a listing cannot copy old habits. */
export async function saveRoommateProfile(
  db: Database,
  userId: string,
  profile: RoommateProfile,
): Promise<void> {
  await db
    .insertInto('roommate_profiles')
    .values({ userId, ...profile })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(profile))
    .execute();
}

/** Needs the same lock as `saveRoommateProfile`. */
export async function deleteRoommateProfile(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('roommate_profiles').where('userId', '=', userId).execute();
}

/** Finds a student on the viewer's campus who is not banned, deleted or blocked. */
export function findVisibleStudent(db: Database, viewer: Viewer, userId: string) {
  return db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', userId)
    .where('universityId', '=', viewer.universityId)
    .where('bannedAt', 'is', null)
    .where('deletedAt', 'is', null)
    .where((eb) => eb.not(isBlockedBetween(viewer.userId, eb.ref('users.id'))))
    .executeTakeFirst();
}
