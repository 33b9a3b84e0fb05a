import { commonErrors, ProblemError } from '@quadlet/core/contract/errors';
import { getDateInTimeZone } from '@quadlet/core/dates';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import type { SessionViewer, Viewer } from '../../http/viewer';
import { lockUser } from './lock-user';

/**
 * Runs `write` in a transaction, serialized with the student's other writes and with a ban,
 * a deletion and a change of campus. One of those may have committed since the request was
 * authenticated, so `write` must use `student` and not the request's viewer.
 *
 * The lock order is users, universities, listings.
 */
export function withStudentLock<Result>(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  { sessionId, userId }: SessionViewer,
  write: (transaction: Database, student: Viewer) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (!user || user.bannedAt || user.deletedAt) {
      throw new ProblemError(commonErrors.unauthenticated);
    }
    const { universityId } = user;
    if (universityId === null) throw new ProblemError(commonErrors.campusUnconfirmed);

    const campus = await transaction
      .selectFrom('universities')
      .select(['lat', 'lon', 'timeZone'])
      .where('id', '=', universityId)
      .forShare()
      .executeTakeFirstOrThrow();
    const today = getDateInTimeZone(clock.now(), campus.timeZone);
    return write(transaction, { sessionId, userId, universityId, campus, today });
  });
}
