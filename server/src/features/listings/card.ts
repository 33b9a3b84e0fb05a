import { METERS_PER_MILE } from '@quadlet/core/geo';
import type { ListingCard } from '@quadlet/core/listings/card';
import { isListingStale } from '@quadlet/core/listings/freshness';
import { sql, type Expression, type InferResult, type NotNull } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { buildPhotoUrl } from '../photos/photo-url';

/** Selects the card columns of published listings. The caller adds `isVisibleTo`. */
export function selectListingCards(db: Database, viewerId: string | Expression<string>) {
  return db
    .selectFrom('listings')
    .select([
      'listings.id',
      'listings.ownerId',
      'listings.type',
      'listings.needsRoom',
      'listings.space',
      'listings.title',
      'listings.priceMonthly',
      'listings.utilitiesIncluded',
      'listings.utilitiesMonthly',
      'listings.bedrooms',
      'listings.bathrooms',
      'listings.availableFrom',
      'listings.availableTo',
      'listings.distanceMeters',
      'listings.coverPhotoId',
      'listings.coverBlurhash',
      'listings.confirmationRequestedAt',
      sql<string | null>`case when listings."needsRoom"
        then (select "displayName" from users where users.id = listings."ownerId") end`.as(
        'seekerName',
      ),
      sql<boolean>`exists (select from favorites
        where favorites."userId" = ${viewerId} and favorites."listingId" = listings.id)`.as(
        'isSaved',
      ),
    ])
    .$narrowType<{
      priceMonthly: NotNull;
      availableFrom: NotNull;
      distanceMeters: NotNull;
      coverPhotoId: NotNull;
      coverBlurhash: NotNull;
    }>();
}

type ListingCardRow = InferResult<ReturnType<typeof selectListingCards>>[number];

/** Names each field, because spreading `row` would take a twentieth of a Browse request's time. */
export function buildListingCard(
  context: Context,
  row: ListingCardRow,
  now = context.clock.now(),
): ListingCard {
  const coverPhoto = { listingId: row.id, photoId: row.coverPhotoId };
  return {
    id: row.id,
    ownerId: row.ownerId,
    type: row.type,
    needsRoom: row.needsRoom,
    seekerName: row.seekerName,
    space: row.space,
    title: row.title,
    priceMonthly: row.priceMonthly,
    utilitiesIncluded: row.utilitiesIncluded,
    utilitiesMonthly: row.utilitiesMonthly,
    bedrooms: row.bedrooms,
    bathrooms: row.bathrooms,
    availableFrom: row.availableFrom,
    availableTo: row.availableTo,
    distanceMiles: Math.round((row.distanceMeters / METERS_PER_MILE) * 10) / 10,
    coverPhoto: {
      url: buildPhotoUrl(context, coverPhoto, 'card', now),
      blurhash: row.coverBlurhash,
    },
    isStale: isListingStale(row.confirmationRequestedAt, now),
    isSaved: row.isSaved,
  };
}
