import type { ReportInput, ReportTarget } from '@quadlet/core/safety/report';
import { sql, type Selectable } from 'kysely';
import { hash } from 'node:crypto';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables/tables';
import { insertEvidencePhotos, type CollectedEvidence } from './evidence';
import { enqueueReportMails } from './mails';

type ReportContext = Pick<Context, 'config' | 'clock'>;

export type NewReport = Pick<
  Selectable<Tables['reports']>,
  'reporterId' | 'reason' | 'note' | 'deduplicationKey'
>;

export function buildDeduplicationKey(...parts: string[]): string {
  return hash('sha256', JSON.stringify(parts));
}

/** Returns the id of the target's open case, and locks it. Opens one when there is none. */
export async function openCase(
  transaction: Database,
  { targetKind, targetId }: ReportTarget,
  subjectId: string,
  now: Date,
): Promise<string> {
  const { id } = await transaction
    .insertInto('moderation_cases')
    .values({ targetKind, targetId, subjectId, openedAt: now })
    .onConflict((conflict) =>
      conflict
        .columns(['targetKind', 'targetId'])
        .where('closedAt', 'is', null)
        .doUpdateSet({ targetId }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Adds those of `reports` that are not duplicates, and mails the operators about them. */
export async function addReportsToCase(
  transaction: Database,
  { config, clock }: ReportContext,
  { caseId, reports }: { caseId: string; reports: NewReport[] },
  collected: CollectedEvidence,
): Promise<void> {
  const sharedColumns = { caseId, evidence: collected.evidence, createdAt: clock.now() };
  const insertedReports = await transaction
    .insertInto('reports')
    .values(reports.map((report) => ({ ...report, ...sharedColumns })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('reason')
    .execute();
  if (insertedReports.length === 0) return;

  await insertEvidencePhotos(transaction, caseId, collected);
  const { targetKind } = await transaction
    .updateTable('moderation_cases')
    .set({
      reporterCount: sql`(select count(distinct "reporterId") from reports where "caseId" = ${caseId})`,
    })
    .where('id', '=', caseId)
    .returning('targetKind')
    .executeTakeFirstOrThrow();
  const reasons = insertedReports.map(({ reason }) => reason);
  await enqueueReportMails(transaction, config, { caseId, targetKind, reasons });
}

/** Files a student's report. Sending the same one again, as a retry does, adds nothing. */
export async function fileReport(
  transaction: Database,
  context: ReportContext,
  { reporterId, reason, note, ...target }: ReportInput & { reporterId: string },
  collected: CollectedEvidence,
): Promise<void> {
  const caseId = await openCase(transaction, target, collected.authorId, context.clock.now());
  const deduplicationKey = buildDeduplicationKey(caseId, reporterId, reason, note);
  const reports = [{ reporterId, reason, note, deduplicationKey }];
  await addReportsToCase(transaction, context, { caseId, reports }, collected);
}
