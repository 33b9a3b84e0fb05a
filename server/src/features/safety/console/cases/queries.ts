import { createNotFoundError } from '@quadlet/core/contract/errors';
import { idSchema, timestampSchema } from '@quadlet/core/contract/fields';
import { sql, type InferResult } from 'kysely';
import { z } from 'zod';
import { buildPage, decodeCursor, timestampKeySchema } from '../../../../db/cursor';
import type { Database } from '../../../../db/database';
import type { CaseResolution, Evidence } from '../../../../db/tables/safety';
import type { CaseReason } from '../../labels';
import { CONSOLE_PAGE_SIZE } from '../components';

const MAX_SHOWN_REPORTS = 200;
const MAX_RELATED_CASES = 10;

const queueSortKeySchema = z.tuple([z.int32(), timestampSchema, idSchema]);

function selectCases(db: Database) {
  return db
    .selectFrom('moderation_cases as cases')
    .innerJoin('users', 'users.id', 'cases.subjectId')
    .leftJoin('universities', 'universities.id', 'users.universityId')
    .selectAll('cases')
    .select([
      'users.displayName as subjectName',
      'users.createdAt as subjectJoinedAt',
      'users.bannedAt as subjectBannedAt',
      'universities.name as campusName',
      // A ban reaches a deleted account only through the hash of its address.
      sql<boolean>`users."deletedAt" is null
        or users.id in (select "deletedUserId" from carried_sanctions)`.as('isSubjectBannable'),
      sql<CaseReason[]>`array(select distinct reason from reports where "caseId" = cases.id)`.as(
        'reasons',
      ),
      sql<Evidence>`(select evidence from reports
        where "caseId" = cases.id order by "createdAt" limit 1)`.as('firstEvidence'),
    ]);
}

export type ModerationCase = InferResult<ReturnType<typeof selectCases>>[number];

/** Lists the cases with the most reporters first, and the oldest among equals. */
export async function listOpenCases(db: Database, cursor: string | undefined) {
  const sortKey = sql`-"reporterCount", "openedAt", cases.id`;
  let query = selectCases(db)
    .where('closedAt', 'is', null)
    .orderBy(sortKey)
    .limit(CONSOLE_PAGE_SIZE + 1);
  if (cursor) {
    const previousKey = decodeCursor(cursor, queueSortKeySchema);
    query = query.where(sql<boolean>`(${sortKey}) > (${sql.join(previousKey)})`);
  }
  const rows = await query.execute();
  return buildPage(rows, CONSOLE_PAGE_SIZE, (row) => [-row.reporterCount, row.openedAt, row.id]);
}

export async function listClosedCases(db: Database, cursor: string | undefined) {
  let query = selectCases(db)
    .where('closedAt', 'is not', null)
    .orderBy('closedAt', 'desc')
    .orderBy('cases.id', 'desc')
    .limit(CONSOLE_PAGE_SIZE + 1);
  if (cursor) {
    const previousKey = decodeCursor(cursor, timestampKeySchema);
    query = query.where(sql<boolean>`("closedAt", cases.id) < (${sql.join(previousKey)})`);
  }
  return buildPage(await query.execute(), CONSOLE_PAGE_SIZE, (row) => [row.closedAt, row.id]);
}

export function requireCase(db: Database, caseId: string): Promise<ModerationCase> {
  return selectCases(db)
    .where('cases.id', '=', caseId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Lists the latest other cases about the same student. */
export function listRelatedCases(db: Database, { id, subjectId }: ModerationCase) {
  return selectCases(db)
    .where('subjectId', '=', subjectId)
    .where('cases.id', '<>', id)
    .orderBy('openedAt', 'desc')
    .limit(MAX_RELATED_CASES)
    .execute();
}

export function listCaseReports(db: Database, caseId: string) {
  return db
    .selectFrom('reports')
    .leftJoin('users', 'users.id', 'reports.reporterId')
    .select(['reason', 'note', 'evidence', 'reports.createdAt', 'displayName as reporterName'])
    .where('caseId', '=', caseId)
    .orderBy('reports.createdAt')
    .limit(MAX_SHOWN_REPORTS)
    .execute();
}

export type CaseReport = Awaited<ReturnType<typeof listCaseReports>>[number];

/** Returns undefined for a case about a person or a message. */
export async function findCaseListing(db: Database, { targetKind, targetId }: ModerationCase) {
  if (targetKind !== 'listing') return undefined;
  return db
    .selectFrom('listings')
    .select(['id', 'status', 'hiddenReason'])
    .where('id', '=', targetId)
    .executeTakeFirst();
}

export type CaseListing = NonNullable<Awaited<ReturnType<typeof findCaseListing>>>;

/** Closes the open cases that match `filter`. */
export async function closeCases(
  db: Database,
  filter: { id: string } | { subjectId: string } | { targetKind: 'listing'; targetId: string },
  resolution: CaseResolution,
  now: Date,
): Promise<void> {
  await db
    .updateTable('moderation_cases')
    .set({ resolution, closedAt: now })
    .where((eb) => eb.and(filter))
    .where('closedAt', 'is', null)
    .execute();
}
