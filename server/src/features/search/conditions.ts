import type { ListingFilter } from '@quadlet/core/search/filter';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { buildColumnDefinitions } from '../../db/batched-query';
import { buildCriteria, type Criteria } from './criteria';

export type CriterionName = keyof Criteria;

export const criterionSqlTypes: Record<CriterionName, string> = {
  minPrice: 'integer',
  maxPrice: 'integer',
  minBedrooms: 'integer',
  minBathrooms: 'float8',
  types: 'text[]',
  latestStart: 'date',
  earliestEnd: 'date',
  includesRoomSeekers: 'boolean',
  spaces: 'text[]',
  amenities: 'text[]',
  utilitiesIncluded: 'boolean',
  maxMeters: 'integer',
  bbox: 'float8[]',
};

/** The only SQL definition of each filter. The list, the map, counts and alerts all use it. */
const conditions: Record<CriterionName, (value: Expression<unknown>) => RawBuilder<boolean>> = {
  minPrice: (price) => sql`listings."priceMonthly" >= ${price}`,
  maxPrice: (price) => sql`listings."priceMonthly" <= ${price}`,
  minBedrooms: (count) => sql`listings.bedrooms >= ${count}`,
  minBathrooms: (count) => sql`listings.bathrooms >= ${count}`,
  types: (types) => sql`listings.type = any(${types})`,
  latestStart: (date) => sql`listings."availableFrom" <= ${date}`,
  earliestEnd: (date) => sql`listings."availableTo" is null or listings."availableTo" >= ${date}`,
  includesRoomSeekers: (isIncluded) => sql`${isIncluded} or not listings."needsRoom"`,
  spaces: (spaces) => sql`listings.space = any(${spaces})`,
  amenities: (amenities) => sql`listings.amenities @> ${amenities}`,
  utilitiesIncluded: (isIncluded) => sql`listings."utilitiesIncluded" = ${isIncluded}`,
  maxMeters: (meters) => sql`listings."distanceMeters" <= ${meters}`,
  bbox: (bbox) => sql`listings."approxLon" between ${bbox}[1] and ${bbox}[3]
    and listings."approxLat" between ${bbox}[2] and ${bbox}[4]`,
};

// `Object.keys` widens its result to `string[]`.
export const criterionNames = Object.keys(conditions) as CriterionName[];

/** True for a `listings` row that meets each criterion in `names` whose operand is not null. */
export function matchesCriteria(
  names: CriterionName[],
  getOperand: (name: CriterionName) => Expression<unknown>,
): RawBuilder<boolean> {
  const predicates = names.map((name) => {
    const value = sql`(${getOperand(name)}::${sql.raw(criterionSqlTypes[name])})`;
    return sql`(${value} is null or ${conditions[name](value)})`;
  });
  // `coalesce` also hides the predicates from the planner. It then scans the campus's part of a
  // covering index for any values, and a prepared statement needs no new plan for each request.
  return sql`coalesce(${sql.join(predicates, sql` and `)}, false)`;
}

function matchesKeywordQuery(
  universityId: string | Expression<string>,
  keywordQuery: Expression<unknown>,
): RawBuilder<boolean> {
  // `coalesce` rules out a join, which would read the row of each match. PostgreSQL hashes the
  // matching ids instead, and checks them during its scan of a covering index.
  return sql`coalesce(exists (
    select from listing_keywords as keywords
    where keywords."universityId" = ${universityId} and keywords."listingId" = listings.id
      and keywords."searchVector" @@ ${keywordQuery}
  ), false)`;
}

/** True for a `listings` row that `filter` selects, whatever its keywords. */
export function matchesFilterCriteria(filter: ListingFilter): RawBuilder<boolean> {
  const criteria = buildCriteria(filter);
  const activeNames = criterionNames.filter((name) => criteria[name] !== undefined);
  return matchesCriteria(activeNames, (name) => sql.val(criteria[name]));
}

/** True for a `listings` row of the campus `universityId` that `filter` selects. */
export function matchesFilter(universityId: string, filter: ListingFilter): RawBuilder<boolean> {
  const predicates = [matchesFilterCriteria(filter)];
  // Redundant, but the planner must see it in order to use `roommate_listings_by_newest`.
  if (filter.types?.length === 1 && filter.types[0] === 'roommate') {
    predicates.push(sql`listings.type = 'roommate'`);
  }
  if (filter.q) {
    // The subquery hides the words from the planner, which would skip the index for a common one.
    const keywordQuery = sql`(select build_search_query(${filter.q}))`;
    predicates.push(matchesKeywordQuery(universityId, keywordQuery));
  }
  return sql`(${sql.join(predicates, sql` and `)})`;
}

/** True for a `listings` row that the filter of the joined `saved_searches` row selects. */
export function matchesSavedSearch(): RawBuilder<boolean> {
  const columns = buildColumnDefinitions(criterionSqlTypes);
  return sql`(
    (saved_searches.filter ->> 'q' is null
      or ${matchesKeywordQuery(sql.ref('listings.universityId'), sql.ref('saved_searches.keywordQuery'))})
    and exists (
      select from jsonb_to_record(saved_searches.criteria) as operands (${columns})
      where ${matchesCriteria(criterionNames, (name) => sql.id('operands', name))}
    ))`;
}
