import { z } from 'zod';
import type { EndpointTable } from '../contract/endpoint';
import { idParamsSchema } from '../contract/fields';
import { safetyErrors } from './errors';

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
} as const satisfies EndpointTable;
