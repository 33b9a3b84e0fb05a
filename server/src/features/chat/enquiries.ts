import { MAX_CLOSING_RECIPIENTS, type Enquiry } from '@quadlet/core/chat/endpoints';
import { createNotFoundError } from '@quadlet/core/contract/errors';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { Viewer } from '../../http/viewer';
import { isRestricted } from './restriction';
import type { ChatWriter } from './write/chat-writer';

const MAX_ENQUIRED_LISTINGS = 50;

/** Unlike `requireOwnListing`, accepts a removed listing, because its conversations remain. */
export function requirePostedListing(db: Database, userId: string, listingId: string) {
  return db
    .selectFrom('listings')
    .select('type')
    .where('id', '=', listingId)
    .where('ownerId', '=', userId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function listEnquiredListings(db: Database, ownerId: string) {
  return db
    .selectFrom('listings')
    .select(['id', 'title'])
    .where('ownerId', '=', ownerId)
    .where('status', '<>', 'removed')
    .where(
      sql<boolean>`exists (select from conversations
        where "listingId" = listings.id and "lastSequence" > 0)`,
    )
    .orderBy('publishedAt', 'desc')
    .limit(MAX_ENQUIRED_LISTINGS)
    .execute();
}

/** Lists who has written, can be written to, and has had no closing message. */
export function listWaitingEnquiries(db: Database, listingId: string): Promise<Enquiry[]> {
  return db
    .selectFrom('conversations')
    .innerJoin('users as seeker', 'seeker.id', 'conversations.seekerId')
    .leftJoin('messages as closing', 'closing.id', 'conversations.id')
    .select(['conversations.id as conversationId', 'seeker.displayName'])
    .where('conversations.listingId', '=', listingId)
    .where('conversations.lastSequence', '>', 0)
    .where('closing.id', 'is', null)
    .where((eb) => eb.not(isRestricted))
    .orderBy('conversations.createdAt')
    .limit(MAX_CLOSING_RECIPIENTS)
    .execute();
}

/** A closing message takes the id of its conversation, so a repeated request stores no second one. */
export async function sendClosingMessages(
  writer: ChatWriter,
  viewer: Viewer,
  conversationIds: string[],
  text: string,
): Promise<void> {
  await Promise.all(
    conversationIds.map((conversationId) =>
      writer.enqueueWrite({
        type: 'send',
        id: conversationId,
        conversationId,
        content: { kind: 'closing', text },
        author: { userId: viewer.userId, timeZone: viewer.campus.timeZone },
      }),
    ),
  );
}
