import { z } from 'zod';

export const idSchema = z.uuid('Not a valid id').toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** An instant in ISO 8601 UTC, such as `2027-06-01T17:30:00.000Z`. */
export const timestampSchema = z.iso
  .datetime('Not a valid time')
  .refine((timestamp) => timestamp.startsWith('20'), 'Choose a year from 2000 to 2099');

const SURROGATE_PAIR_PATTERN = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Counts code points, as PostgreSQL's `char_length` does, so that an emoji is not two. */
export function countCharacters(text: string): number {
  return text.replace(SURROGATE_PAIR_PATTERN, '_').length;
}

/** PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
}

interface TextRule {
  /** Starts each error message, such as "Title". */
  label: string;
  min?: number;
  max: number;
}

/** The schema for all text that a person types: trimmed, storable and bounded. */
export function createTextSchema({ label, min = 0, max }: TextRule) {
  const tooShortMessage =
    min > 1 ? `${label} needs at least ${min} characters` : `${label} can't be empty`;
  return z
    .string(tooShortMessage)
    .trim()
    .refine(isStorableText, `${label} has a character that can't be saved`)
    .refine((text) => countCharacters(text) >= min, tooShortMessage)
    .refine((text) => countCharacters(text) <= max, `${label} can have at most ${max} characters`)
    .meta({ minLength: min, maxLength: max });
}

/** A query parameter that accepts both `?types=a,b` and `?types=a&types=b`. */
export function createListParamSchema<Item extends z.ZodType<unknown, string>>(itemSchema: Item) {
  return z
    .union([z.string(), z.array(z.string())])
    .transform((value) => [value].flat().join(',').split(',').filter(Boolean))
    .pipe(z.array(itemSchema));
}
