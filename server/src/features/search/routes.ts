import { searchEndpoints } from '@quadlet/core/search/endpoints';
import type { Context } from '../../context';
import { createRoute, type Route } from '../../http/route';
import { withStudentLock } from '../accounts/student-lock';
import { getComparablePrices } from './comparable-prices';
import { findFilterToDrop } from './filter-to-drop';
import { getMapPoints } from './map-points';
import { deleteSavedSearch, listSavedSearches, saveSearch } from './saved-searches';
import { searchListings } from './search-listings';
import { listSubletPairs } from './sublet-pairs';
import { getSearchSummary } from './summary';

export function createSearchRoutes(context: Context): Route[] {
  const { db, clock } = context;
  return [
    createRoute(searchEndpoints.searchListings, ({ viewer, query }) =>
      searchListings(context, viewer, query),
    ),

    createRoute(searchEndpoints.getSearchMap, ({ viewer, query }) =>
      getMapPoints(db, viewer, query),
    ),

    createRoute(searchEndpoints.getSearchSummary, ({ viewer, query }) =>
      getSearchSummary(db, viewer, query),
    ),

    createRoute(searchEndpoints.getFilterToDrop, async ({ viewer, query }) => ({
      suggestion: await findFilterToDrop(db, viewer, query),
    })),

    createRoute(searchEndpoints.listSubletPairs, async ({ viewer, query }) => ({
      pairs: await listSubletPairs(context, viewer, query),
    })),

    createRoute(searchEndpoints.getComparablePrices, async ({ viewer, query }) => ({
      prices: await getComparablePrices(db, { ...query, ...viewer }),
    })),

    createRoute(searchEndpoints.listSavedSearches, async ({ viewer }) => ({
      items: await listSavedSearches(db, viewer.userId),
    })),

    createRoute(searchEndpoints.saveSearch, ({ viewer, body }) =>
      withStudentLock(context, viewer, (transaction, { userId }) =>
        saveSearch(transaction, userId, body.filter, clock.now()),
      ),
    ),

    createRoute(searchEndpoints.deleteSavedSearch, ({ viewer, params }) =>
      deleteSavedSearch(db, viewer.userId, params.id),
    ),
  ];
}
