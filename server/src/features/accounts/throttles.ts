import { RESEND_COOLDOWN_SECONDS } from '@quadlet/core/accounts/inputs';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@quadlet/core/dates';
import ipaddr from 'ipaddr.js';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { signValue } from '../../signature';
import { consumeThrottle, resetThrottle, type Throttle } from '../../throttle';

const TOO_MANY_MAILS_MESSAGE = "We've sent several emails to this address. Try again in an hour";

export const accountThrottles = {
  /** High, because a whole campus shares a few IP addresses. */
  requestsPerNetwork: { name: 'account_requests', limit: 3000, windowMs: 10 * MINUTE_MS },
  passwordAttempts: {
    name: 'password_attempts',
    limit: 10,
    windowMs: 10 * MINUTE_MS,
    message: 'Too many wrong passwords. Wait ten minutes, or reset your password',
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
    message: 'Too many wrong codes. Try again tomorrow',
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

export function resetPasswordAttempts(context: Context, subjectParts: string[]): Promise<void> {
  const subject = hashSubject(context, subjectParts);
  return resetThrottle(context.db, accountThrottles.passwordAttempts, subject);
}

export function countPublicRequest(context: Context, ip: string): Promise<void> {
  return countAttempt(context.db, context, accountThrottles.requestsPerNetwork, [getNetwork(ip)]);
}

/** One network reaches its own limit first, so it cannot use up the address's whole allowance. */
export async function countMailRequest(
  db: Database,
  context: ThrottleContext,
  { emailKey, ip }: { emailKey: string; ip: string },
): Promise<void> {
  const { mailsPerAddressAndNetwork, mailsPerAddress } = accountThrottles;
  await countAttempt(db, context, mailsPerAddressAndNetwork, [emailKey, getNetwork(ip)]);
  await countAttempt(db, context, mailsPerAddress, [emailKey]);
}
