import type {
  Conversation,
  ConversationListing,
  Restriction,
} from '@quadlet/core/chat/conversation';
import { sql, type InferResult, type NotNull } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { isActiveOn, isVisibleTo, type ViewerOperands } from '../listings/visibility';
import { buildPhotoUrl } from '../photos/photo-url';
import { isRestricted } from './restriction';

function buildAvailability(viewer: ViewerOperands) {
  return sql<ConversationListing['availability']>`case
    when ${isVisibleTo(viewer)} then 'active'
    when listings.status in ('rented', 'removed') then listings.status
    when not ${isActiveOn(viewer.today)} then 'paused'
    else 'unavailable' end`;
}

function buildRestriction({ userId }: ViewerOperands) {
  return sql<Restriction | null>`case
    when not ${isRestricted} then null
    when other."deletedAt" is not null then 'deleted'
    when exists (select from blocks where "blockerId" = ${userId} and "blockedId" = other.id) then 'blocked'
    else 'unavailable' end`;
}

/** Selects the conversations that `viewer` may see. */
export function selectConversations(db: Database, viewer: ViewerOperands) {
  const isSeeker = sql<boolean>`conversations."seekerId" = member."userId"`;
  const otherUserId = sql<string>`case when ${isSeeker}
    then conversations."posterId" else conversations."seekerId" end`;
  return db
    .selectFrom('conversation_members as member')
    .innerJoin('conversations', 'conversations.id', 'member.conversationId')
    .innerJoin('listings', 'listings.id', 'conversations.listingId')
    .innerJoin('users as other', (join) => join.on('other.id', '=', otherUserId))
    .select((eb) => [
      'conversations.id',
      'conversations.listingId',
      'member.lastActivityAt',
      'member.unreadCount',
      'member.isMuted',
      'member.isArchived',
      'listings.publicSummary',
      'listings.needsRoom',
      'listings.coverPhotoId',
      'other.id as otherUserId',
      'other.displayName as otherUserName',
      isSeeker.as('isSeeker'),
      buildAvailability(viewer).as('availability'),
      buildRestriction(viewer).as('restriction'),
      jsonObjectFrom(
        eb
          .selectFrom('messages')
          .select(['messages.senderId', 'messages.text'])
          .whereRef('messages.conversationId', '=', 'conversations.id')
          .whereRef('messages.sequence', '=', 'conversations.lastSequence'),
      ).as('lastMessage'),
    ])
    .where('member.userId', '=', viewer.userId)
    .where('member.lastActivityAt', 'is not', null)
    .$narrowType<{ lastActivityAt: NotNull; publicSummary: NotNull }>();
}

type ConversationRow = InferResult<ReturnType<typeof selectConversations>>[number];

/** Behind a block a listing is still public, so its summary and status would follow each edit. */
const redactedListingFields = {
  availability: 'unavailable',
  title: 'Unavailable listing',
  priceMonthly: null,
  blurhash: null,
} satisfies Partial<ConversationListing>;

function buildConversationListing(context: Context, row: ConversationRow): ConversationListing {
  const { listingId, coverPhotoId, availability, publicSummary, isSeeker, restriction } = row;
  const isViewable = availability === 'active' || (!isSeeker && availability !== 'removed');
  const isRedacted = isSeeker && (restriction === 'blocked' || restriction === 'unavailable');
  const listing = {
    ...publicSummary,
    id: listingId,
    availability,
    isViewable,
    needsRoom: row.needsRoom,
    blurhash: publicSummary.coverBlurhash,
    photoUrl:
      isViewable && coverPhotoId
        ? buildPhotoUrl(context, { listingId, photoId: coverPhotoId }, 'card')
        : null,
  };
  return isRedacted ? { ...listing, ...redactedListingFields } : listing;
}

export function buildConversation(context: Context, row: ConversationRow): Conversation {
  return {
    ...row,
    role: row.isSeeker ? 'seeker' : 'poster',
    otherUser: { id: row.otherUserId, displayName: row.otherUserName },
    listing: buildConversationListing(context, row),
  };
}
