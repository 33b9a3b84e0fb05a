import { DAY_MS } from '../dates';

/** The poster is asked "Still available?" after this long without activity. */
export const CONFIRMATION_INTERVAL_MS = 21 * DAY_MS;
const CONFIRMATION_TIMEOUT_MS = 7 * DAY_MS;

export function isListingStale(confirmationRequestedAt: string | null, now: Date): boolean {
  if (confirmationRequestedAt === null) return false;
  return now.getTime() - Date.parse(confirmationRequestedAt) >= CONFIRMATION_TIMEOUT_MS;
}
