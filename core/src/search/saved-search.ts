import { z } from 'zod';
import { listingFilterSchema } from './filter';

export const MAX_SAVED_SEARCHES = 20;

export const savedSearchSchema = z.object({
  id: z.string(),
  filter: listingFilterSchema,
  createdAt: z.string(),
});
export type SavedSearch = z.infer<typeof savedSearchSchema>;
