import type { ListingFilter } from '@quadlet/core/search/filter';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { buildCriteria, type Criteria } from './criteria';

export type CriterionName = keyof Criteria;

interface Condition {
  sqlType: string;
  buildPredicate: (value: Expression<unknown>) => RawBuilder<boolean>;
}

function defineCondition(sqlType: string, buildPredicate: Condition['buildPredicate']): Condition {
  return { sqlType, buildPredicate };
}

/** The only SQL definition of each filter. The list, the map, counts and alerts all use it. */
const conditions: Record<CriterionName, Condition> = {
  minPrice: defineCondition('integer', (price) => sql`listings."priceMonthly" >= ${price}`),
  maxPrice: defineCondition('integer', (price) => sql`listings."priceMonthly" <= ${price}`),
  minBedrooms: defineCondition('integer', (count) => sql`listings.bedrooms >= ${count}`),
  minBathrooms: defineCondition('float8', (count) => sql`listings.bathrooms >= ${count}`),
  types: defineCondition('text[]', (types) => sql`listings.type = any(${types})`),
  latestStart: defineCondition('date', (date) => sql`listings."availableFrom" <= ${date}`),
  earliestEnd: defineCondition(
    'date',
    (date) => sql`listings."availableTo" is null or listings."availableTo" >= ${date}`,
  ),
  includesRoomSeekers: defineCondition(
    'boolean',
    (isIncluded) => sql`${isIncluded} or not listings."needsRoom"`,
  ),
  spaces: defineCondition('text[]', (spaces) => sql`listings.space = any(${spaces})`),
  amenities: defineCondition('text[]', (amenities) => sql`listings.amenities @> ${amenities}`),
  utilitiesIncluded: defineCondition(
    'boolean',
    (isIncluded) => sql`listings."utilitiesIncluded" = ${isIncluded}`,
  ),
  maxMeters: defineCondition('integer', (meters) => sql`listings."distanceMeters" <= ${meters}`),
  bbox: defineCondition(
    'float8[]',
    (bbox) => sql`listings."approxLon" between ${bbox}[1] and ${bbox}[3]
      and listings."approxLat" between ${bbox}[2] and ${bbox}[4]`,
  ),
};

// `Object.keys` widens its result to `string[]`.
export const criterionNames = Object.keys(conditions) as CriterionName[];

/** True for a `listings` row that meets each criterion in `names` whose operand is not null. */
export function matchesCriteria(
  names: CriterionName[],
  getOperand: (name: CriterionName) => Expression<unknown>,
): RawBuilder<boolean> {
  const predicates = names.map((name) => {
    const { sqlType, buildPredicate } = conditions[name];
    const value = sql`(${getOperand(name)}::${sql.raw(sqlType)})`;
    return sql`(${value} is null or ${buildPredicate(value)})`;
  });
  // `coalesce` also hides the predicates from the planner. It then scans the campus's part of a
  // covering index for any values, and a prepared statement needs no new plan for each request.
  return sql`coalesce(${sql.join(predicates, sql` and `)}, false)`;
}

function matchesKeywordQuery(keywordQuery: Expression<unknown>): RawBuilder<boolean> {
  return sql`listings."searchVector" @@ ${keywordQuery}`;
}

/** True for a `listings` row that `filter` selects. */
export function matchesFilter(filter: ListingFilter): RawBuilder<boolean> {
  const criteria = buildCriteria(filter);
  const activeNames = criterionNames.filter((name) => criteria[name] !== undefined);
  const predicate = matchesCriteria(activeNames, (name) => sql.val(criteria[name]));
  if (!filter.q) return predicate;
  return sql`(${predicate} and ${matchesKeywordQuery(sql`build_search_query(${filter.q})`)})`;
}

/** True for a `listings` row that the filter of the joined `saved_searches` row selects. */
export function matchesSavedSearch(): RawBuilder<boolean> {
  const columns = criterionNames.map(
    (name) => sql`${sql.id(name)} ${sql.raw(conditions[name].sqlType)}`,
  );
  return sql`(
    (saved_searches.filter ->> 'q' is null
      or ${matchesKeywordQuery(sql.ref('saved_searches.keywordQuery'))})
    and exists (
      select from jsonb_to_record(saved_searches.criteria) as operands (${sql.join(columns)})
      where ${matchesCriteria(criterionNames, (name) => sql.id('operands', name))}
    ))`;
}
