import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { listCampusReports } from './campus-reports';

const MAX_SUMMARY_COUNT = 50;
const MAX_REPORT_COUNT = 100;

function selectSummaries(db: Database) {
  return db
    .selectFrom('universities')
    .selectAll()
    .select([
      sql<string[]>`array(select domain from university_domains
        where "universityId" = universities.id order by domain)`.as('domains'),
      sql<number>`(select count(*) from users
        where "universityId" = universities.id and "deletedAt" is null)`.as('studentCount'),
      sql<number>`(select count(*) from listings
        where "universityId" = universities.id and status = 'active')`.as('listingCount'),
      sql<number>`(select count(*) from conversations
        join listings on listings.id = conversations."listingId"
        where listings."universityId" = universities.id)`.as('chatCount'),
      sql<number>`(select count(*) from campus_reports
        where "universityId" = universities.id)`.as('reportCount'),
    ]);
}

export type CampusSummary = Awaited<ReturnType<typeof listCampusSummaries>>[number];

/**
 * Returns the first 50 campuses whose name or domain contains `search`: provisional ones, then
 * reported ones, then those with the most students.
 */
export function listCampusSummaries(db: Database, search = '') {
  const substring = search.trim().toLowerCase();
  return selectSummaries(db)
    .where(
      sql<boolean>`strpos(lower(name), ${substring}) > 0
        or id in (select "universityId" from university_domains where strpos(domain, ${substring}) > 0)`,
    )
    .orderBy('isProvisional', 'desc')
    .orderBy('reportCount', 'desc')
    .orderBy('studentCount', 'desc')
    .orderBy('name')
    .limit(MAX_SUMMARY_COUNT)
    .execute();
}

/** Returns the summary with the newest reports, or undefined for an unknown `universityId`. */
export async function getCampusSummary(db: Database, universityId: string) {
  const summary = await selectSummaries(db).where('id', '=', universityId).executeTakeFirst();
  if (!summary) return undefined;
  return { ...summary, reports: await listCampusReports(db, universityId, MAX_REPORT_COUNT) };
}
