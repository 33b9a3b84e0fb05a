import { z } from 'zod';
import type { EndpointTable } from '../contract/endpoint';
import { idSchema } from '../contract/fields';
import { createPageSchema, pageQuerySchema } from '../contract/page';
import { favoriteSchema } from './favorite';

const listingReferenceSchema = z.object({ listingId: idSchema });

export const savedEndpoints = {
  listFavorites: {
    method: 'GET',
    path: '/favorites',
    summary: 'List my saved listings, latest saved first',
    query: pageQuerySchema,
    output: createPageSchema(favoriteSchema),
  },
  addFavorite: {
    method: 'POST',
    path: '/favorites',
    summary: 'Save a listing. Saving it again changes nothing',
    body: listingReferenceSchema,
  },
  removeFavorite: {
    method: 'DELETE',
    path: '/favorites/:listingId',
    summary: 'Remove a listing from my saved listings, if it is there',
    params: listingReferenceSchema,
  },
} as const satisfies EndpointTable;
