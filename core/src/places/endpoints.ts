import { z } from 'zod';
import type { EndpointTable } from '../contract/endpoint';
import { addressQuerySchema, geocodeResultSchema, MAX_GEOCODE_RESULTS } from './geocode';

export const placeEndpoints = {
  geocode: {
    method: 'GET',
    path: '/geocode',
    summary: 'Find the addresses, streets and places that match a text, best first',
    access: 'verifiedEmail',
    query: z.object({ q: addressQuerySchema }),
    output: z.array(geocodeResultSchema).max(MAX_GEOCODE_RESULTS),
  },
} as const satisfies EndpointTable;
