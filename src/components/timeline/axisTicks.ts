import {
  DAY_MS,
  DAYS_PER_WEEK,
  floorToMinute,
  HOUR_MS,
  MINUTE_MS,
} from '../../domain/time/durations';
import { addDays } from '../../domain/time/localDate';
import { getLocalDate, getTimeOfDay, toInstantMs } from '../../domain/time/localTime';
import { getDurationMs, isInRange, type TimeRange } from '../../domain/time/timeRange';
import { formatDuration } from '../../locale/duration';
import type { Formatter } from '../../locale/formatter';

export interface Tick {
  timeMs: number;
  label: string;
}

const TICK_INTERVALS_MS = [
  ...[1, 2, 5, 10, 15, 30].map((minutes) => minutes * MINUTE_MS),
  ...[1, 2, 3, 4, 6, 12].map((hours) => hours * HOUR_MS),
];

/** Returns the shortest round interval that divides `range` into at most `maxCount` parts. */
export function selectTickIntervalMs(range: TimeRange, maxCount: number): number {
  const minIntervalMs = getDurationMs(range) / maxCount;
  return (
    TICK_INTERVALS_MS.find((intervalMs) => intervalMs >= minIntervalMs) ??
    Math.ceil(minIntervalMs / DAY_MS) * DAY_MS
  );
}

/** Returns the instants in `range` that are a multiple of `intervalMs` from `originMs`. */
function listMultiplesMs(range: TimeRange, originMs: number, intervalMs: number): number[] {
  const firstIndex = Math.ceil((range.startMs - originMs) / intervalMs);
  const lastIndex = Math.floor((range.endMs - originMs) / intervalMs);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => originMs + (firstIndex + index) * intervalMs,
  );
}

/** Steps by elapsed time, so the hour that repeats when daylight saving ends has ticks too. */
function listMinuteTicksMs(range: TimeRange, intervalMs: number, timeZone: string): number[] {
  const { minute } = getTimeOfDay(range.startMs, timeZone);
  const hourStartMs = floorToMinute(range.startMs) - minute * MINUTE_MS;
  return listMultiplesMs(range, hourStartMs, intervalMs);
}

/** Steps by local time from midnight, so ticks keep their hours across daylight saving. */
function listHourTicksMs(range: TimeRange, intervalMs: number, timeZone: string): number[] {
  const startDate = getLocalDate(range.startMs, timeZone);
  const offsetRange = { startMs: 0, endMs: getDurationMs(range) + 2 * DAY_MS };
  return listMultiplesMs(offsetRange, 0, intervalMs)
    .map((offsetMs) => {
      const date = addDays(startDate, Math.floor(offsetMs / DAY_MS));
      return toInstantMs(date, { hour: (offsetMs % DAY_MS) / HOUR_MS, minute: 0 }, timeZone);
    })
    .filter((timeMs) => isInRange(timeMs, range));
}

function formatClockTick(timeMs: number, range: TimeRange, formatter: Formatter): string {
  const date = getLocalDate(timeMs, formatter.timeZone);
  const isDayStart = date !== getLocalDate(timeMs - 1, formatter.timeZone);
  const dayCount = getDurationMs(range) / DAY_MS;
  if (isDayStart && dayCount > 1) {
    return formatter.formatDate(date, dayCount < DAYS_PER_WEEK ? 'weekday' : 'monthDay');
  }
  return formatter.formatCompactTime(timeMs);
}

/** Returns ticks at round local times. In a range of over a day, midnight has the day's name. */
export function listClockTicks(range: TimeRange, intervalMs: number, formatter: Formatter): Tick[] {
  const listTicksMs = intervalMs <= HOUR_MS ? listMinuteTicksMs : listHourTicksMs;
  return listTicksMs(range, intervalMs, formatter.timeZone).map((timeMs) => ({
    timeMs,
    label: formatClockTick(timeMs, range, formatter),
  }));
}

/** Returns ticks at round durations after `originMs`. */
export function listElapsedTicks(range: TimeRange, intervalMs: number, originMs: number): Tick[] {
  const formatLabel = (elapsedMs: number): string => {
    if (elapsedMs === 0) {
      return '0';
    }
    // One unit for the whole axis: 60 h, not 2 days 12 h.
    const isHourAxis = intervalMs >= HOUR_MS && intervalMs <= DAY_MS;
    return isHourAxis ? `${elapsedMs / HOUR_MS} h` : formatDuration(elapsedMs);
  };
  return listMultiplesMs(range, originMs, intervalMs)
    .filter((timeMs) => timeMs >= originMs)
    .map((timeMs) => ({ timeMs, label: formatLabel(timeMs - originMs) }));
}
