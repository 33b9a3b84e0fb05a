import type { EndpointTable } from '../contract/endpoint';

export const campusEndpoints = {} as const satisfies EndpointTable;
