import { compileSignal, defineSignal, listVerbs, listWords } from './pattern';

it.each(['gift card', 'Gift Cards', 'gift-card', 'giftcard'])(
  'a word list matches "%s"',
  (text) => {
    expect(text.match(compileSignal(listWords('voucher, gift card')))).toEqual([text]);
  },
);

it('a word list matches whole words only', () => {
  expect('coffee feed'.match(compileSignal(listWords('fee')))).toBeNull();
});

it.each(['ships', 'shipped', 'shared with', 'sharing with'])('a verb list matches "%s"', (text) => {
  expect(text.match(compileSignal(listVerbs('ship, share with')))).toEqual([text]);
});

it.each([
  ['send money', true],
  ['send me the money', true],
  ['send me all the money', false],
  ['send photos.\nThe money', false],
])('a gap skips at most its word count, within one sentence: %j', (text, isMatchExpected) => {
  expect(compileSignal('send ~2 money').test(text)).toBe(isMatchExpected);
});

it('defining a signal does not compile its pattern', () => {
  const invalidSignal = defineSignal('(');

  expect(() => invalidSignal.getRegExp()).toThrow('Invalid regular expression');
});

it('a signal compiles its pattern once', () => {
  const signal = defineSignal('fee');

  expect(signal.getRegExp()).toBe(signal.getRegExp());
});
