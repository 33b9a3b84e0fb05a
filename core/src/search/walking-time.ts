/** 3 mph, on streets that are a quarter longer than the straight line. */
const WALKING_MINUTES_PER_MILE = 25;
const MAX_WALKING_MILES = 2;

/** Returns an estimate such as "~10 min walk", or null for a distance that few would walk. */
export function formatWalkingTime(miles: number): string | null {
  if (miles > MAX_WALKING_MILES) return null;
  return `~${Math.max(1, Math.round(miles * WALKING_MINUTES_PER_MILE))} min walk`;
}
