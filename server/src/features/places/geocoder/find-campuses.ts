import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { prepareQuery } from '../../../db/prepared-query';
import type { Place } from './find-places';

const MAX_CAMPUS_COUNT = 30;

/** Campuses are read from their own table, so an import or a correction shows at once. */
function selectCampuses(db: Database) {
  return db
    .selectFrom('universities')
    .select(['name', 'city', 'state', 'lat', 'lon'])
    .select([
      // Above every id in `places`.
      sql<number>`hashtext(id::text) + (1::bigint << 32)`.as('id'),
      sql.lit('area' as const).as('kind'),
      // For ranking by size, 1,000 students count as one ZIP code.
      sql<number>`enrollment / 1000`.as('zipCount'),
    ])
    .where('isProvisional', '=', false)
    .limit(sql.lit(MAX_CAMPUS_COUNT));
}

export const findCampusesByName = prepareQuery<{ text: string; origin: string | null }, Place>(
  (db, bind) =>
    selectCampuses(db)
      .where(sql<boolean>`${bind('text')} <% name`)
      .orderBy(sql`${bind('text')} <<-> name`)
      .orderBy(sql`point(lon, lat) <-> ${bind('origin')}::point`),
);

/** A campus's short name is usually its mail domain, as in "ucla". */
export const findCampusesByShortName = prepareQuery<{ text: string }, Place>((db, bind) =>
  selectCampuses(db)
    .innerJoin('university_domains', 'universityId', 'id')
    .where('domain', '=', sql<string>`${bind('text')} || '.edu'`),
);

/** Matches the form "uc berkeley": the leading initials of the name, then its last words. */
export const findCampusesByInitials = prepareQuery<{ initials: string; suffix: string }, Place>(
  (db, bind) =>
    selectCampuses(db)
      .where(sql<boolean>`name ilike '%' || ${bind('suffix')}`)
      .where(
        sql<boolean>`regexp_replace(name, '[^A-Z]', '', 'g') ilike ${bind('initials')} || '_%'`,
      ),
);
