import { z } from 'zod';
import type { EndpointTable } from '../contract/endpoint';
import { idParamsSchema } from '../contract/fields';
import { fitSchema } from './fit';
import { roommateProfileInputSchema, roommateProfileSchema } from './roommate-profile';

const ownProfileSchema = z.object({ profile: roommateProfileSchema.nullable() });

export const roommateEndpoints = {
  getOwnRoommateProfile: {
    method: 'GET',
    path: '/me/roommate-profile',
    summary: 'Get my roommate profile, or null',
    output: ownProfileSchema,
  },
  saveRoommateProfile: {
    method: 'PUT',
    path: '/me/roommate-profile',
    summary: 'Create or replace my roommate profile',
    body: roommateProfileInputSchema,
    output: ownProfileSchema,
  },
  deleteRoommateProfile: {
    method: 'DELETE',
    path: '/me/roommate-profile',
    summary: 'Delete my roommate profile',
  },
  getRoommateProfile: {
    method: 'GET',
    path: '/users/:id/roommate-profile',
    summary: 'Get the roommate profile of a student on my campus, and how we fit',
    params: idParamsSchema,
    output: z.object({
      displayName: z.string(),
      profile: roommateProfileSchema.nullable(),
      fit: fitSchema.nullable(),
    }),
  },
} as const satisfies EndpointTable;
