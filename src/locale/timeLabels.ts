import { HOUR_MS, MINUTE_MS } from '../domain/time/durations';
import { getJournalDate } from '../domain/time/journalDate';
import { countDaysBetween, getYear, type LocalDate } from '../domain/time/localDate';
import { getEntryZone, getLocalDate, getOffsetZone } from '../domain/time/localTime';
import type { TimeRange } from '../domain/time/timeRange';
import { getZoneOffsetMs } from '../domain/time/zoneOffset';
import { formatDuration } from './duration';
import type { Formatter } from './formatter';

/** Beyond this distance, a weekday name is ambiguous. */
const MAX_WEEKDAY_DISTANCE_DAYS = 6;

/** Matches ` PM – ` in `6:30 PM – 9:00 PM`, but not in `6:30 PM – Sat 9:00 PM`. */
const REPEATED_DAY_PERIOD_PATTERN = / ([AP]M) – (?=[\d:]+ \1$)/;

/** Returns `Friday, January 8`, with the year if it is not that of `today`. */
export function formatLongDate(date: LocalDate, today: LocalDate, formatter: Formatter): string {
  const isCurrentYear = getYear(date) === getYear(today);
  return formatter.formatDate(date, isCurrentYear ? 'longWeekdayMonthDay' : 'full');
}

/** Returns `9:41 PM` on the calendar date `baseDate`, else `Sat 9:41 PM` or `Jan 16 9:41 PM`. */
export function formatTimeWithDay(
  timeMs: number,
  baseDate: LocalDate,
  formatter: Formatter,
): string {
  const date = getLocalDate(timeMs, formatter.timeZone);
  const timeText = formatter.formatTime(timeMs);
  if (date === baseDate) {
    return timeText;
  }
  const isNear = Math.abs(countDaysBetween(baseDate, date)) <= MAX_WEEKDAY_DISTANCE_DAYS;
  return `${formatter.formatDate(date, isNear ? 'weekday' : 'monthDay')} ${timeText}`;
}

/** Returns the offset of the stored instant `time`: `UTC`, `UTC−5` or `UTC+5:45`. */
export function formatUtcOffset(time: string): string {
  const offsetMs = getZoneOffsetMs(Date.parse(time), getOffsetZone(time));
  if (offsetMs === 0) {
    return 'UTC';
  }
  const hours = Math.floor(Math.abs(offsetMs) / HOUR_MS);
  const minutes = (Math.abs(offsetMs) % HOUR_MS) / MINUTE_MS;
  const minutesText = minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`;
  return `UTC${offsetMs < 0 ? '−' : '+'}${hours}${minutesText}`;
}

/** Returns the clock time at which an entry was logged, and its offset if the device's differs. */
export function formatEntryTimeParts(
  time: string,
  formatter: Formatter,
): { clockText: string; offsetText: string | null } {
  const entryZone = getEntryZone(time, formatter.timeZone);
  const journalDate = getJournalDate(time, formatter.dayStartHour);
  return {
    clockText: formatTimeWithDay(Date.parse(time), journalDate, formatter.withTimeZone(entryZone)),
    offsetText: entryZone === formatter.timeZone ? null : formatUtcOffset(time),
  };
}

/**
 * Formats the stored instant `time` for display beside its journal date: `9:41 PM`, `9:41 PM UTC−5`
 * if it was logged in another zone, or `Sat 1:00 AM` between midnight and the day start.
 */
export function formatEntryTime(time: string, formatter: Formatter): string {
  const { clockText, offsetText } = formatEntryTimeParts(time, formatter);
  return offsetText === null ? clockText : `${clockText} ${offsetText}`;
}

/** Formats the stored instant `time` with its journal date: `Yesterday · 9:41 PM`. */
export function formatEntryDateTime(time: string, today: LocalDate, formatter: Formatter): string {
  const date = getJournalDate(time, formatter.dayStartHour);
  return `${formatter.formatRelativeDate(date, today)} · ${formatEntryTime(time, formatter)}`;
}

/** Names the day of the start if it is not `baseDate`, and of the end if it is not the start's. */
export function formatTimeRange(
  { startMs, endMs }: TimeRange,
  baseDate: LocalDate,
  formatter: Formatter,
): string {
  const startText = formatTimeWithDay(startMs, baseDate, formatter);
  if (startMs === endMs) {
    return startText;
  }
  const startDate = getLocalDate(startMs, formatter.timeZone);
  const endText = formatTimeWithDay(endMs, startDate, formatter);
  return `${startText} – ${endText}`.replace(REPEATED_DAY_PERIOD_PATTERN, '–');
}

/** Describes a time relative to the first ingestion: `1 h 29 min in` or `10 min before`. */
export function formatElapsedTime(elapsedMs: number): string {
  if (Math.abs(elapsedMs) < MINUTE_MS) {
    return 'at the start';
  }
  return `${formatDuration(Math.abs(elapsedMs))} ${elapsedMs < 0 ? 'before' : 'in'}`;
}

/** Returns text such as `Sat 12:30 AM · 3 h in`, where `originMs` is the first ingestion. */
export function formatCursorTime(timeMs: number, originMs: number, formatter: Formatter): string {
  const timeText = formatTimeWithDay(timeMs, getLocalDate(originMs, formatter.timeZone), formatter);
  return `${timeText} · ${formatElapsedTime(timeMs - originMs)}`;
}
