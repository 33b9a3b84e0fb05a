import type { Point } from '@quadlet/core/geo';
import { sql, type Selectable } from 'kysely';
import { prepareQuery } from '../../../db/prepared-query';
import type { PlacesTables } from '../../../db/tables/places';
import type { SearchKeys } from './search-keys';

export type Place = Omit<Selectable<PlacesTables['places']>, 'sourceId' | 'searchKey'>;
export type AddressRange = PlacesTables['address_ranges'];

const MAX_PLACE_COUNT = 250;
const MAX_RANGES_PER_STREET = 16;

const placeColumns = ['id', 'kind', 'name', 'city', 'state', 'lat', 'lon', 'zipCount'] as const;
const rangeColumns = ['streetId', 'fromNumber', 'toNumber', 'side', 'zip', 'path'] as const;

/** Finds the towns, neighborhoods and ZIP codes that have one of `keys`. */
export const findLocalities = prepareQuery<{ keys: string[] }, Place>((db, bind) =>
  db
    .selectFrom('places')
    .select(placeColumns)
    .where('searchKey', '=', sql<string>`any(${bind('keys')})`)
    .where('kind', '<>', 'street'),
);

/** Finds places by key or key prefix. Of too many, those nearest to one of `origins` are kept. */
export const findPlaces = prepareQuery<SearchKeys & { origins: string[] }, Place>((db, bind) => {
  const matches = sql<Place>`(
    -- The subquery stops the planner from estimating each of about 1,000 keys.
    select * from places where "searchKey" = any(array(select unnest(${bind('keys')}::text[])))
    union
    select places.* from unnest(${bind('prefixes')}::text[]) as prefix
    cross join lateral (
      -- The offset keeps this subquery as one index scan for each prefix.
      select * from places where "searchKey" between prefix and prefix || '~' offset 0
    ) as places
  )`;
  return db
    .selectFrom(matches.as('matches'))
    .select(placeColumns)
    .where('kind', '<>', 'zip')
    .orderBy(
      sql`(select min(point(lon, lat) <-> origin) from unnest(${bind('origins')}::point[]) as origin)`,
    )
    .orderBy('zipCount', 'desc')
    .limit(sql.lit(MAX_PLACE_COUNT));
});

/** Formats `point` as a PostgreSQL point. */
export const formatOrigin = ({ lat, lon }: Point) => `(${lon},${lat})`;

/** Finds, on each street, the ranges whose numbers are closest to `houseNumber`. */
export const findNearestRanges = prepareQuery<
  { streetIds: number[]; houseNumber: number },
  AddressRange
>((db, bind) => {
  const ranges = sql<AddressRange>`(
    select ranges.* from unnest(${bind('streetIds')}::integer[]) as street(id)
    cross join lateral (
      select * from address_ranges where "streetId" = street.id
      order by greatest(
        least("fromNumber", "toNumber") - ${bind('houseNumber')},
        ${bind('houseNumber')} - greatest("fromNumber", "toNumber")
      )
      limit ${sql.lit(MAX_RANGES_PER_STREET)}
    ) as ranges
  )`;
  return db.selectFrom(ranges.as('ranges')).select(rangeColumns);
});
