import { HOUR_MS, MINUTE_MS } from '@quadlet/core/dates';
import { APP_NAME } from '@quadlet/core/links';
import { composeMail } from '../../mail/compose-mail';
import type { Mail } from '../../ports';
import { tokenLifetimesMs } from './account-tokens';
import type { ResetCodes } from './reset-codes';

// No mail here quotes a display name, because a stranger can sign up with any address and name.

const IGNORE_FOOTER = "If this wasn't you, ignore this email. Nothing will change.";

export function composeVerificationMail(to: string, url: string): Mail {
  return composeMail({
    to,
    subject: `Verify your email for ${APP_NAME}`,
    paragraphs: [
      'Verify your college email to see rentals, sublets and roommates at your campus.',
      `The link works for ${tokenLifetimesMs.verification / HOUR_MS} hours.`,
    ],
    action: { label: 'Verify my email', url },
    footer: IGNORE_FOOTER,
  });
}

export function composeExistingAccountMail(to: string): Mail {
  return composeMail({
    to,
    subject: `You already have a ${APP_NAME} account`,
    paragraphs: [
      'Someone tried to sign up with this address, which already has an account.',
      'If it was you, tap Sign Out in the app, then Sign In. "Forgot password?" there sets a new password.',
    ],
    footer: IGNORE_FOOTER,
  });
}

export function composeResetCodeMail(to: string, { code, backupCode }: ResetCodes): Mail {
  const groupedBackupCode = backupCode.replace(/\d{4}(?=\d)/g, '$& ');
  return composeMail({
    to,
    subject: `Reset your ${APP_NAME} password`,
    paragraphs: [
      `Your code is ${code}`,
      `Enter it in the app within ${tokenLifetimesMs.password_reset / MINUTE_MS} minutes. Never share it: anyone who asks for it is trying to take your account.`,
      `If the app doesn't accept it, enter this backup code instead: ${groupedBackupCode}`,
    ],
    footer: IGNORE_FOOTER,
  });
}

export function composeMissingAccountMail(to: string): Mail {
  return composeMail({
    to,
    subject: `This address has no ${APP_NAME} account`,
    paragraphs: [
      'Someone asked to reset the password for this address, but it has no verified account.',
      'If it was you, tap Sign Up in the app.',
    ],
    footer: IGNORE_FOOTER,
  });
}

export function composePasswordChangedMail(to: string): Mail {
  return composeMail({
    to,
    subject: `Your ${APP_NAME} password was changed`,
    paragraphs: ['Your password was changed, and your other devices were signed out.'],
    footer: 'If this wasn\'t you, tap "Forgot password?" on the Sign In screen right away.',
  });
}

export function composeAccountDeletedMail(to: string): Mail {
  return composeMail({
    to,
    subject: `Your ${APP_NAME} account was deleted`,
    paragraphs: ['Your account, listings, photos and saved places were deleted.'],
    footer: 'You can sign up again with this address at any time.',
  });
}
