import { z } from 'zod';
import type { ImportedTime } from '../../domain/import/importedJournal';
import { MIN_IMPORT_YEAR } from '../../domain/import/timeLimits';
import { getYear, type LocalDate } from '../../domain/time/localDate';
import { getOffsetZone, toInstantMs, type TimeOfDay } from '../../domain/time/localTime';
import type { ParseResult } from '../../lib/parseResult';
import { parseDate } from './date';
import { quoteValue } from './requireField';

const ISO_INSTANT = z.regexes.datetime({ offset: true });
const CLOCK_TIME = /^(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:[.,]\d{1,9})?)?(?:\s?([ap])\.?m\.?)?$/i;
const HOUR_WITH_DAY_PERIOD = /^(\d{1,2})\s?([ap]\.?m\.?)$/i;
/** Excludes `0.25`, which is how a spreadsheet stores 06:00. */
const TIME_WITHOUT_COLON = /^([1-9]|\d\d)[.h](\d\d)/;
const DATE_THEN_TIME = /^(.{6,40}?)(?:T|,?\s)(\d{1,2}(?::|[.h]\d\d$|\s?[ap]\.?m).*)$/i;
const TRAILING_OFFSET = /\s?\(?(Z|UTC|GMT|(?:UTC|GMT)?[+-][\d:]{1,5})\)?$/i;
const UTC_OFFSET = /^(?:Z|UTC|GMT)?\s?(?:([+-])(0?\d|1[0-4])(?::?([0-5]\d))?)?$/i;

interface ClockTime extends TimeOfDay {
  second: number;
}

/** Accepts `18:52`, `18:52:07`, `18.52`, `18h52`, `6:52 pm` and `6pm`. Returns null otherwise. */
export function parseClockTime(text: string): ClockTime | null {
  const colonText = text
    .replace(HOUR_WITH_DAY_PERIOD, '$1:00 $2')
    .replace(TIME_WITHOUT_COLON, '$1:$2');
  const match = CLOCK_TIME.exec(colonText);
  if (match === null) {
    return null;
  }
  const hour = Number(match[1]);
  const dayPeriod = match[4]?.toLowerCase();
  if (hour > (dayPeriod === undefined ? 23 : 12)) {
    return null;
  }
  const dayPeriodStartHour = dayPeriod === 'p' ? 12 : 0;
  return {
    hour: dayPeriod === undefined ? hour : dayPeriodStartHour + (hour % 12),
    minute: Number(match[2]),
    second: Number(match[3] ?? 0),
  };
}

/** Converts `UTC+1` to the zone `+01:00`. Returns null if `text` is not an offset. */
export function parseOffsetZone(text: string): string | null {
  const match = UTC_OFFSET.exec(text);
  if (match === null) {
    return null;
  }
  const [, sign = '+', hours = '0', minutes = '00'] = match;
  return `${sign}${hours.padStart(2, '0')}:${minutes}`;
}

/** `timeText` includes any offset. It is empty if `text` has no time. */
export function splitDateAndTime(text: string): { dateText: string; timeText: string } {
  const [, dateText = text, timeText = ''] = DATE_THEN_TIME.exec(text) ?? [];
  return { dateText, timeText };
}

/**
 * Reads a time of day on `date`, or returns null. Without an offset it is local to `defaultZone`.
 * A bare `Z` or `UTC` does not say where the user was, so it gives no `timeZone`.
 */
export function parseTimeOnDate(
  date: LocalDate,
  timeText: string,
  defaultZone: string,
): ImportedTime | null {
  const offsetText = TRAILING_OFFSET.exec(timeText)?.[1] ?? '';
  const timeZone = offsetText === '' ? defaultZone : parseOffsetZone(offsetText);
  const clockTime = parseClockTime(timeText.replace(TRAILING_OFFSET, ''));
  if (clockTime === null || timeZone === null) {
    return null;
  }
  const timeMs = toInstantMs(date, clockTime, timeZone) + clockTime.second * 1000;
  return /\d/.test(offsetText) ? { timeMs, timeZone } : { timeMs, isFloating: offsetText === '' };
}

/** Parses an unambiguous date with a time of day, as `parseTimeOnDate` reads it. */
export function parseDateTime(text: string, defaultZone: string): ParseResult<ImportedTime> {
  // Exported files are mostly ISO 8601, which the engine parses several times faster.
  if (ISO_INSTANT.test(text) && getYear(text) >= MIN_IMPORT_YEAR) {
    const timeZone = text.endsWith('Z') ? undefined : getOffsetZone(text);
    return { value: { timeMs: Date.parse(text), timeZone } };
  }
  const { dateText, timeText } = splitDateAndTime(text);
  const date = parseDate(dateText);
  if ('error' in date) {
    return date;
  }
  const time = parseTimeOnDate(date.value, timeText, defaultZone);
  return time === null
    ? { error: `${quoteValue(text)} isn’t a date and time. Write it like 2026-03-25 21:30.` }
    : { value: time };
}
