import type { CalendarDate } from '../dates';

export const listingStatuses = ['draft', 'active', 'paused', 'rented', 'removed'] as const;
export type ListingStatus = (typeof listingStatuses)[number];

const statusTransitions: Record<ListingStatus, ListingStatus[]> = {
  draft: ['active', 'removed'],
  active: ['paused', 'rented', 'removed'],
  paused: ['active', 'rented', 'removed'],
  rented: ['removed'],
  removed: [],
};

export function canChangeStatus(from: ListingStatus, to: ListingStatus): boolean {
  return statusTransitions[from].includes(to);
}

/** `availableTo` is inclusive, and `today` is the date at the campus. */
export function hasEnded(availableTo: CalendarDate | null, today: CalendarDate): boolean {
  return availableTo !== null && availableTo < today;
}

/** An active listing whose end date has passed counts as paused. */
export function getEffectiveStatus(
  { status, availableTo }: { status: ListingStatus; availableTo: CalendarDate | null },
  today: CalendarDate,
): ListingStatus {
  return status === 'active' && hasEnded(availableTo, today) ? 'paused' : status;
}
