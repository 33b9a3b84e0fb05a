import type { EndpointTable } from '../contract/endpoint';

export const roommateEndpoints = {} as const satisfies EndpointTable;
