import { z } from 'zod';

export const PAGE_SIZE = 20;

export const pageQuerySchema = z.object({ cursor: z.string().max(512).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
