import type { EndpointTable } from '../contract/endpoint';

export const photoEndpoints = {} as const satisfies EndpointTable;
