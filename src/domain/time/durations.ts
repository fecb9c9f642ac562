export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const HOURS_PER_DAY = 24;
export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

export function floorToMinute(timeMs: number): number {
  return Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;
}

/** Returns `endMs - startMs` without the seconds of either, as their displayed times differ. */
export function getClockDifferenceMs(startMs: number, endMs: number): number {
  return floorToMinute(endMs) - floorToMinute(startMs);
}
