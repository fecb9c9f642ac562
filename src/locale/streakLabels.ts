import { HOUR_MS } from '../domain/time/durations';
import type { Formatter } from './formatter';

const ELAPSED_TIME_LIMIT_MS = 48 * HOUR_MS;

/** A streak of "1 day" can be minutes old. Returns the elapsed time, or null from 48 hours on. */
export function describeRecentUse(
  lastUseTime: string | null,
  nowMs: number,
  formatter: Formatter,
): string | null {
  return lastUseTime !== null && nowMs - Date.parse(lastUseTime) < ELAPSED_TIME_LIMIT_MS
    ? `Last use ${formatter.formatTimeAgo(lastUseTime, nowMs)}`
    : null;
}
