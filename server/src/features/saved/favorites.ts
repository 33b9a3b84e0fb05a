import { createNotFoundError } from '@quadlet/core/contract/errors';
import { PAGE_SIZE, type Page } from '@quadlet/core/contract/page';
import type { Favorite } from '@quadlet/core/saved/favorite';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { buildPage, decodeCursor, timestampKeySchema } from '../../db/cursor';
import type { Database } from '../../db/database';
import type { Viewer } from '../../http/viewer';
import { buildListingCard, selectListingCards } from '../listings/card';
import { isVisibleTo } from '../listings/visibility';
import { isBlockedBetween } from '../safety/blocked-users';

export async function addFavorite(db: Database, viewer: Viewer, listingId: string, now: Date) {
  const { priceMonthly } = await db
    .selectFrom('listings')
    .select('priceMonthly')
    .where('id', '=', listingId)
    .where(isVisibleTo(viewer))
    .executeTakeFirstOrThrow(createNotFoundError);
  await db
    .insertInto('favorites')
    .values({ userId: viewer.userId, listingId, createdAt: now, alertedPrice: priceMonthly })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function removeFavorite(db: Database, userId: string, listingId: string) {
  await db
    .deleteFrom('favorites')
    .where('userId', '=', userId)
    .where('listingId', '=', listingId)
    .execute();
}

function listFavoriteRows(db: Database, viewer: Viewer, cursor: string | undefined) {
  // Behind a block or at another campus a listing is still public, so its summary follows edits.
  const summary = sql<Favorite['summary']>`case
    when listings."universityId" = ${viewer.universityId}
      and not ${isBlockedBetween(viewer.userId, sql.ref('listings.ownerId'))}
    then listings."publicSummary" end`;
  let query = db
    .selectFrom('favorites')
    .innerJoin('listings', 'listings.id', 'favorites.listingId')
    .select(['favorites.listingId', 'favorites.createdAt', summary.as('summary')])
    .where('favorites.userId', '=', viewer.userId)
    .orderBy('favorites.createdAt', 'desc')
    .orderBy('favorites.listingId', 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    const [createdAt, listingId] = decodeCursor(cursor, timestampKeySchema);
    query = query.where(
      sql<boolean>`(favorites."createdAt", favorites."listingId") < (${createdAt}, ${listingId})`,
    );
  }
  return query.execute();
}

async function getVisibleCardsById(context: Context, viewer: Viewer, listingIds: string[]) {
  const rows = await selectListingCards(context.db, viewer.userId)
    .where((eb) => eb('listings.id', '=', eb.fn.any(sql.val(listingIds))))
    .where(isVisibleTo(viewer))
    .execute();
  return new Map(rows.map((row) => [row.id, buildListingCard(context, row)]));
}

export async function listFavorites(
  context: Context,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<Favorite>> {
  const rows = await listFavoriteRows(context.db, viewer, cursor);
  const page = buildPage(rows, PAGE_SIZE, (row) => [row.createdAt, row.listingId]);
  const listingIds = page.items.map((row) => row.listingId);
  const cardById = await getVisibleCardsById(context, viewer, listingIds);
  const items = page.items.map(({ listingId, summary }) => {
    const listing = cardById.get(listingId) ?? null;
    return { listingId, listing, summary: listing ? null : summary };
  });
  return { ...page, items };
}
