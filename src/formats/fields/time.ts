import { z } from 'zod';
import type { ParseResult } from '../../domain/dose/parseDose';
import { MIN_IMPORT_YEAR } from '../../domain/import/timeRange';
import { DAY_MS, MINUTE_MS } from '../../domain/time/durations';
import { getYear, toEpochDay } from '../../domain/time/localDate';
import { toInstantMs, type TimeOfDay } from '../../domain/time/localTime';
import { parseDate } from './date';
import { quoteValue } from './requireField';

const ISO_INSTANT = z.regexes.datetime({ offset: true });
const CLOCK_TIME = /^(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:[.,]\d{1,9})?)?(?:\s?([ap])\.?m\.?)?$/i;
const DATE_AND_TIME =
  /^(.{6,24}?)(?:T|,?\s)(\d{1,2}:[\d:.,]{2,15}(?:\s?[ap]\.?m\.?)?)\s?(Z|UTC|[+-][\d:]{2,5})?$/i;
const NUMERIC_OFFSET = /^([+-])(0\d|1[0-4])(?::?([0-5]\d))?$/;

interface ClockTime extends TimeOfDay {
  second: number;
}

/** Accepts `18:52`, `18:52:07` and `6:52 pm`. Returns null for other text. */
export function parseClockTime(text: string): ClockTime | null {
  const match = CLOCK_TIME.exec(text);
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

function createTimeError(text: string): { error: string } {
  return { error: `${quoteValue(text)} isn’t a date and time. Write it like 2026-03-25 21:30.` };
}

/** Parses a date with a time of day. A time without an offset is local to `timeZone`. */
export function parseTimeMs(text: string, timeZone: string): ParseResult<number> {
  // Exported files are mostly ISO 8601, which the engine parses several times faster.
  if (ISO_INSTANT.test(text) && getYear(text) >= MIN_IMPORT_YEAR) {
    return { value: Date.parse(text) };
  }
  const match = DATE_AND_TIME.exec(text.trim());
  const [, dateText = '', clockText = '', offsetText] = match ?? [];
  const date = parseDate(match === null ? text : dateText);
  if ('error' in date) {
    return date;
  }
  const clockTime = parseClockTime(clockText);
  if (clockTime === null) {
    return createTimeError(text);
  }
  const secondsMs = clockTime.second * 1000;
  if (offsetText === undefined) {
    return { value: toInstantMs(date.value, clockTime, timeZone) + secondsMs };
  }
  const offsetMinutes = parseOffsetMinutes(offsetText);
  if (offsetMinutes === null) {
    return createTimeError(text);
  }
  const utcMinutes = clockTime.hour * 60 + clockTime.minute - offsetMinutes;
  return { value: toEpochDay(date.value) * DAY_MS + utcMinutes * MINUTE_MS + secondsMs };
}
