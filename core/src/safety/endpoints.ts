import type { EndpointTable } from '../contract/endpoint';

export const safetyEndpoints = {} as const satisfies EndpointTable;
