import { z } from 'zod';
import type { EndpointTable } from '../contract/endpoint';
import { idParamsSchema } from '../contract/fields';
import { safetyErrors } from './errors';
import { reportInputSchema } from './report';

const blockedUserSchema = z.object({ id: z.string(), displayName: z.string() });
export type BlockedUser = z.infer<typeof blockedUserSchema>;

export const safetyEndpoints = {
  listBlockedUsers: {
    method: 'GET',
    path: '/blocks',
    summary: 'List the people whom I have blocked, most recent first',
    output: z.object({ items: z.array(blockedUserSchema) }),
  },
  blockUser: {
    method: 'PUT',
    path: '/blocks/:id',
    summary: 'Block a student at my campus',
    params: idParamsSchema,
    errors: [safetyErrors.ownTarget, safetyErrors.blockLimit],
  },
  unblockUser: {
    method: 'DELETE',
    path: '/blocks/:id',
    summary: 'Remove my block of a student',
    params: idParamsSchema,
  },
  createReport: {
    method: 'POST',
    path: '/reports',
    summary: 'Report a listing, a student or a message to the operators',
    body: reportInputSchema,
    output: z.object({
      /** The reported student, unless their account is deleted or I have already blocked them. */
      blockableUser: blockedUserSchema.nullable(),
    }),
    errors: [safetyErrors.ownTarget],
  },
} as const satisfies EndpointTable;
