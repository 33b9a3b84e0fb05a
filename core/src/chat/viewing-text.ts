import { getViewingTimes, type Viewing, type ViewingMode } from './viewing';

export const viewingTitles: Record<ViewingMode, string> = {
  in_person: 'In-person viewing',
  video: 'Video viewing',
};

/** "Tue, Jun 1, 5:30 PM CDT". Without `timeZone`, in the zone of the device, unnamed. */
export function formatViewingTime(time: string, timeZone?: string): string {
  const instant = new Date(time);
  const date = instant.toLocaleDateString('en-US', {
    timeZone,
    weekday: 'short',
    month: 'short',
    day: 'numeric',
  });
  const clockTime = instant.toLocaleTimeString('en-US', {
    timeZone,
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: timeZone ? 'short' : undefined,
  });
  // Some ICU versions put a narrow no-break space before AM and PM.
  return `${date}, ${clockTime.replace(/\s/g, ' ')}`;
}

/** The text of a viewing message, as Chats, pushes and reports show it. */
export function describeViewing(viewing: Viewing, campusTimeZone: string): string {
  const times = getViewingTimes(viewing).map((time) => formatViewingTime(time, campusTimeZone));
  return `${viewingTitles[viewing.mode]} ${viewing.status}: ${times.join(' or ')}`;
}
