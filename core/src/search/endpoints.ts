import type { EndpointTable } from '../contract/endpoint';

export const searchEndpoints = {} as const satisfies EndpointTable;
