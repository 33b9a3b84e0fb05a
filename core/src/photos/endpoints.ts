import { z } from 'zod';
import type { EndpointTable } from '../contract/endpoint';
import { idSchema } from '../contract/fields';

export const photoEndpoints = {
  createUploadUrl: {
    method: 'POST',
    path: '/listings/:id/photos/:photoId/upload-url',
    summary: 'Get a 10-minute URL to PUT a photo to. The listing’s `photoIds` then attaches it',
    params: z.object({ id: idSchema, photoId: idSchema }),
    output: z.object({ uploadUrl: z.string(), expiresAt: z.string() }),
  },
} as const satisfies EndpointTable;
