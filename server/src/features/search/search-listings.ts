import { PAGE_SIZE, type Page } from '@quadlet/core/contract/page';
import type { ListingCard } from '@quadlet/core/listings/card';
import type { ListingFilter } from '@quadlet/core/search/filter';
import type { SearchResult } from '@quadlet/core/search/results';
import type { ListingSort } from '@quadlet/core/search/sort';
import type { Context } from '../../context';
import { buildPage, decodeCursor } from '../../db/cursor';
import type { Database } from '../../db/database';
import type { Viewer } from '../../http/viewer';
import { buildListingCard } from '../listings/card';
import { getFitsByUserId } from '../roommates/fit';
import { resolveOrdering } from './ordering';
import { listPageRows } from './page-query';

type SearchRequest = ListingFilter & { sort: ListingSort; cursor?: string };

async function addFits(db: Database, viewerId: string, cards: ListingCard[]) {
  const ownerIds = cards.filter(({ type }) => type === 'roommate').map(({ ownerId }) => ownerId);
  const fitByUserId = await getFitsByUserId(db, viewerId, ownerIds);
  return cards.map((card) =>
    card.type === 'roommate' ? { ...card, fit: fitByUserId.get(card.ownerId) } : card,
  );
}

export async function searchListings(
  context: Context,
  viewer: Viewer,
  { sort, cursor, ...filter }: SearchRequest,
): Promise<Page<SearchResult>> {
  const { db } = context;
  const ordering = await resolveOrdering(db, viewer.userId, sort, filter);
  const position = cursor ? decodeCursor(cursor, ordering.positionSchema) : undefined;
  const rows = await listPageRows(db, viewer, filter, ordering, position);
  const page = buildPage(rows, PAGE_SIZE, ({ sortValue, id }) => ({ sortValue, listingId: id }));

  const now = context.clock.now();
  const cards = page.items.map((row) => buildListingCard(context, row, now));
  const isRoommateSearch = sort === 'roommateFit' || filter.types?.includes('roommate');
  return { ...page, items: isRoommateSearch ? await addFits(db, viewer.userId, cards) : cards };
}
