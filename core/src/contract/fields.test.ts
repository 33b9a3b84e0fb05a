import { z } from 'zod';
import { createListParamSchema, createTextSchema } from './fields';

describe('createTextSchema', () => {
  const nameSchema = createTextSchema({ label: 'Name', min: 2, max: 40 });

  it.each(['😀'.repeat(40), 'José', '李明', "O'Brien"])('accepts %s', (name) => {
    expect(nameSchema.parse(name)).toBe(name);
  });

  it.each([
    ['41 emoji', '😀'.repeat(41), 'Name can have at most 40 characters'],
    ['whitespace only', '    ', 'Name needs at least 2 characters'],
    ['a NUL byte', 'An\0a', "Name has a character that can't be saved"],
    ['a lone surrogate', 'An\ud83da', "Name has a character that can't be saved"],
  ])('rejects %s', (_description, name, expectedMessage) => {
    expect(nameSchema.safeParse(name).error?.issues[0].message).toBe(expectedMessage);
  });
});

describe('createListParamSchema', () => {
  it.each([
    ['a', ['a']],
    ['a,b', ['a', 'b']],
    [
      ['a', 'b'],
      ['a', 'b'],
    ],
    ['', []],
  ])('parses %j', (input, expected) => {
    expect(createListParamSchema(z.enum(['a', 'b'])).parse(input)).toEqual(expected);
  });
});
