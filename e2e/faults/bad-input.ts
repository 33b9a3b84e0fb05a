import fc from 'fast-check';
import { z } from 'zod';

const encodeCursor = (key: unknown) => Buffer.from(JSON.stringify(key)).toString('base64url');

const boundaryValue = fc.constantFrom(
  ...[null, true, false, [], {}, [[]], [null], { length: 1e9 }],
  ...[0, -1, 0.5, 1, 10, 90, -90, 180, 20_001, 2 ** 31, 2 ** 53, 1e308, -1e308, 1e-320],
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\r\nBcc: x',
    "'; --",
    '%',
    '_',
    '\\',
    '<script>',
    '$1',
    '&|!:*()',
  ],
  ...[
    'NaN',
    'Infinity',
    '1e999',
    '__proto__',
    'constructor',
    '-180,-90,180,90',
    '0,0,0,0',
    '9'.repeat(40),
  ],
  ...[
    '0000-01-01',
    '2000-01-01',
    '2027-02-30',
    '2099-12-31',
    '9999-12-31',
    '0000-01-01T00:00:00.000Z',
  ],
  ...[
    '00000000-0000-0000-0000-000000000000',
    '😀'.repeat(40),
    'a '.repeat(999),
    'x'.repeat(70_000),
  ],
);

const anyValue = fc.oneof(
  { arbitrary: boundaryValue, weight: 6 },
  { arbitrary: fc.jsonValue({ maxDepth: 3 }), weight: 1 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 2 },
);
const anyCursor = fc.array(boundaryValue, { minLength: 2, maxLength: 3 }).map(encodeCursor);

/** Generates `sample` with one or two of the fields of `schema` replaced, or something else entirely. */
export function mutateInput(schema: z.ZodType, sample: unknown) {
  const { properties = {} } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const entries = Object.entries(properties).map(([name, property]) => {
    const options = typeof property === 'object' && property.enum;
    if (name === 'cursor') return fc.tuple(fc.constant(name), fc.oneof(anyValue, anyCursor));
    return fc.tuple(
      fc.constant(name),
      options ? fc.oneof(anyValue, fc.constantFrom(...options)) : anyValue,
    );
  });
  const mutatedSample = fc
    .array(fc.oneof(...entries), { minLength: 1, maxLength: 2 })
    .map((replacements) => Object.assign({}, sample, Object.fromEntries(replacements)));
  return fc.oneof({ arbitrary: mutatedSample, weight: 12 }, { arbitrary: anyValue, weight: 1 });
}

/** A URL carries only text, and cannot carry a lone surrogate. */
export function convertToUrlParameters(input: unknown): Record<string, string> {
  if (typeof input !== 'object' || input === null) return {};
  const convertToText = (value: unknown) =>
    typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
  return Object.fromEntries(
    Object.entries(input).map(([name, value]) => [name, convertToText(value)]),
  );
}
