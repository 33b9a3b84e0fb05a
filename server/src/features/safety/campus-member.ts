import { createNotFoundError } from '@quadlet/core/contract/errors';
import type { Database } from '../../db/database';
import type { Viewer } from '../../http/viewer';

/** Throws `not_found` unless `userId` belongs to the campus of `viewer`. */
export function requireCampusMember(db: Database, viewer: Viewer, userId: string) {
  return db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('id', '=', userId)
    .where('universityId', '=', viewer.universityId)
    .executeTakeFirstOrThrow(createNotFoundError);
}
