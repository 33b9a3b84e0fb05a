const timestampFormat = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'medium',
  timeStyle: 'short',
  hourCycle: 'h23',
  timeZone: 'UTC',
});

/** "Jun 1, 2027, 17:30 UTC". Operators work across all campuses, so they get no campus's zone. */
export function formatTimestamp(timestamp: string): string {
  return `${timestampFormat.format(new Date(timestamp))} UTC`;
}
