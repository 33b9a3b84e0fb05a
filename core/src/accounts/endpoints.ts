import type { EndpointTable } from '../contract/endpoint';
import { profileSchema } from './profile';

export const accountEndpoints = {
  getProfile: {
    method: 'GET',
    path: '/me',
    summary: 'Get the profile of the signed-in account',
    access: 'session',
    output: profileSchema,
  },
  signOut: {
    method: 'DELETE',
    path: '/sessions/current',
    summary: 'End this session',
    access: 'session',
  },
} as const satisfies EndpointTable;
