import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time/durations';

/** Returns text such as `45 min`, `2 h 5 min` or `3 days 4 h`, rounded down. */
export function formatDuration(durationMs: number): string {
  if (durationMs < HOUR_MS) {
    return `${Math.floor(durationMs / MINUTE_MS)} min`;
  }
  if (durationMs < 2 * DAY_MS) {
    const hours = Math.floor(durationMs / HOUR_MS);
    const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
    return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
  }
  const days = Math.floor(durationMs / DAY_MS);
  const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  return hours === 0 ? `${days} days` : `${days} days ${hours} h`;
}
