import { createFieldError, createNotFoundError } from '@quadlet/core/contract/errors';
import type { Point } from '@quadlet/core/geo';
import type { Updateable } from 'kysely';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables/tables';
import { lockCatalog } from './catalog-lock';
import { buildDistanceMeters, getLocationColumns } from './location';

/** The tables, besides listings and university_domains, that have a foreign key to a campus. */
export const REASSIGNED_TABLES = ['users', 'university_sources', 'campus_reports'] as const;

function lockCampus(transaction: Database, universityId: string) {
  return transaction
    .selectFrom('universities')
    .selectAll()
    .where('id', '=', universityId)
    .forUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}

async function updateCampus(
  db: Database,
  universityId: string,
  columns: Updateable<Tables['universities']>,
): Promise<void> {
  await db
    .updateTable('universities')
    .set(columns)
    .where('id', '=', universityId)
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function approveCampus(db: Database, universityId: string): Promise<void> {
  return updateCampus(db, universityId, { isProvisional: false });
}

/** `name` must be the output of `campusNameSchema`. */
export function renameCampus(db: Database, universityId: string, name: string): Promise<void> {
  return updateCampus(db, universityId, { name });
}

export async function dismissCampusReports(db: Database, universityId: string): Promise<void> {
  await db.deleteFrom('campus_reports').where('universityId', '=', universityId).execute();
}

/** Also updates the time zone and each listing's distance. */
export async function moveCampus(
  transaction: Database,
  universityId: string,
  point: Point,
): Promise<void> {
  await lockCampus(transaction, universityId);
  await updateCampus(transaction, universityId, getLocationColumns(point));
  await transaction
    .updateTable('listings')
    .set({ distanceMeters: buildDistanceMeters(point) })
    .where('universityId', '=', universityId)
    .execute();
}

/** `domain` must be the output of `eduDomainSchema`. */
export async function addCampusDomain(
  transaction: Database,
  universityId: string,
  domain: string,
): Promise<void> {
  await lockCampus(transaction, universityId);
  await transaction
    .insertInto('university_domains')
    .values({ domain, universityId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Moves everything of `sourceId` to `targetId`, which keeps its name and pin, and deletes it. */
export async function mergeCampuses(
  transaction: Database,
  { sourceId, targetId }: { sourceId: string; targetId: string },
): Promise<void> {
  if (sourceId === targetId) throw createFieldError({ targetId: 'Choose a different campus' });
  await lockCatalog(transaction);
  // Students come before campuses, as in `withStudentLock`. The opposite order would deadlock.
  await transaction
    .selectFrom('users')
    .select('id')
    .where('universityId', '=', sourceId)
    .forNoKeyUpdate()
    .execute();
  await lockCampus(transaction, sourceId);
  const target = await lockCampus(transaction, targetId);

  for (const table of REASSIGNED_TABLES) {
    await transaction
      .updateTable(table)
      .set({ universityId: targetId })
      .where('universityId', '=', sourceId)
      .execute();
  }
  await transaction
    .updateTable('listings')
    .set({ universityId: targetId, distanceMeters: buildDistanceMeters(target) })
    .where('universityId', '=', sourceId)
    .execute();

  const sourceDomains = await transaction
    .selectFrom('university_domains')
    .select('domain')
    .where('universityId', '=', sourceId)
    .execute();
  for (const { domain } of sourceDomains) await addCampusDomain(transaction, targetId, domain);
  await transaction.deleteFrom('universities').where('id', '=', sourceId).execute();
}
