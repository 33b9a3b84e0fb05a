import type { EndpointTable } from '../contract/endpoint';

export const listingEndpoints = {} as const satisfies EndpointTable;
