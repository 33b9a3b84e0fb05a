import { campusErrors } from '@quadlet/core/campuses/errors';
import type { NewCampus } from '@quadlet/core/campuses/new-campus';
import { ProblemError } from '@quadlet/core/contract/errors';
import { getBoundingBox, getDistanceMeters, type Point } from '@quadlet/core/geo';
import type { Database } from '../../db/database';
import { getRegisteredDomain } from './domains';
import { findCampusesByDomain } from './find-campuses';
import { getLocationColumns } from './location';

const TOWN_SEARCH_RADIUS_METERS = 20_000;

/** Returns the town of the ZIP code that is nearest to `point`. */
async function findTown(db: Database, point: Point) {
  const [west, south, east, north] = getBoundingBox(point, TOWN_SEARCH_RADIUS_METERS);
  const zipCodes = await db
    .selectFrom('places')
    .select(['city', 'state', 'lat', 'lon'])
    .where('kind', '=', 'zip')
    .where((eb) => eb.between('lat', south, north).and(eb.between('lon', west, east)))
    .execute();
  const [nearest] = zipCodes.sort(
    (first, second) => getDistanceMeters(point, first) - getDistanceMeters(point, second),
  );
  return { city: nearest?.city, state: nearest?.state };
}

/** Returns the campus's id. The caller holds the catalog lock, so concurrent calls create one. */
export async function findOrCreateProvisionalCampus(
  transaction: Database,
  domain: string,
  { name, point }: NewCampus,
): Promise<string> {
  const [existingCampus] = await findCampusesByDomain(transaction, domain);
  if (existingCampus?.isProvisional) return existingCampus.id;
  if (existingCampus) throw new ProblemError(campusErrors.domainKnown);

  const town = await findTown(transaction, point);
  const { id } = await transaction
    .insertInto('universities')
    .values({ name, ...town, ...getLocationColumns(point), isProvisional: true })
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
