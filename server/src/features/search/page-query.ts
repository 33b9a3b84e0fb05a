import { PAGE_SIZE } from '@quadlet/core/contract/page';
import type { ListingFilter } from '@quadlet/core/search/filter';
import { sql, type Expression } from 'kysely';
import { prepareBatchedQuery } from '../../db/batched-query';
import type { Database } from '../../db/database';
import type { BindParameter } from '../../db/prepared-query';
import { selectListingCards } from '../listings/card';
import {
  bindViewer,
  isVisibleTo,
  type ViewerOperands,
  type ViewerValues,
} from '../listings/visibility';
import {
  criterionNames,
  criterionSqlTypes,
  matchesCriteria,
  matchesFilter,
  type CriterionName,
} from './conditions';
import { buildCriteria, type Criteria } from './criteria';
import { isPublished } from './matching-listings';
import type { Ordering, PagePosition } from './ordering';

interface PageQuery {
  viewer: ViewerOperands;
  predicate: Expression<boolean>;
  ordering: Ordering;
  position: Record<keyof PagePosition, unknown> | undefined;
}

export type PageParameters = ViewerValues & Criteria & Partial<PagePosition>;

/** Finds the page's ids in a covering index, and only then reads their rows. */
function selectPage(db: Database, { viewer, predicate, ordering, position }: PageQuery) {
  const { expression, direction } = ordering;
  let page = db
    .selectFrom('listings')
    .select(['listings.id', expression.as('sortValue')])
    .where(isVisibleTo(viewer))
    .where(predicate)
    .$if(!ordering.isIndexed, (query) => query.where(isPublished))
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

interface StatementShape {
  ordering: Ordering;
  hasRareCriteria: boolean;
  hasPosition: boolean;
}

export function selectIndexedPage(
  db: Database,
  bind: BindParameter<PageParameters>,
  { ordering, hasRareCriteria, hasPosition }: StatementShape,
) {
  return selectPage(db, {
    viewer: bindViewer(bind),
    predicate: matchesCriteria(hasRareCriteria ? criterionNames : commonCriterionNames, bind),
    ordering,
    position: hasPosition
      ? { sortValue: bind('sortValue'), listingId: bind('listingId') }
      : undefined,
  });
}

function prepareStatement(shape: StatementShape) {
  const sqlTypeByName = {
    userId: 'uuid',
    universityId: 'uuid',
    today: 'date',
    sortValue: shape.ordering.sqlType,
    listingId: 'uuid',
    ...criterionSqlTypes,
  };
  return prepareBatchedQuery(sqlTypeByName, (db, bind: BindParameter<PageParameters>) =>
    selectIndexedPage(db, bind, shape),
  );
}

/** Holds at most 12 shapes: 3 indexed sorts, with or without rare criteria and a position. */
const statementByShapeKey = new Map<string, ReturnType<typeof prepareStatement>>();

function getStatement(ordering: Ordering, criteria: Criteria, hasPosition: boolean) {
  const hasRareCriteria = rareCriterionNames.some((name) => criteria[name] !== undefined);
  const shapeKey = [ordering.name, hasRareCriteria, hasPosition].join();
  let statement = statementByShapeKey.get(shapeKey);
  if (!statement) {
    statement = prepareStatement({ ordering, hasRareCriteria, hasPosition });
    statementByShapeKey.set(shapeKey, statement);
  }
  return statement;
}

/** Returns up to `PAGE_SIZE + 1` card rows that follow `position`. */
export function listPageRows(
  db: Database,
  viewer: ViewerValues,
  filter: ListingFilter,
  ordering: Ordering,
  position: PagePosition | undefined,
) {
  // The plan for keywords depends on the campus's partition, so that query is not prepared.
  if (filter.q || !ordering.isIndexed) {
    const predicate = matchesFilter(viewer.universityId, filter);
    return selectPage(db, { viewer, predicate, ordering, position }).execute();
  }
  const criteria = buildCriteria(filter);
  const runStatement = getStatement(ordering, criteria, position !== undefined);
  const { userId, universityId, today } = viewer;
  return runStatement(db, { userId, universityId, today, ...criteria, ...position });
}
