import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;
const COLLEGE_EMAIL_MESSAGE = 'Use your college .edu email';

export const collegeEmailSchema = z
  .string(COLLEGE_EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, COLLEGE_EMAIL_MESSAGE)
  .pipe(z.email(COLLEGE_EMAIL_MESSAGE).endsWith('.edu', COLLEGE_EMAIL_MESSAGE));

/** Returns the form in which addresses are compared: lower case, without a `+tag`. */
export function getEmailKey(email: string): string {
  return email.toLowerCase().replace(/^([^+@]+)\+[^@]*@/, '$1@');
}
