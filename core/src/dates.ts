import dayjs from 'dayjs';
import { z } from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** `YYYY-MM-DD`. Never converted to a local `Date`, so no time zone can shift it. Sorts as text. */
export type CalendarDate = string;

export const calendarDateSchema = z.iso
  .date('Choose a valid date')
  .refine((date) => date.startsWith('20'), 'Choose a year from 2000 to 2099');

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Counts the days from `from` to `to`, both inclusive. */
export function countDays(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

const DAY_FORMAT = 'MMM D';
const FULL_FORMAT = 'MMM D, YYYY';

function isSameYear(first: CalendarDate, second: CalendarDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

/** "Jun 1", with the year when it differs from that of `today`. */
export function formatDate(date: CalendarDate, today: CalendarDate): string {
  return dayjs(date).format(isSameYear(date, today) ? DAY_FORMAT : FULL_FORMAT);
}

/** "Jun 1 – Aug 15", "From Jun 1", "Until Aug 15" or "Any dates". */
export function formatDateRange(
  from: CalendarDate | null | undefined,
  to: CalendarDate | null | undefined,
  today: CalendarDate,
): string {
  if (from && to) {
    // "Aug 21 – Aug 14, 2028" would read as reversed, so both ends have a year or neither does.
    const format = isSameYear(from, today) && isSameYear(to, today) ? DAY_FORMAT : FULL_FORMAT;
    return `${dayjs(from).format(format)} – ${dayjs(to).format(format)}`;
  }
  if (from) return `From ${formatDate(from, today)}`;
  return to ? `Until ${formatDate(to, today)}` : 'Any dates';
}

// Constructing a formatter costs about 50 times as much as using one.
const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function formatDateInTimeZone(instant: Date, timeZone: string): CalendarDate {
  let formatter = formatterByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    formatterByTimeZone.set(timeZone, formatter);
  }
  return formatter.format(instant).replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');
}

// Every request needs today's date. A date changes only on a whole minute, in any zone.
const lastDateByTimeZone = new Map<string, { epochMinute: number; date: CalendarDate }>();

/** Returns the calendar date of `instant` in the IANA zone `timeZone`. */
export function getDateInTimeZone(instant: Date, timeZone: string): CalendarDate {
  const epochMinute = Math.floor(instant.getTime() / MINUTE_MS);
  const last = lastDateByTimeZone.get(timeZone);
  if (last?.epochMinute === epochMinute) return last.date;

  const date = formatDateInTimeZone(instant, timeZone);
  lastDateByTimeZone.set(timeZone, { epochMinute, date });
  return date;
}
