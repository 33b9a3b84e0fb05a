import { buildWebLink } from '@quadlet/core/links';
import { CONFIRMATION_INTERVAL_MS } from '@quadlet/core/listings/freshness';
import type { NotificationSettings } from '@quadlet/core/notifications/settings';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { createScheduledHandler, type JobHandler } from '../../jobs/job';
import { composeMail } from '../../mail/compose-mail';
import { enqueueMail } from '../../mail/send-mail-job';
import type { Mail } from '../../ports';
import { enqueueNotifications, type UserNotification } from '../notifications/notification-job';
import { applyOverrides } from '../notifications/settings';
import { isActiveOn } from './visibility';

const BATCH_SIZE = 200;

interface DueListing {
  id: string;
  title: string;
  ownerId: string;
  email: string;
  settingOverrides: Partial<NotificationSettings> | null;
}

/** A reply delays the reminder but leaves `confirmedAt`, since it may say that the place is taken. */
function hasOwnerRepliedSince(cutoff: Date): RawBuilder<boolean> {
  return sql`exists (
    select from conversations join messages on messages."conversationId" = conversations.id
    where conversations."listingId" = listings.id
      and messages."senderId" = listings."ownerId" and messages."sentAt" > ${cutoff})`;
}

/** Marks one batch as asked, so that each period of inactivity causes one reminder. */
function claimDueListings(transaction: Database, now: Date): Promise<DueListing[]> {
  const cutoff = new Date(now.getTime() - CONFIRMATION_INTERVAL_MS);
  const campusDate = sql<string>`(${now}::timestamptz at time zone universities."timeZone")::date`;
  const dueIds = transaction
    .selectFrom('listings')
    .innerJoin('universities', 'universities.id', 'listings.universityId')
    .select('listings.id')
    .where(isActiveOn(campusDate))
    // Lets the index skip the expired listings, which stay `active` and accumulate.
    .where(sql<boolean>`coalesce("availableTo", 'infinity') >= ${now}::timestamptz::date - 1`)
    .where('confirmationRequestedAt', 'is', null)
    .where('confirmedAt', '<=', cutoff.toISOString())
    .where((eb) => eb.not(hasOwnerRepliedSince(cutoff)))
    .where('hiddenReason', 'is', null)
    .where('isOwnerBanned', '=', false)
    .limit(BATCH_SIZE)
    .forNoKeyUpdate('listings')
    .skipLocked();

  return transaction
    .updateTable('listings')
    .from('users')
    .set({ confirmationRequestedAt: now })
    .whereRef('users.id', '=', 'listings.ownerId')
    .where('listings.id', 'in', dueIds)
    .returning(['listings.id', 'listings.title', 'listings.ownerId', 'users.email'])
    .returning((eb) =>
      eb
        .selectFrom('notification_settings')
        .select('overrides')
        .whereRef('userId', '=', 'users.id')
        .as('settingOverrides'),
    )
    .execute();
}

function buildReminderPush({ id, title, ownerId }: DueListing): UserNotification {
  return {
    userId: ownerId,
    kind: 'listing_reminder',
    notification: {
      title: 'Still available?',
      body: `Tap to confirm “${title}”, or to take it down.`,
      link: { screen: 'confirm-listing', id },
    },
  };
}

function composeReminderMail(publicUrl: string, { id, title, email }: DueListing): Mail {
  return composeMail({
    to: email,
    subject: 'Still available?',
    paragraphs: [
      `It's been three weeks since you updated “${title}”. Is it still available?`,
      'Without an answer in a week, students will see it marked “Not confirmed recently”.',
    ],
    action: {
      label: 'Answer in the app',
      url: buildWebLink(publicUrl, { screen: 'confirm-listing', id }),
    },
    footer:
      'To stop these emails, turn off Listing reminders in the app, under Notification settings.',
  });
}

export function createListingReminderHandler({ config, db, clock }: Context): JobHandler {
  async function enqueueReminderBatch(transaction: Database): Promise<number> {
    const listings = await claimDueListings(transaction, clock.now());
    await enqueueNotifications(transaction, listings.map(buildReminderPush));
    for (const listing of listings) {
      if (!applyOverrides(listing.settingOverrides).listingRemindersEnabled) continue;
      await enqueueMail(transaction, composeReminderMail(config.PUBLIC_URL, listing));
    }
    return listings.length;
  }

  return createScheduledHandler('send_listing_reminders', '23 * * * *', async () => {
    let listingCount;
    do {
      listingCount = await db.transaction().execute(enqueueReminderBatch);
    } while (listingCount >= BATCH_SIZE);
  });
}
