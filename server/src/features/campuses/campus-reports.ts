import type { CampusReport } from '@quadlet/core/campuses/campus-report';
import type { Database } from '../../db/database';
import type { Viewer } from '../../http/viewer';

/** A student has one report for each reason, so a repeat replaces the earlier note. */
export async function saveCampusReport(
  db: Database,
  { userId, universityId }: Viewer,
  { reason, note }: CampusReport,
  now: Date,
): Promise<void> {
  const columns = { universityId, note, createdAt: now };
  await db
    .insertInto('campus_reports')
    .values({ userId, reason, ...columns })
    .onConflict((conflict) => conflict.columns(['userId', 'reason']).doUpdateSet(columns))
    .execute();
}

export function listCampusReports(db: Database, universityId: string, limit: number) {
  return db
    .selectFrom('campus_reports')
    .select(['reason', 'note', 'createdAt'])
    .where('universityId', '=', universityId)
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
}
