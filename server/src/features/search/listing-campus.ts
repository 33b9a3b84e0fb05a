import { getDateInTimeZone, type CalendarDate } from '@quadlet/core/dates';
import type { Database } from '../../db/database';

export interface ListingCampus {
  universityId: string;
  today: CalendarDate;
}

/** Returns what `isVisibleTo` needs in a job, which has no viewer. */
export async function findListingCampus(
  db: Database,
  listingId: string,
  now: Date,
): Promise<ListingCampus | null> {
  const campus = await db
    .selectFrom('listings')
    .innerJoin('universities', 'universities.id', 'listings.universityId')
    .select(['listings.universityId', 'universities.timeZone'])
    .where('listings.id', '=', listingId)
    .executeTakeFirst();
  if (!campus) return null;
  return { universityId: campus.universityId, today: getDateInTimeZone(now, campus.timeZone) };
}
