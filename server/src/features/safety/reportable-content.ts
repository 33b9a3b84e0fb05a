import { createNotFoundError } from '@quadlet/core/contract/errors';
import { listingTypeLabels, spaceKindLabels } from '@quadlet/core/listings/attributes';
import { formatBathrooms, formatBedrooms, formatMonthlyPrice } from '@quadlet/core/listings/format';
import type { ReportTarget } from '@quadlet/core/safety/report';
import type { Database } from '../../db/database';
import type { Viewer } from '../../http/viewer';
import type { ListingRow } from '../listings/own-listing';
import { listPhotos } from '../photos/photo-set';
import { findRoommateProfile } from '../roommates/roommate-profiles';
import { requireCampusMember } from './campus-member';
import type { ContentSnapshot } from './evidence';
import { formatTimestamp } from './format-timestamp';

/** Leaves out the address and the true point, which are for the owner only. */
export async function snapshotListing(db: Database, listing: ListingRow): Promise<ContentSnapshot> {
  const { priceMonthly, bedrooms, bathrooms, availableFrom, availableTo, onBehalfName } = listing;
  const facts = [
    listingTypeLabels[listing.type],
    listing.needsRoom ? 'Needs a room' : spaceKindLabels[listing.space],
    priceMonthly !== null && formatMonthlyPrice(priceMonthly),
    bedrooms !== null && formatBedrooms(bedrooms),
    bathrooms !== null && formatBathrooms(bathrooms),
    availableFrom !== null && `${availableFrom} – ${availableTo ?? 'open-ended'}`,
    onBehalfName !== null && `On behalf of ${onBehalfName}`,
  ];
  const photos = await listPhotos(db, { listingId: listing.id });
  return {
    authorId: listing.ownerId,
    title: listing.title,
    text: listing.description,
    facts: facts.filter((fact) => fact !== false),
    photos: photos.map(({ id }, index) => ({
      listingId: listing.id,
      photoId: id,
      caption: `Photo ${index + 1}`,
    })),
  };
}

/** A listing stays reportable after it is paused or its poster is blocked. */
async function requireListing(db: Database, viewer: Viewer, listingId: string) {
  const listing = await db
    .selectFrom('listings')
    .selectAll()
    .where('id', '=', listingId)
    .where('universityId', '=', viewer.universityId)
    .where('publishedAt', 'is not', null)
    .executeTakeFirstOrThrow(createNotFoundError);
  return snapshotListing(db, listing);
}

async function requireUser(db: Database, viewer: Viewer, userId: string) {
  const { displayName } = await requireCampusMember(db, viewer, userId);
  const profile = await findRoommateProfile(db, userId);
  return { authorId: userId, title: displayName, text: profile?.bio ?? '', facts: [], photos: [] };
}

async function requireMessage(db: Database, viewer: Viewer, messageId: string) {
  const { senderId, text, sentAt } = await db
    .selectFrom('messages')
    .innerJoin('conversation_members as member', 'member.conversationId', 'messages.conversationId')
    .select(['senderId', 'text', 'sentAt'])
    .where('messages.id', '=', messageId)
    .where('member.userId', '=', viewer.userId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const facts = [`Sent ${formatTimestamp(sentAt)}`];
  return { authorId: senderId, title: '', text, facts, photos: [] };
}

const loadersByTargetKind = { listing: requireListing, user: requireUser, message: requireMessage };

/** Returns the target as it is now. Throws `not_found` unless `viewer` could have seen it. */
export function requireReportableContent(
  db: Database,
  viewer: Viewer,
  { targetKind, targetId }: ReportTarget,
): Promise<ContentSnapshot> {
  return loadersByTargetKind[targetKind](db, viewer, targetId);
}
