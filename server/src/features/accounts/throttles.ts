import { RESEND_COOLDOWN_SECONDS } from '@quadlet/core/accounts/inputs';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@quadlet/core/dates';
import ipaddr from 'ipaddr.js';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { signValue } from '../../signature';
import { consumeThrottle, resetThrottle, type Throttle } from '../../throttle';

const TOO_MANY_MAILS_MESSAGE =
  "We've sent several emails to this address. Use the newest, or try again in an hour";
const HOURLY_PASSWORD_LIMIT_MESSAGE =
  'Too many wrong passwords. Reset your password to get in now, or try again in an hour';

export const accountThrottles = {
  /** High, because a whole campus shares a few IP addresses. */
  requestsPerNetwork: { name: 'account_requests', limit: 3000, windowMs: 10 * MINUTE_MS },
  /** For a caller that a known-device token, a session or a mailed token identifies. */
  passwordAttempts: {
    name: 'password_attempts',
    limit: 10,
    windowMs: 10 * MINUTE_MS,
    message: 'Too many wrong passwords. Wait ten minutes, or reset your password',
  },
  signInBurst: {
    name: 'sign_in_burst',
    limit: 10,
    windowMs: 30 * SECOND_MS,
    message: 'Too many wrong passwords. Wait 30 seconds, or reset your password',
  },
  signInsPerAddressAndNetwork: {
    name: 'sign_ins_per_address_and_network',
    limit: 40,
    windowMs: HOUR_MS,
    message: HOURLY_PASSWORD_LIMIT_MESSAGE,
  },
  signInsPerAddress: {
    name: 'sign_ins_per_address',
    limit: 100,
    windowMs: HOUR_MS,
    message: HOURLY_PASSWORD_LIMIT_MESSAGE,
  },
  resendCooldown: {
    name: 'resend_cooldown',
    limit: 1,
    windowMs: RESEND_COOLDOWN_SECONDS * SECOND_MS,
    message: 'Wait a minute before asking for another email',
  },
  mailsPerAddressAndNetwork: {
    name: 'mails_per_address_and_network',
    limit: 10,
    windowMs: HOUR_MS,
    message: TOO_MANY_MAILS_MESSAGE,
  },
  mailsPerAddress: {
    name: 'mails_per_address',
    limit: 30,
    windowMs: HOUR_MS,
    message: TOO_MANY_MAILS_MESSAGE,
  },
  resetAttempts: {
    name: 'reset_attempts',
    limit: 10,
    windowMs: DAY_MS,
    message: 'Too many wrong codes today. Enter the backup code from the email instead',
  },
  /** Counts both the links and their downloads. */
  dataExports: { name: 'data_exports', limit: 30, windowMs: HOUR_MS },
} satisfies Record<string, Throttle>;

type ThrottleContext = Pick<Context, 'config' | 'clock'>;

/** Returns the /64 prefix of an IPv6 `ip`, because one subscriber controls all of it. */
export function getNetwork(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Keeps email and IP addresses out of the `throttles` table. */
function hashSubject({ config }: ThrottleContext, subjectParts: string[]): string {
  return signValue(config.SESSION_SECRET, 'throttle', subjectParts.join(' '));
}

export function countAttempt(
  db: Database,
  context: ThrottleContext,
  throttle: Throttle,
  subjectParts: string[],
): Promise<void> {
  return consumeThrottle(db, throttle, hashSubject(context, subjectParts), context.clock.now());
}

export function resetAttempts(
  context: Context,
  throttle: Throttle,
  subjectParts: string[],
): Promise<void> {
  return resetThrottle(context.db, throttle, hashSubject(context, subjectParts));
}

export function countPublicRequest(context: Context, ip: string): Promise<void> {
  return countAttempt(context.db, context, accountThrottles.requestsPerNetwork, [getNetwork(ip)]);
}

/**
 * One network reaches its own limit first, so it cannot exhaust the address's limit.
 * Each `purpose` is counted separately, so sign-ups cannot suppress a reset mail.
 */
export async function countMailRequest(
  db: Database,
  context: ThrottleContext,
  {
    purpose,
    emailKey,
    ip,
  }: { purpose: 'verification' | 'password_reset'; emailKey: string; ip: string },
): Promise<void> {
  const { mailsPerAddressAndNetwork, mailsPerAddress } = accountThrottles;
  await countAttempt(db, context, mailsPerAddressAndNetwork, [purpose, emailKey, getNetwork(ip)]);
  await countAttempt(db, context, mailsPerAddress, [purpose, emailKey]);
}
