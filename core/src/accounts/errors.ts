import { defineError } from '../contract/errors';

export const accountErrors = {
  wrongCredentials: defineError('wrong_credentials', 401, 'Wrong email or password'),
  banned: defineError('account_banned', 403, 'This account was banned for breaking the terms'),
  invalidLink: defineError(
    'invalid_verification_link',
    400,
    'That link has expired or is for another sign-up. Use the newest email, or tap Resend',
  ),
  alreadyVerified: defineError('already_verified', 409, 'Your email is already verified'),
};
