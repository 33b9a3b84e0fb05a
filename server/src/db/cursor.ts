import { createFieldError } from '@quadlet/core/contract/errors';
import { idSchema, timestampSchema } from '@quadlet/core/contract/fields';
import type { Page } from '@quadlet/core/contract/page';
import { z } from 'zod';

/** The sort key of a list that is ordered by a timestamp, then by id. */
export const timestampKeySchema = z.tuple([timestampSchema.max(30), idSchema]);

/** Returns the sort key that `cursor` holds, or throws a field error when it is malformed. */
export function decodeCursor<Key>(cursor: string, keySchema: z.ZodType<Key>): Key {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError({ cursor: 'Not a valid cursor' });
  }
}

/** Builds a keyset page from `rows`, which the query limited to `pageSize + 1`. */
export function buildPage<Row>(
  rows: Row[],
  pageSize: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  if (rows.length <= pageSize || lastItem === undefined) return { items, nextCursor: null };
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url'),
  };
}
