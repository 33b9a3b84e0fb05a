import { z } from 'zod';
import { createPublicTextSchema } from '../safety/public-text';
import { habitAnswersSchema, habits, habitSchema } from './habits';

export const MAX_BIO_LENGTH = 300;

export const studyYears = ['first_year', 'sophomore', 'junior', 'senior', 'graduate'] as const;

export const studyYearLabels: Record<(typeof studyYears)[number], string> = {
  first_year: 'First year',
  sophomore: 'Sophomore',
  junior: 'Junior',
  senior: 'Senior',
  graduate: 'Grad student',
};

/** Fair housing: no field may record race, religion, national origin, disability or family. */
export const roommateProfileSchema = z.object({
  bio: z.string(),
  year: z.enum(studyYears).nullable(),
  answers: habitAnswersSchema,
  dealBreakers: z.array(habitSchema).max(habits.length),
});
export type RoommateProfile = z.infer<typeof roommateProfileSchema>;

export const roommateProfileInputSchema = roommateProfileSchema.extend({
  bio: createPublicTextSchema({ label: 'Bio', max: MAX_BIO_LENGTH }),
  answers: habitAnswersSchema.refine(
    (answers) => habits.some((habit) => answers[habit]),
    'Choose at least one habit',
  ),
});
