import { PAGE_SIZE, type Page } from '@quadlet/core/contract/page';
import { BLANK_DRAFT_VERSION, type OwnListingSummary } from '@quadlet/core/listings/own-listing';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { buildPage, decodeCursor, timestampKeySchema } from '../../db/cursor';
import type { Viewer } from '../../http/viewer';
import { buildPhotoUrl } from '../photos/photo-url';
import { getOwnerStatus, type ListingRow } from './own-listing';

const saveCount = sql<number>`(select count(*) from favorites where "listingId" = listings.id)`;
/** A conversation with no message yet is hidden from the poster, so it is not an enquiry. */
const enquiryCount = sql<number>`(select count(*) from conversations
  where "listingId" = listings.id and "lastSequence" > 0)`;

function buildCoverPhoto(context: Context, { id, coverPhotoId, coverBlurhash }: ListingRow) {
  if (coverPhotoId === null || coverBlurhash === null) return null;
  const url = buildPhotoUrl(context, { listingId: id, photoId: coverPhotoId }, 'card');
  return { url, blurhash: coverBlurhash };
}

export async function listOwnListings(
  context: Context,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<OwnListingSummary>> {
  let query = context.db
    .selectFrom('listings')
    .selectAll()
    .select([saveCount.as('saveCount'), enquiryCount.as('enquiryCount')])
    .where('ownerId', '=', viewer.userId)
    .where('status', '<>', 'removed')
    .where('version', '<>', BLANK_DRAFT_VERSION)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor !== undefined) {
    const [createdAt, id] = decodeCursor(cursor, timestampKeySchema);
    query = query.where(sql<boolean>`("createdAt", id) < (${createdAt}, ${id})`);
  }

  const page = buildPage(await query.execute(), PAGE_SIZE, (row) => [row.createdAt, row.id]);
  const items = page.items.map((row) => ({
    ...row,
    ...getOwnerStatus(row, viewer.today),
    coverPhoto: buildCoverPhoto(context, row),
  }));
  return { ...page, items };
}
