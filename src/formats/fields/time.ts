import { z } from 'zod';
import { MIN_IMPORT_YEAR } from '../../domain/import/timeLimits';
import { DAY_MS, MINUTE_MS } from '../../domain/time/durations';
import { getYear, toEpochDay } from '../../domain/time/localDate';
import { toInstantMs, toMinuteOfDay, type TimeOfDay } from '../../domain/time/localTime';
import type { ParseResult } from '../../lib/parseResult';
import { parseDate } from './date';
import { quoteValue } from './requireField';

const ISO_INSTANT = z.regexes.datetime({ offset: true });
const CLOCK_TIME = /^(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:[.,]\d{1,9})?)?(?:\s?([ap])\.?m\.?)?$/i;
const HOUR_WITH_DAY_PERIOD = /^(\d{1,2})\s?([ap]\.?m\.?)$/i;
/** Excludes `0.25`, which is how a spreadsheet stores 06:00. */
const TIME_WITHOUT_COLON = /^([1-9]|\d\d)[.h](\d\d)/;
const DATE_THEN_TIME = /^(.{6,40}?)(?:T|,?\s)(\d{1,2}(?::|[.h]\d\d$|\s?[ap]\.?m).*)$/i;
const TRAILING_OFFSET = /\s?(Z|UTC|[+-][\d:]{2,5})$/i;
const NUMERIC_OFFSET = /^([+-])(0\d|1[0-4])(?::?([0-5]\d))?$/;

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

function parseOffsetMinutes(text: string): number | null {
  const match = NUMERIC_OFFSET.exec(text);
  if (match === null) {
    return /^(Z|UTC)$/i.test(text) ? 0 : null;
  }
  const minutes = Number(match[2]) * 60 + Number(match[3] ?? 0);
  return match[1] === '-' ? -minutes : minutes;
}

/** `timeText` includes any offset. It is empty if `text` has no time. */
export function splitDateAndTime(text: string): { dateText: string; timeText: string } {
  const [, dateText = text, timeText = ''] = DATE_THEN_TIME.exec(text) ?? [];
  return { dateText, timeText };
}

function createTimeError(text: string): { error: string } {
  return { error: `${quoteValue(text)} isn’t a date and time. Write it like 2026-03-25 21:30.` };
}

/** Parses a date with a time of day. A time without an offset is local to `timeZone`. */
export function parseTimeMs(text: string, timeZone: string): ParseResult<number> {
  // Exported files are mostly ISO 8601, which the engine parses several times faster.
  if (ISO_INSTANT.test(text) && getYear(text) >= MIN_IMPORT_YEAR) {
    return { value: Date.parse(text) };
  }
  const { dateText, timeText } = splitDateAndTime(text);
  const date = parseDate(dateText);
  if ('error' in date) {
    return date;
  }
  const clockTime = parseClockTime(timeText.replace(TRAILING_OFFSET, ''));
  if (clockTime === null) {
    return createTimeError(text);
  }
  const secondsMs = clockTime.second * 1000;
  const offsetText = TRAILING_OFFSET.exec(timeText)?.[1];
  if (offsetText === undefined) {
    return { value: toInstantMs(date.value, clockTime, timeZone) + secondsMs };
  }
  const offsetMinutes = parseOffsetMinutes(offsetText);
  if (offsetMinutes === null) {
    return createTimeError(text);
  }
  const utcMinutes = toMinuteOfDay(clockTime) - offsetMinutes;
  return { value: toEpochDay(date.value) * DAY_MS + utcMinutes * MINUTE_MS + secondsMs };
}
