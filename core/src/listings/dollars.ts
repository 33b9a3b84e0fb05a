import { z } from 'zod';
import { formatDollars } from './format';

const INVALID_AMOUNT_MESSAGE = 'Enter an amount in dollars, like 1,200';
const WHOLE_DOLLARS_MESSAGE = 'Use whole dollars, without cents';

export function createDollarsSchema(label: string, min: number, max: number) {
  return z
    .number(INVALID_AMOUNT_MESSAGE)
    .min(min, `${label} must be at least ${formatDollars(min)}`)
    .max(max, `${label} can be at most ${formatDollars(max)}`)
    .int(WHOLE_DOLLARS_MESSAGE);
}

function removeUnits(text: string): string {
  return text.replace(/^\$\s?/, '').replace(/\s?(\/|per |a )\s?(mo|month)$/i, '');
}

/** Reads an amount as people type it, such as "$1,200" or "1200/mo". Empty text is null. */
export const typedDollarsSchema = z
  .string()
  .trim()
  .overwrite(removeUnits)
  .regex(/^(\d[\d,]*(\.\d*)?)?$/, INVALID_AMOUNT_MESSAGE)
  .regex(/^(\d*|\d{1,3}(,\d{3})+)(\.|$)/, 'A comma goes before three digits, like 1,200')
  .refine((text) => !/\.\d{3}/.test(text), 'Use a comma for thousands, like 1,200')
  .refine((text) => !/\.\d*[1-9]/.test(text), WHOLE_DOLLARS_MESSAGE)
  .transform((text) => (text === '' ? null : Number(text.replaceAll(',', ''))));
