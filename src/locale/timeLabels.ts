import { getClockDifferenceMs, HOUR_MS, MINUTE_MS } from '../domain/time/durations';
import { getJournalDate } from '../domain/time/journalDate';
import { countDaysBetween, type LocalDate } from '../domain/time/localDate';
import { getEntryZone, getLocalDate, getOffsetZone } from '../domain/time/localTime';
import type { TimeRange } from '../domain/time/timeRange';
import { getZoneOffsetMs } from '../domain/time/zoneOffset';
import { formatDuration } from './duration';
import type { Formatter } from './formatter';

/** Beyond this distance, a weekday name is ambiguous. */
const MAX_WEEKDAY_DISTANCE_DAYS = 6;

/** Returns `timeText`, after the name of the calendar date of `timeMs` unless that is `baseDate`. */
function prefixDay(
  timeText: string,
  timeMs: number,
  baseDate: LocalDate,
  formatter: Formatter,
): string {
  const date = getLocalDate(timeMs, formatter.timeZone);
  if (date === baseDate) {
    return timeText;
  }
  const isNear = Math.abs(countDaysBetween(baseDate, date)) <= MAX_WEEKDAY_DISTANCE_DAYS;
  return `${formatter.formatDate(date, isNear ? 'weekday' : 'monthDay')} ${timeText}`;
}

/** Returns `9:41 PM` on the calendar date `baseDate`, else `Sat 9:41 PM` or `Jan 16 9:41 PM`. */
export function formatTimeWithDay(
  timeMs: number,
  baseDate: LocalDate,
  formatter: Formatter,
): string {
  return prefixDay(formatter.formatTime(timeMs), timeMs, baseDate, formatter);
}

/**
 * Returns the offset of the stored instant `time`, such as `UTC−5` or `UTC+5:45`, or null if the
 * device's zone had the same offset at that instant.
 */
export function formatForeignOffset(time: string, { timeZone }: Formatter): string | null {
  const entryZone = getEntryZone(time, timeZone);
  if (entryZone === timeZone) {
    return null;
  }
  const offsetMs = getZoneOffsetMs(Date.parse(time), entryZone);
  if (offsetMs === 0) {
    return 'UTC';
  }
  const hours = Math.floor(Math.abs(offsetMs) / HOUR_MS);
  const minutes = (Math.abs(offsetMs) % HOUR_MS) / MINUTE_MS;
  const minutesText = minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`;
  return `UTC${offsetMs < 0 ? '−' : '+'}${hours}${minutesText}`;
}

/**
 * Returns the clock time of the stored instant `time`, for display beside its journal date:
 * `9:41 PM`, or `Sat 1:00 AM` between midnight and the day start.
 */
export function formatEntryClockTime(time: string, formatter: Formatter): string {
  const journalDate = getJournalDate(time, formatter.dayStartHour);
  return formatTimeWithDay(
    Date.parse(time),
    journalDate,
    formatter.withTimeZone(getOffsetZone(time)),
  );
}

/** As `formatEntryClockTime`, but `9:41 PM UTC−5` for a time that was logged in another zone. */
export function formatEntryTime(time: string, formatter: Formatter): string {
  const clockText = formatEntryClockTime(time, formatter);
  const offsetText = formatForeignOffset(time, formatter);
  return offsetText === null ? clockText : `${clockText} ${offsetText}`;
}

/** Formats the stored instant `time` with its journal date: `Yesterday · 9:41 PM`. */
export function formatEntryDateTime(time: string, today: LocalDate, formatter: Formatter): string {
  const date = getJournalDate(time, formatter.dayStartHour);
  return `${formatter.formatRelativeDate(date, today)} · ${formatEntryTime(time, formatter)}`;
}

/** Names the day of the start if it is not `baseDate`, and of the end if it is not the start's. */
export function formatTimeRange(
  range: TimeRange,
  baseDate: LocalDate,
  formatter: Formatter,
): string {
  const { startMs, endMs } = range;
  const startText = formatTimeWithDay(startMs, baseDate, formatter);
  if (startMs === endMs) {
    return startText;
  }
  const startDate = getLocalDate(startMs, formatter.timeZone);
  return startDate === getLocalDate(endMs, formatter.timeZone)
    ? prefixDay(formatter.formatSameDayRange(range), startMs, baseDate, formatter)
    : `${startText} – ${formatTimeWithDay(endMs, startDate, formatter)}`;
}

/**
 * Says where the stored instant `time` falls: relative to `firstDoseTime`, the earliest other dose
 * of its experience, or without one relative to now.
 */
export function describeTimePosition(
  time: string,
  firstDoseTime: string | undefined,
  nowMs: number,
  formatter: Formatter,
): string {
  const timeMs = Date.parse(time);
  if (firstDoseTime === undefined) {
    const remainingMs = getClockDifferenceMs(nowMs, timeMs);
    return remainingMs > 0
      ? `${formatDuration(remainingMs)} from now`
      : formatter.formatTimeAgo(time, nowMs);
  }
  const elapsedMs = getClockDifferenceMs(Date.parse(firstDoseTime), timeMs);
  if (elapsedMs === 0) {
    return 'same time as the first dose';
  }
  return elapsedMs > 0
    ? `${formatDuration(elapsedMs)} after the first dose`
    : `${formatDuration(-elapsedMs)} before the next logged dose`;
}

/** Returns `1 h 29 min in` or `10 min before`, where `originMs` is the first ingestion. */
export function formatElapsedTime(timeMs: number, originMs: number): string {
  const elapsedMs = getClockDifferenceMs(originMs, timeMs);
  if (elapsedMs === 0) {
    return 'at the start';
  }
  return `${formatDuration(Math.abs(elapsedMs))} ${elapsedMs < 0 ? 'before' : 'in'}`;
}

/** Returns text such as `Sat 12:30 AM · 3 h in`, where `originMs` is the first ingestion. */
export function formatCursorTime(timeMs: number, originMs: number, formatter: Formatter): string {
  const timeText = formatTimeWithDay(timeMs, getLocalDate(originMs, formatter.timeZone), formatter);
  return `${timeText} · ${formatElapsedTime(timeMs, originMs)}`;
}
