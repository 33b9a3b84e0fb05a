import type { EndpointTable } from '../contract/endpoint';

export const chatEndpoints = {} as const satisfies EndpointTable;
