import dayjs from 'dayjs';

const WEEKDAY_RANGE_DAYS = 6;

export function formatClockTime(time: string): string {
  return dayjs(time).format('h:mm A');
}

/** "Today", "Yesterday", "Monday", "Jun 1" or "Jun 1, 2026", in the zone of the device. */
export function formatDay(time: string, now = dayjs()): string {
  const day = dayjs(time);
  const ageDays = now.startOf('day').diff(day.startOf('day'), 'day');
  // A negative age means that the clock of the device is slow.
  if (ageDays <= 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  if (ageDays <= WEEKDAY_RANGE_DAYS) return day.format('dddd');
  return day.format(day.isSame(now, 'year') ? 'MMM D' : 'MMM D, YYYY');
}

/** The time for today, and the day for anything earlier. */
export function formatActivityTime(time: string): string {
  return dayjs().isAfter(time, 'day') ? formatDay(time) : formatClockTime(time);
}
