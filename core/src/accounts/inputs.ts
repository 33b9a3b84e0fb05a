import { z } from 'zod';
import { countCharacters } from '../contract/fields';
import { createPublicTextSchema } from '../safety/public-text';
import { collegeEmailSchema } from './email';

export const DELETED_USER_NAME = 'Deleted user';
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const RESET_CODE_LENGTH = 8;
/** The reset mail's second code. It is too long to guess, so it needs no attempt limit. */
export const BACKUP_CODE_LENGTH = 20;
export const RESEND_COOLDOWN_SECONDS = 60;

const displayNameSchema = createPublicTextSchema({ label: 'Name', min: 2, max: 40 }).refine(
  (name) => name.toLowerCase() !== DELETED_USER_NAME.toLowerCase(),
  'Choose another name',
);

function createPasswordSchema(minLength: number, tooShortMessage: string) {
  return z
    .string(tooShortMessage)
    .refine((password) => countCharacters(password) >= minLength, tooShortMessage)
    .refine(
      (password) => countCharacters(password) <= MAX_PASSWORD_LENGTH,
      `Password can have at most ${MAX_PASSWORD_LENGTH} characters`,
    )
    .meta({ minLength, maxLength: MAX_PASSWORD_LENGTH });
}

const currentPasswordSchema = createPasswordSchema(1, 'Enter your password');
const newPasswordSchema = createPasswordSchema(
  MIN_PASSWORD_LENGTH,
  `Password needs at least ${MIN_PASSWORD_LENGTH} characters`,
);

const resetCodeMessage = `Enter the ${RESET_CODE_LENGTH}-digit code from the email`;
const resetCodeSchema = z
  .string(resetCodeMessage)
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(/^\d+$/, resetCodeMessage)
  .min(RESET_CODE_LENGTH, resetCodeMessage)
  .refine(
    (code) => code.length <= RESET_CODE_LENGTH || code.length === BACKUP_CODE_LENGTH,
    `The code has ${RESET_CODE_LENGTH} digits, and the backup code has ${BACKUP_CODE_LENGTH}`,
  );

export const emailInputSchema = z.object({ email: collegeEmailSchema });
export const nameInputSchema = z.object({ displayName: displayNameSchema });
export const passwordInputSchema = z.object({ password: currentPasswordSchema });

export const signUpSchema = z.object({
  email: collegeEmailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
});
export type SignUpInput = z.infer<typeof signUpSchema>;

export const credentialsSchema = z.object({
  email: collegeEmailSchema,
  password: currentPasswordSchema,
});

export const signInSchema = credentialsSchema.extend({
  knownDeviceToken: z
    .string()
    .max(200)
    .optional()
    .describe("From an earlier session. Exempts this device from other callers' failed attempts"),
});
export type SignInInput = z.infer<typeof signInSchema>;

export const resetPasswordSchema = z.object({
  email: collegeEmailSchema,
  code: resetCodeSchema,
  newPassword: newPasswordSchema,
});

export const changePasswordSchema = z.object({
  password: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
