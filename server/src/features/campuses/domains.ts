import { z } from 'zod';

const MAX_DOMAIN_LENGTH = 253;
const INVALID_DOMAIN_MESSAGE = 'Enter a .edu domain, such as example.edu';

export const eduDomainSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_DOMAIN_LENGTH, INVALID_DOMAIN_MESSAGE)
  .regex(/^([a-z0-9-]+\.)+edu$/, INVALID_DOMAIN_MESSAGE);

export function getEmailDomain(email: string): string {
  return email
    .slice(email.lastIndexOf('@') + 1)
    .trim()
    .toLowerCase();
}

/** `g.ucla.edu` gives `ucla.edu`. */
export function getRegisteredDomain(domain: string): string {
  return domain.split('.').slice(-2).join('.');
}

/** `a.b.edu` gives `a.b.edu` and `b.edu`. */
export function getDomainSuffixes(domain: string): string[] {
  const labels = domain.split('.');
  return labels.slice(0, -1).map((_label, index) => labels.slice(index).join('.'));
}
