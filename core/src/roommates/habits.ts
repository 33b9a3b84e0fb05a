import { z } from 'zod';

/** A habit that is absent is unanswered. */
export const habitAnswersSchema = z
  .object({
    sleep: z.enum(['early', 'flexible', 'late']),
    tidiness: z.enum(['tidy', 'average', 'relaxed']),
    noise: z.enum(['quiet', 'moderate', 'lively']),
    guests: z.enum(['rarely', 'sometimes', 'often']),
    smoking: z.enum(['non_smoker', 'smoker']),
    pets: z.enum(['no_pets', 'pets_welcome', 'has_pet']),
  })
  .partial();
export type HabitAnswers = z.infer<typeof habitAnswersSchema>;

export const habitSchema = habitAnswersSchema.keyof();
export const habits = habitSchema.options;
export type Habit = keyof HabitAnswers;
export type HabitAnswer = NonNullable<HabitAnswers[Habit]>;

export const habitLabels: Record<Habit, string> = {
  sleep: 'Sleep',
  tidiness: 'Tidiness',
  noise: 'Noise',
  guests: 'Guests',
  smoking: 'Smoking',
  pets: 'Pets',
};

interface AnswerDefinition {
  label: string;
  /** Shown when both students gave this answer. */
  sharedText: string;
  /** The answer that conflicts with this one. A middle answer conflicts with none. */
  conflict?: { answer: HabitAnswer; description: string };
}

export const answerDefinitions: Record<HabitAnswer, AnswerDefinition> = {
  early: {
    label: 'Early riser',
    sharedText: 'Both early risers',
    conflict: { answer: 'late', description: 'a night owl' },
  },
  flexible: { label: 'Flexible', sharedText: 'Both flexible sleepers' },
  late: {
    label: 'Night owl',
    sharedText: 'Both night owls',
    conflict: { answer: 'early', description: 'an early riser' },
  },
  tidy: {
    label: 'Tidy',
    sharedText: 'Both tidy',
    conflict: { answer: 'relaxed', description: 'mess' },
  },
  average: { label: 'Fairly tidy', sharedText: 'Both fairly tidy' },
  relaxed: {
    label: 'Relaxed',
    sharedText: 'Both relaxed about mess',
    conflict: { answer: 'tidy', description: 'strict tidiness' },
  },
  quiet: {
    label: 'Quiet',
    sharedText: 'Both like it quiet',
    conflict: { answer: 'lively', description: 'a lot of noise' },
  },
  moderate: { label: 'Some noise', sharedText: 'Both fine with some noise' },
  lively: {
    label: 'Lively',
    sharedText: 'Both like it lively',
    conflict: { answer: 'quiet', description: 'having to keep quiet' },
  },
  rarely: {
    label: 'Rarely',
    sharedText: 'Both rarely host',
    conflict: { answer: 'often', description: 'frequent guests' },
  },
  sometimes: { label: 'Sometimes', sharedText: 'Both host sometimes' },
  often: {
    label: 'Often',
    sharedText: 'Both love hosting',
    conflict: { answer: 'rarely', description: 'hardly any guests' },
  },
  non_smoker: {
    label: 'Non-smoker',
    sharedText: 'Both non-smokers',
    conflict: { answer: 'smoker', description: 'a smoker' },
  },
  smoker: {
    label: 'Smoker',
    sharedText: 'Both smokers',
    conflict: { answer: 'non_smoker', description: 'a no-smoking rule' },
  },
  no_pets: {
    label: 'No pets',
    sharedText: 'Both prefer no pets',
    conflict: { answer: 'has_pet', description: 'a pet' },
  },
  pets_welcome: { label: 'Pets are fine', sharedText: 'Both fine with pets' },
  has_pet: {
    label: 'Have a pet',
    sharedText: 'Both have pets',
    conflict: { answer: 'no_pets', description: 'a no-pets rule' },
  },
};

export function getAnswerOptions(habit: Habit): HabitAnswer[] {
  return habitAnswersSchema.shape[habit].unwrap().options;
}
