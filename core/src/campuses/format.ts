import type { University } from './university';

/** "Madison, WI", or an empty string for a campus that has no town on record. */
export function formatCampusTown({ city, state }: Pick<University, 'city' | 'state'>): string {
  return [city, state].filter(Boolean).join(', ');
}
