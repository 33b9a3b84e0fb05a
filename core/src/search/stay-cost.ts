import { addDays, type CalendarDate } from '../dates';
import type { Stay } from './stay';

const CENTS_PER_DOLLAR = 100;

export interface MonthlyCosts {
  priceMonthly: number;
  utilitiesIncluded: boolean;
  utilitiesMonthly: number | null;
}

/** The cents that `monthlyDollars` accrues from the start of year 0 to the end of `date`. */
function getAccruedCents(monthlyDollars: number, date: CalendarDate): number {
  const day = new Date(date);
  const lastDayOfMonth = new Date(Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + 1, 0));
  const monthlyCents = monthlyDollars * CENTS_PER_DOLLAR;
  const elapsedMonthCount = day.getUTCFullYear() * 12 + day.getUTCMonth();
  const currentMonthCents = Math.round(
    (monthlyCents * day.getUTCDate()) / lastDayOfMonth.getUTCDate(),
  );
  return elapsedMonthCount * monthlyCents + currentMonthCents;
}

/**
 * Charges each day its share of its calendar month. Subtracting two running totals makes the
 * parts of any split of `stay` add up exactly.
 */
export function prorateCents(monthlyDollars: number, stay: Stay): number {
  return (
    getAccruedCents(monthlyDollars, stay.to) -
    getAccruedCents(monthlyDollars, addDays(stay.from, -1))
  );
}

function prorateDollars(monthlyDollars: number, stay: Stay): number {
  return Math.round(prorateCents(monthlyDollars, stay) / CENTS_PER_DOLLAR);
}

/** In whole dollars. The deposit is left out, because it is paid back. */
export function getStayCost(listing: MonthlyCosts, stay: Stay) {
  const utilitiesMonthly = listing.utilitiesIncluded ? 0 : (listing.utilitiesMonthly ?? 0);
  const rent = prorateDollars(listing.priceMonthly, stay);
  const utilities = prorateDollars(utilitiesMonthly, stay);
  return { rent, utilities, total: rent + utilities };
}
