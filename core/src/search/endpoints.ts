import { z } from 'zod';
import type { EndpointTable } from '../contract/endpoint';
import { idParamsSchema, idSchema } from '../contract/fields';
import { createPageSchema, pageQuerySchema } from '../contract/page';
import { spaceKinds } from '../listings/attributes';
import { MAX_ROOM_COUNT } from '../listings/limits';
import { searchErrors } from './errors';
import { createNumberParamSchema, listingFilterSchema } from './filter';
import {
  comparablePricesSchema,
  mapResultSchema,
  priceHistogramSchema,
  searchResultSchema,
  subletPairSchema,
} from './results';
import { savedSearchSchema } from './saved-search';
import { listingSorts } from './sort';

export const searchEndpoints = {
  searchListings: {
    method: 'GET',
    path: '/listings',
    summary: "List the campus's active listings that match a filter",
    query: listingFilterSchema.safeExtend({
      ...pageQuerySchema.shape,
      sort: z.enum(listingSorts).default('newest'),
    }),
    output: createPageSchema(searchResultSchema),
  },
  getSearchMap: {
    method: 'GET',
    path: '/search/map',
    summary: 'Get every match of a filter as counted map points',
    query: listingFilterSchema,
    output: mapResultSchema,
    isCompressed: true,
  },
  getSearchSummary: {
    method: 'GET',
    path: '/search/summary',
    summary: 'Count the matches of a filter, and their prices without its price bounds',
    query: listingFilterSchema,
    output: z.object({ matchCount: z.int(), priceHistogram: priceHistogramSchema }),
  },
  getFilterToDrop: {
    method: 'GET',
    path: '/search/filter-to-drop',
    summary: 'Find the one restriction whose removal gives the most matches',
    query: listingFilterSchema,
    output: z.object({ suggestion: z.object({ key: z.string(), matchCount: z.int() }).nullable() }),
  },
  listSubletPairs: {
    method: 'GET',
    path: '/search/sublet-pairs',
    summary: 'List pairs of sublets that together cover a stay that few listings cover alone',
    query: listingFilterSchema,
    output: z.object({ pairs: z.array(subletPairSchema) }),
  },
  getComparablePrices: {
    method: 'GET',
    path: '/search/comparable-prices',
    summary: "Get the price quartiles of the campus's similar listings, if there are enough",
    query: z.object({
      space: z.enum(spaceKinds),
      bedrooms: createNumberParamSchema(z.int().min(0).max(MAX_ROOM_COUNT)),
      excludedListingId: idSchema.optional(),
    }),
    output: z.object({ prices: comparablePricesSchema.nullable() }),
  },
  listSavedSearches: {
    method: 'GET',
    path: '/saved-searches',
    summary: 'List my saved searches, newest first',
    output: z.object({ items: z.array(savedSearchSchema) }),
  },
  saveSearch: {
    method: 'POST',
    path: '/saved-searches',
    summary: 'Save a filter, and be alerted to its new matches. Saving it again changes nothing',
    body: z.object({ filter: listingFilterSchema }),
    output: savedSearchSchema,
    errors: [searchErrors.savedSearchLimit],
  },
  deleteSavedSearch: {
    method: 'DELETE',
    path: '/saved-searches/:id',
    summary: 'Delete one of my saved searches',
    params: idParamsSchema,
  },
} as const satisfies EndpointTable;
