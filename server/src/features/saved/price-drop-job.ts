import { formatDollars, formatMonthlyPrice } from '@quadlet/core/listings/format';
import type { PushNotification } from '@quadlet/core/notifications/notification';
import { sql, type NotNull } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { createJobHandler, enqueueJob, type Job, type JobHandler } from '../../jobs/job';
import { isVisibleTo } from '../listings/visibility';
import { enqueueNotifications } from '../notifications/notification-job';
import { findListingCampus, type ListingCampus } from '../search/listing-campus';

interface PriceChange {
  listingId: string;
  previousPrice: number;
}

const priceDropJob: Job<PriceChange> = {
  name: 'push_price_drop',
  payloadSchema: z.object({ listingId: z.string(), previousPrice: z.number() }),
};

/** Call in the transaction that changes the price. Nothing is pushed unless it is now lower. */
export function enqueuePriceDropAlert(transaction: Database, change: PriceChange): Promise<void> {
  return enqueueJob(transaction, priceDropJob, change);
}

/** Records the price on each favorite, so that a retry, or a rise and a drop back, is silent. */
function markFavoritesAlerted(transaction: Database, change: PriceChange, campus: ListingCampus) {
  const threshold = sql<number>`least(favorites."alertedPrice", ${change.previousPrice})`;
  return transaction
    .updateTable('favorites')
    .from('listings')
    .set((eb) => ({ alertedPrice: eb.ref('listings.priceMonthly') }))
    .whereRef('listings.id', '=', 'favorites.listingId')
    .where('listings.id', '=', change.listingId)
    .where('listings.priceMonthly', '<', threshold)
    .whereRef('favorites.userId', '<>', 'listings.ownerId')
    .where(isVisibleTo({ ...campus, userId: sql.ref('favorites.userId') }))
    .returning(['favorites.userId', 'listings.title', 'listings.priceMonthly'])
    .$narrowType<{ priceMonthly: NotNull }>()
    .execute();
}

function buildNotification(
  { title, priceMonthly }: { title: string; priceMonthly: number },
  { listingId, previousPrice }: PriceChange,
): PushNotification {
  return {
    title: 'Price drop on a saved listing',
    body: `${title} is now ${formatMonthlyPrice(priceMonthly)}, down from ${formatDollars(previousPrice)}`,
    link: { screen: 'listing', id: listingId },
  };
}

async function pushPriceDrop(transaction: Database, change: PriceChange, now: Date): Promise<void> {
  const campus = await findListingCampus(transaction, change.listingId, now);
  if (!campus) return;
  const favorites = await markFavoritesAlerted(transaction, change, campus);
  await enqueueNotifications(
    transaction,
    favorites.map(({ userId, ...listing }) => ({
      userId,
      kind: 'price_drop',
      notification: buildNotification(listing, change),
    })),
  );
}

export function createPriceDropHandler({ db, clock }: Context): JobHandler {
  return createJobHandler(priceDropJob, (change) =>
    db.transaction().execute((transaction) => pushPriceDrop(transaction, change, clock.now())),
  );
}
