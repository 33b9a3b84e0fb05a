import { PAGE_SIZE } from '@quadlet/core/contract/page';
import type { ListingFilter } from '@quadlet/core/search/filter';
import { sql, type Expression } from 'kysely';
import type { Database } from '../../db/database';
import { prepareQuery, type BindParameter } from '../../db/prepared-query';
import type { Viewer } from '../../http/viewer';
import { selectListingCards } from '../listings/card';
import { isVisibleTo, type ViewerOperands } from '../listings/visibility';
import { criterionNames, matchesCriteria, matchesFilter, type CriterionName } from './conditions';
import { buildCriteria, type Criteria } from './criteria';
import type { Ordering, PagePosition } from './ordering';

interface PageQuery {
  viewer: ViewerOperands;
  predicate: Expression<boolean>;
  ordering: Ordering;
  position: Record<keyof PagePosition, unknown> | undefined;
}

type PageParameters = Pick<Viewer, keyof ViewerOperands> & Criteria & Partial<PagePosition>;

/** Finds the page's ids in a covering index, and only then reads their rows. */
function selectPage(db: Database, { viewer, predicate, ordering, position }: PageQuery) {
  const { expression, direction } = ordering;
  let page = db
    .selectFrom('listings')
    .select(['listings.id', expression.as('sortValue')])
    .where(isVisibleTo(viewer))
    .where(predicate)
    .orderBy('sortValue', direction)
    .orderBy('listings.id', direction)
    .limit(sql.lit(PAGE_SIZE + 1));
  if (position) {
    page = page.where(
      sql`(${expression}, listings.id)`,
      direction === 'asc' ? '>' : '<',
      sql`(${position.sortValue}, ${position.listingId})`,
    );
  }
  return selectListingCards(db, viewer.userId)
    .innerJoin(page.as('page'), 'page.id', 'listings.id')
    .select('page.sortValue')
    .orderBy('page.sortValue', direction)
    .orderBy('page.id', direction);
}

/** A statement has these criteria only when one of them is set, and always has the others. */
const rareCriterionNames: CriterionName[] = [
  'spaces',
  'amenities',
  'utilitiesIncluded',
  'maxMeters',
  'bbox',
];
const commonCriterionNames = criterionNames.filter((name) => !rareCriterionNames.includes(name));

function prepareStatement(ordering: Ordering, hasRareCriteria: boolean, hasPosition: boolean) {
  return prepareQuery((db, bind: BindParameter<PageParameters>) =>
    selectPage(db, {
      viewer: {
        userId: bind('userId'),
        // A subquery hides its value from the planner, which would otherwise find the generic plan
        // too costly for a large campus and plan every request anew.
        universityId: sql`(select ${bind('universityId')}::uuid)`,
        today: sql`(select ${bind('today')}::date)`,
      },
      predicate: matchesCriteria(hasRareCriteria ? criterionNames : commonCriterionNames, bind),
      ordering,
      position: hasPosition
        ? { sortValue: bind('sortValue'), listingId: bind('listingId') }
        : undefined,
    }),
  );
}

/** Holds at most 12 shapes: 3 indexed sorts, with or without rare criteria and a position. */
const statementByShape = new Map<string, ReturnType<typeof prepareStatement>>();

function getStatement(ordering: Ordering, criteria: Criteria, hasPosition: boolean) {
  const hasRareCriteria = rareCriterionNames.some((name) => criteria[name] !== undefined);
  const shape = [ordering.name, hasRareCriteria, hasPosition].join();
  let statement = statementByShape.get(shape);
  if (!statement) {
    statement = prepareStatement(ordering, hasRareCriteria, hasPosition);
    statementByShape.set(shape, statement);
  }
  return statement;
}

/** Returns up to `PAGE_SIZE + 1` card rows that follow `position`. */
export function listPageRows(
  db: Database,
  viewer: Viewer,
  filter: ListingFilter,
  ordering: Ordering,
  position: PagePosition | undefined,
) {
  // The best plan for keywords depends on how common they are, so that query is not prepared.
  if (filter.q || !ordering.isIndexed) {
    const predicate = matchesFilter(filter);
    return selectPage(db, { viewer, predicate, ordering, position }).execute();
  }
  const criteria = buildCriteria(filter);
  const runStatement = getStatement(ordering, criteria, position !== undefined);
  const { userId, universityId, today } = viewer;
  return runStatement(db, { userId, universityId, today, ...criteria, ...position });
}
