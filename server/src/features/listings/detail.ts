import { createNotFoundError } from '@quadlet/core/contract/errors';
import type { ListingDetail } from '@quadlet/core/listings/detail';
import { getEffectiveStatus } from '@quadlet/core/listings/status';
import { sql, type NotNull } from 'kysely';
import type { Context } from '../../context';
import { prepareQuery, type BindParameter } from '../../db/prepared-query';
import type { Viewer } from '../../http/viewer';
import { buildPhoto, listPhotos } from '../photos/photo-set';
import { buildListingCard, selectListingCards } from './card';
import { bindViewer, isVisibleTo } from './visibility';

const selectDetail = prepareQuery((db, bind: BindParameter<Viewer & { listingId: string }>) => {
  const viewer = bindViewer(bind);
  const isOwnPublishedListing = sql<boolean>`(listings."ownerId" = ${viewer.userId}
    and listings.status not in ('draft', 'removed'))`;

  return selectListingCards(db, viewer.userId)
    .innerJoin('users as poster', 'poster.id', 'listings.ownerId')
    .select([
      'listings.universityId',
      'listings.status',
      'listings.hiddenReason',
      'listings.description',
      'listings.deposit',
      'listings.amenities',
      'listings.landlordAgreed',
      'listings.approxLat',
      'listings.approxLon',
      'listings.onBehalfOf',
      'listings.onBehalfName',
      'listings.photoCount',
      'listings.createdAt',
      'listings.updatedAt',
      'listings.confirmedAt',
      'poster.displayName as posterName',
      'poster.createdAt as posterJoinedAt',
    ])
    .where('listings.id', '=', bind('listingId'))
    .where((eb) => eb.or([isVisibleTo(viewer), isOwnPublishedListing]))
    .$narrowType<{ approxLat: NotNull; approxLon: NotNull; confirmedAt: NotNull }>();
});

export async function getListingDetail(
  context: Context,
  viewer: Viewer,
  listingId: string,
): Promise<ListingDetail> {
  const [row] = await selectDetail(context.db, { ...viewer, listingId });
  if (!row) throw createNotFoundError();
  const photos = await listPhotos(context.db, { listingId });
  return {
    ...row,
    ...buildListingCard(context, row),
    status: getEffectiveStatus(row, viewer.today),
    photos: photos.map((photo) => buildPhoto(context, photo)),
    poster: { id: row.ownerId, displayName: row.posterName, joinedAt: row.posterJoinedAt },
  };
}
