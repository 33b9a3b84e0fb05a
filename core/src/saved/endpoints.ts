import type { EndpointTable } from '../contract/endpoint';

export const savedEndpoints = {} as const satisfies EndpointTable;
