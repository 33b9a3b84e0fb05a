import type { EndpointTable } from '../contract/endpoint';

export const placeEndpoints = {} as const satisfies EndpointTable;
