import type { Selectable } from 'kysely';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables/tables';
import { eduDomainSchema, getDomainSuffixes } from './domains';

export type Campus = Selectable<Tables['universities']>;

/** Returns the campuses of the longest known suffix of `domain`, largest first. */
export async function findCampusesByDomain(db: Database, domain: string): Promise<Campus[]> {
  const eduDomain = eduDomainSchema.safeParse(domain).data;
  if (!eduDomain) return [];

  const longestKnownSuffix = db
    .selectFrom('university_domains')
    .select('domain')
    .where('domain', 'in', getDomainSuffixes(eduDomain))
    .orderBy((eb) => eb.fn('length', ['domain']), 'desc')
    .limit(1);
  return db
    .selectFrom('universities')
    .innerJoin('university_domains', 'university_domains.universityId', 'universities.id')
    .selectAll('universities')
    .where('domain', '=', longestKnownSuffix)
    .orderBy('enrollment', 'desc')
    .orderBy('name')
    .execute();
}
