import { SECOND_MS, type CalendarDate } from '@quadlet/core/dates';
import { formatMonthlyPrice } from '@quadlet/core/listings/format';
import type { PushNotification } from '@quadlet/core/notifications/notification';
import { describeFilter } from '@quadlet/core/search/active-filters';
import type { ListingFilter } from '@quadlet/core/search/filter';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { createJobHandler, enqueueJob, type Job, type JobHandler } from '../../jobs/job';
import { isVisibleTo } from '../listings/visibility';
import { enqueueNotifications } from '../notifications/notification-job';
import { matchesSavedSearch } from './conditions';
import type { ListingCampus } from './listing-campus';

/** Listings that are published within this long of the first share one push. */
export const ALERT_GROUPING_WINDOW_MS = 4 * SECOND_MS;

const pushAlertsJob: Job<ListingCampus> = {
  name: 'push_search_alerts',
  payloadSchema: z.object({ universityId: z.string(), today: z.string() }),
};

export function enqueueAlertPushes(transaction: Database, campus: ListingCampus): Promise<void> {
  return enqueueJob(transaction, pushAlertsJob, campus, {
    delayMs: ALERT_GROUPING_WINDOW_MS,
    key: `${pushAlertsJob.name}:${campus.universityId}`,
  });
}

interface SearchAlert {
  userId: string;
  savedSearchId: string;
  filter: ListingFilter;
  listings: { id: string; title: string; priceMonthly: number }[];
}

/** Deletes the campus's pending matches, and returns those still visible, largest alert first. */
function takePendingAlerts(transaction: Database, campus: ListingCampus): Promise<SearchAlert[]> {
  return transaction
    .with('matches', (query) =>
      query
        .deleteFrom('pending_search_alerts')
        .using('listings')
        .whereRef('listings.id', '=', 'pending_search_alerts.listingId')
        .where('listings.universityId', '=', campus.universityId)
        .returning(['savedSearchId', 'listingId']),
    )
    .selectFrom('matches')
    .innerJoin('saved_searches', 'saved_searches.id', 'matches.savedSearchId')
    .innerJoin('listings', 'listings.id', 'matches.listingId')
    .select([
      'saved_searches.userId',
      'saved_searches.id as savedSearchId',
      'saved_searches.filter',
    ])
    .select(
      sql<SearchAlert['listings']>`json_agg(json_build_object(
        'id', listings.id, 'title', title, 'priceMonthly', "priceMonthly"))`.as('listings'),
    )
    .where(isVisibleTo({ ...campus, userId: sql.ref('saved_searches.userId') }))
    .where(matchesSavedSearch())
    .groupBy('saved_searches.id')
    .orderBy(sql`count(*)`, 'desc')
    .execute();
}

/** Keeps a listing that matches several of a student's searches in the first alert only. */
function removeRepeatedListings(alerts: SearchAlert[]): SearchAlert[] {
  const alertedKeys = new Set<string>();
  return alerts.map((alert) => {
    const listings = alert.listings.filter(({ id }) => !alertedKeys.has(alert.userId + id));
    for (const { id } of listings) alertedKeys.add(alert.userId + id);
    return { ...alert, listings };
  });
}

function buildNotification(alert: SearchAlert, today: CalendarDate): PushNotification {
  const [listing, ...otherListings] = alert.listings;
  if (listing && otherListings.length === 0) {
    return {
      title: 'New match for your search',
      body: `${listing.title} · ${formatMonthlyPrice(listing.priceMonthly)}`,
      link: { screen: 'listing', id: listing.id },
    };
  }
  return {
    title: `${alert.listings.length} new matches for your search`,
    body: describeFilter(alert.filter, today),
    link: { screen: 'saved-search', id: alert.savedSearchId },
  };
}

async function pushAlerts(transaction: Database, campus: ListingCampus): Promise<void> {
  const alerts = removeRepeatedListings(await takePendingAlerts(transaction, campus));
  await enqueueNotifications(
    transaction,
    alerts
      .filter((alert) => alert.listings.length > 0)
      .map((alert) => ({
        userId: alert.userId,
        kind: 'search_alert',
        notification: buildNotification(alert, campus.today),
      })),
  );
}

export function createPushAlertsHandler({ db }: Context): JobHandler {
  return createJobHandler(pushAlertsJob, (campus) =>
    db.transaction().execute((transaction) => pushAlerts(transaction, campus)),
  );
}
