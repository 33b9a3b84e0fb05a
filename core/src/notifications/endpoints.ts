import type { EndpointTable } from '../contract/endpoint';

export const notificationEndpoints = {} as const satisfies EndpointTable;
