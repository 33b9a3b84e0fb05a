import { idSchema, timestampSchema } from '@quadlet/core/contract/fields';
import type { ListingFilter } from '@quadlet/core/search/filter';
import type { ListingSort } from '@quadlet/core/search/sort';
import { getStay, type Stay } from '@quadlet/core/search/stay';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { buildFitScore } from '../roommates/fit';

type SortValue = string | number;

/** The last row of the previous page, as its cursor holds it. */
export interface PagePosition {
  sortValue: SortValue;
  listingId: string;
}

const integerPositionSchema = z.object({ sortValue: z.int32(), listingId: idSchema });
const timestampPositionSchema = z.object({
  // A batched query writes UTC as an offset.
  sortValue: z
    .string()
    .overwrite((text) => text.replace('+00:00', 'Z'))
    .pipe(timestampSchema.max(30)),
  listingId: idSchema,
});

/** Rows are ordered by `expression`, then by id in the same direction. */
export interface Ordering {
  name: ListingSort;
  expression: RawBuilder<SortValue>;
  sqlType: 'integer' | 'timestamptz';
  direction: 'asc' | 'desc';
  positionSchema: z.ZodType<PagePosition>;
  /** True when `expression` is an indexed column, and so holds no value from the request. */
  isIndexed: boolean;
}

/** Greater than any price, so that price only breaks ties between equal date fits. */
const COVERED_DAY_WEIGHT = 50_000;

function orderByColumn(name: ListingSort, column: string): Ordering {
  const expression = sql.ref<SortValue>(`listings.${column}`);
  return {
    name,
    expression,
    sqlType: 'integer',
    direction: 'asc',
    positionSchema: integerPositionSchema,
    isIndexed: true,
  };
}

function orderByScore(name: ListingSort, expression: RawBuilder<number>): Ordering {
  return {
    name,
    expression,
    sqlType: 'integer',
    direction: 'desc',
    positionSchema: integerPositionSchema,
    isIndexed: false,
  };
}

const byPrice = orderByColumn('price', 'priceMonthly');
const byDistance = orderByColumn('distance', 'distanceMeters');
export const byNewest: Ordering = {
  ...orderByColumn('newest', 'publishedAt'),
  sqlType: 'timestamptz',
  direction: 'desc',
  positionSchema: timestampPositionSchema,
};

function buildDateFitScore({ from, to }: Stay): RawBuilder<number> {
  const coveredDays = sql`least(listings."availableTo", ${to}) - greatest(listings."availableFrom", ${from})`;
  return sql`((${coveredDays}) * ${sql.lit(COVERED_DAY_WEIGHT)} - listings."priceMonthly")`;
}

export async function resolveOrdering(
  db: Database,
  viewerId: string,
  sort: ListingSort,
  filter: ListingFilter,
): Promise<Ordering> {
  switch (sort) {
    case 'newest':
      return byNewest;
    case 'price':
      return byPrice;
    case 'distance':
      return byDistance;
    case 'dateFit': {
      const stay = getStay(filter);
      return stay ? orderByScore(sort, buildDateFitScore(stay)) : byNewest;
    }
    case 'roommateFit': {
      const fitScore = await buildFitScore(db, viewerId);
      return fitScore ? orderByScore(sort, fitScore) : byNewest;
    }
  }
}
