import { countDays, type CalendarDate } from '../dates';

/** Both dates are inclusive. */
export interface Stay {
  from: CalendarDate;
  to: CalendarDate;
}

export interface Availability {
  availableFrom: CalendarDate;
  availableTo: CalendarDate | null;
}

export function getStay({ from, to }: Partial<Stay>): Stay | null {
  return from && to ? { from, to } : null;
}

/** Returns the part of `stay` in which the listing is available, or null when there is none. */
export function getCoveredStay(listing: Availability, stay: Stay): Stay | null {
  const { availableFrom, availableTo } = listing;
  const from = availableFrom > stay.from ? availableFrom : stay.from;
  const to = availableTo !== null && availableTo < stay.to ? availableTo : stay.to;
  return from <= to ? { from, to } : null;
}

export function getDateFit(listing: Availability, stay: Stay) {
  const coveredStay = getCoveredStay(listing, stay);
  if (!coveredStay) return { isWholeStay: false, label: 'Outside your dates' };
  const coveredDayCount = countDays(coveredStay.from, coveredStay.to);
  const dayCount = countDays(stay.from, stay.to);
  return coveredDayCount === dayCount
    ? { isWholeStay: true, label: 'Covers your whole stay' }
    : { isWholeStay: false, label: `Covers ${coveredDayCount} of your ${dayCount} days` };
}
