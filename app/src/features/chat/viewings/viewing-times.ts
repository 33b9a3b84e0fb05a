import { formatViewingTime } from '@quadlet/core/chat/viewing-text';
import { getDateInTimeZone, MINUTE_MS, type CalendarDate } from '@quadlet/core/dates';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const FIRST_SLOT_TIME = '08:00';
const SLOT_MINUTES = 30;
const SLOT_COUNT = 27;

/** Returns how far the clocks of `timeZone` are ahead of UTC at `instant`, in minutes. */
function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  const clockTime = instant.toLocaleTimeString('en-GB', {
    timeZone,
    hourCycle: 'h23',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
  });
  const wallClockMs = Date.parse(`${getDateInTimeZone(instant, timeZone)}T${clockTime}Z`);
  return Math.round((wallClockMs - instant.getTime()) / MINUTE_MS);
}

/** Returns the instant at which the clocks of `timeZone` show `wallClock`, in milliseconds. */
function convertWallClock(wallClock: string, timeZone: string): number {
  const wallClockMs = Date.parse(`${wallClock}Z`);
  const subtractOffsetAt = (instantMs: number) =>
    wallClockMs - getUtcOffsetMinutes(new Date(instantMs), timeZone) * MINUTE_MS;
  // The first estimate can fall on the other side of a daylight saving change.
  return subtractOffsetAt(subtractOffsetAt(wallClockMs));
}

function isDeviceOnCampusTime(instant: Date, campusTimeZone: string): boolean {
  return getUtcOffsetMinutes(instant, campusTimeZone) === -instant.getTimezoneOffset();
}

export interface TimeSlot {
  time: string;
  label: string;
  /** Undefined when the clock of the device shows the same as that of the campus. */
  deviceLabel: string | undefined;
}

/** Returns the half hours of `date` at the campus that are after `now`. */
export function getTimeSlots(date: CalendarDate, timeZone: string, now: Date): TimeSlot[] {
  const firstWallClock = `${date}T${FIRST_SLOT_TIME}`;
  const firstSlotMs = convertWallClock(firstWallClock, timeZone);
  const hasDeviceLabels = !isDeviceOnCampusTime(new Date(firstSlotMs), timeZone);
  const slots = Array.from({ length: SLOT_COUNT }, (_, index) => {
    const offsetMinutes = index * SLOT_MINUTES;
    const instant = dayjs(firstSlotMs).add(offsetMinutes, 'minute');
    return {
      time: instant.toISOString(),
      // UTC arithmetic is not shifted by a daylight saving change in the zone of the device.
      label: dayjs.utc(firstWallClock).add(offsetMinutes, 'minute').format('h:mm A'),
      deviceLabel: hasDeviceLabels ? instant.format('ddd h:mm A') : undefined,
    };
  });
  return slots.filter(({ time }) => new Date(time) > now);
}

/** Returns null when the clock of the device shows the same as that of the campus. */
export function formatDeviceTime(time: string, campusTimeZone: string): string | null {
  if (isDeviceOnCampusTime(new Date(time), campusTimeZone)) return null;
  return `${formatViewingTime(time)} for you`;
}
