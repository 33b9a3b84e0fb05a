import { campusErrors } from '@quadlet/core/campuses/errors';
import type { NewCampus } from '@quadlet/core/campuses/new-campus';
import { ProblemError } from '@quadlet/core/contract/errors';
import type { Database } from '../../db/database';
import { getRegisteredDomain } from './domains';
import { findCampusesByDomain } from './find-campuses';
import { getLocationColumns } from './location';

/** Returns the campus's id. The caller holds the catalog lock, so concurrent calls create one. */
export async function findOrCreateProvisionalCampus(
  transaction: Database,
  domain: string,
  { name, point }: NewCampus,
): Promise<string> {
  const [existingCampus] = await findCampusesByDomain(transaction, domain);
  if (existingCampus?.isProvisional) return existingCampus.id;
  if (existingCampus) throw new ProblemError(campusErrors.domainKnown);

  const { id } = await transaction
    .insertInto('universities')
    .values({ name, ...getLocationColumns(point), isProvisional: true })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('university_domains')
    .values({ domain: getRegisteredDomain(domain), universityId: id })
    .execute();
  return id;
}

/** Lets the only student of a provisional campus enter its name and pin again. */
export async function deleteUnusedProvisionalCampus(
  transaction: Database,
  universityId: string,
): Promise<void> {
  const selectReferences = (table: 'users' | 'listings') =>
    transaction.selectFrom(table).select('id').where('universityId', '=', universityId);
  await transaction
    .deleteFrom('universities')
    .where('id', '=', universityId)
    .where('isProvisional', '=', true)
    .where((eb) => eb.not(eb.exists(selectReferences('users'))))
    .where((eb) => eb.not(eb.exists(selectReferences('listings'))))
    .execute();
}
