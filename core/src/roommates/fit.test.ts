import { roommateProfileArbitrary } from '@quadlet/dev/testing/fixtures/roommates';
import fc from 'fast-check';
import { computeFit } from './fit';

const getTexts = (...profiles: Parameters<typeof computeFit>) =>
  computeFit(...profiles).notes.map(({ text }) => text);

it('lists shared habits before differences', () => {
  const texts = getTexts(
    { answers: { sleep: 'early', guests: 'rarely', smoking: 'non_smoker' }, dealBreakers: [] },
    { answers: { sleep: 'early', guests: 'often', smoking: 'non_smoker' }, dealBreakers: [] },
  );

  expect(texts).toEqual(['Both early risers', 'Both non-smokers', 'You differ on guests']);
});

it.each([
  [['pets'], [], 'Deal-breaker for you: pets'],
  [[], ['pets'], 'Deal-breaker for them: pets'],
  [['pets'], ['pets'], 'Deal-breaker for you both: pets'],
] as const)('attributes deal-breakers %j and %j', (viewerHabits, otherHabits, expectedText) => {
  const texts = getTexts(
    { answers: { pets: 'no_pets' }, dealBreakers: [...viewerHabits] },
    { answers: { pets: 'has_pet' }, dealBreakers: [...otherHabits] },
  );

  expect(texts).toEqual([expectedText]);
});

it.each(['pets_welcome', undefined] as const)('does not apply a deal-breaker to %s', (pets) => {
  const fit = computeFit(
    { answers: { pets: 'no_pets' }, dealBreakers: ['pets'] },
    { answers: { pets }, dealBreakers: [] },
  );

  expect(fit).toEqual({ score: 0, notes: [] });
});

it('gives both students the same score', () => {
  fc.assert(
    fc.property(roommateProfileArbitrary, roommateProfileArbitrary, (first, second) => {
      expect(computeFit(first, second).score).toBe(computeFit(second, first).score);
    }),
    { seed: 1 },
  );
});

it('scores five shared habits and a deal-breaker below six differences', () => {
  const answers = {
    sleep: 'early',
    tidiness: 'tidy',
    noise: 'quiet',
    guests: 'rarely',
    smoking: 'non_smoker',
    pets: 'no_pets',
  } as const;
  const oppositeAnswers = {
    sleep: 'late',
    tidiness: 'relaxed',
    noise: 'lively',
    guests: 'often',
    smoking: 'smoker',
    pets: 'has_pet',
  } as const;
  const viewer = { answers, dealBreakers: [] };

  const dealBreakerFit = computeFit(viewer, {
    answers: { ...answers, pets: 'has_pet' },
    dealBreakers: ['pets'],
  });
  const oppositeFit = computeFit(viewer, { answers: oppositeAnswers, dealBreakers: [] });

  expect(dealBreakerFit.score).toBeLessThan(oppositeFit.score);
});
