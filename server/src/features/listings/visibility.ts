import type { CalendarDate } from '@quadlet/core/dates';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { BindParameter } from '../../db/prepared-query';
import type { Viewer } from '../../http/viewer';
import { isBlockedBetween } from '../safety/blocked-users';

/** Each member is a value, a prepared-query placeholder or a column of a joined row. */
export interface ViewerOperands {
  userId: string | Expression<string>;
  universityId: string | Expression<string>;
  today: CalendarDate | Expression<CalendarDate>;
}

export type ViewerValues = Pick<Viewer, keyof ViewerOperands>;

export function bindViewer(bind: BindParameter<ViewerValues>): ViewerOperands {
  return { userId: bind('userId'), universityId: bind('universityId'), today: bind('today') };
}

/** True for a `listings` row that is active and whose inclusive end date has not passed. */
export function isActiveOn(today: ViewerOperands['today']): RawBuilder<boolean> {
  return sql`(listings.status = 'active'
    and (listings."availableTo" is null or listings."availableTo" >= ${today}))`;
}

/** The only definition of which `listings` rows a student may see, the owner's own view aside. */
export function isVisibleTo(viewer: ViewerOperands): RawBuilder<boolean> {
  return sql`(listings."universityId" = ${viewer.universityId}
    and ${isActiveOn(viewer.today)}
    and listings."hiddenReason" is null
    and not listings."isOwnerBanned"
    and not ${isBlockedBetween(viewer.userId, sql.ref<string>('listings.ownerId'))})`;
}
