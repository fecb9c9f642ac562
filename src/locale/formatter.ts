import dayjs from 'dayjs';
import { roundDose } from '../domain/dose/roundDose';
import { DAY_MS, MINUTE_MS } from '../domain/time/durations';
import { getJournalDate, getToday } from '../domain/time/journalDate';
import { countDaysBetween, getYear, type LocalDate } from '../domain/time/localDate';
import { getTimeOfDay, type TimeOfDay } from '../domain/time/localTime';
import type { TimeRange } from '../domain/time/timeRange';
import { memoize } from '../lib/memoize';
import { pluralize } from '../lib/text/transformText';
import { DATE_PATTERNS, type DateOrder, type DateStyle } from './datePatterns';
import { formatDuration } from './duration';

interface FormatOptions {
  timeZone: string;
  countryCode: string;
  dayStartHour: number;
  uses24HourClock: boolean;
  dateOrder: DateOrder;
  decimalSeparator: string;
  groupingSeparator: string;
}

/** Formats dates, times and numbers by the device's conventions. */
export interface Formatter extends FormatOptions {
  formatDate(date: LocalDate, style: DateStyle): string;
  /** `Today`, `Yesterday`, `Tomorrow`, `Wed, Jan 6`, or `Jan 6, 2026` in another year. */
  formatRelativeDate(date: LocalDate, today: LocalDate): string;
  /** `9:41 PM` or `21:41`. */
  formatTime(timeMs: number): string;
  /** `9 PM` or `21:00`. */
  formatHour(hour: number): string;
  /** As `formatTime`, but `9 PM` for a full hour on a 12-hour clock. For chart axes. */
  formatCompactTime(timeMs: number): string;
  /** `6:30–9:00 PM`, `11:00 AM – 1:00 PM` or `18:30 – 21:00`. */
  formatSameDayRange(range: TimeRange): string;
  /** For a stored `time`: `just now`, `2 h 5 min ago`, or from 48 hours on `3 days ago`. */
  formatTimeAgo(time: string, nowMs: number): string;
  /** Never groups digits, because `1,500` is ambiguous as a dose. */
  formatNumber(value: number): string;
  formatFixed(value: number, fractionDigits: number): string;
  /** A count with grouped digits: `25,005`. */
  formatInteger(value: number): string;
  /** `1 day` or `1,200 days`. */
  formatCount(count: number, singular: string, plural?: string): string;
  /** Returns the formatter for the clock times of `timeZone`. It keeps its identity. */
  withTimeZone(timeZone: string): Formatter;
}

const RELATIVE_DAY_LABELS = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** The limit of `toFixed`. */
const MAX_FRACTION_DIGITS = 100;
const DIGIT_GROUP_BASE = 1000;

function getDayPeriod(hour: number): string {
  return hour < 12 ? 'AM' : 'PM';
}

function toTwelveHour(hour: number): number {
  return hour % 12 || 12;
}

function padDigits(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** Returns the fewest fraction digits that represent `value` exactly. */
function countFractionDigits(value: number): number {
  let digitCount = 0;
  while (digitCount < MAX_FRACTION_DIGITS && Number(value.toFixed(digitCount)) !== value) {
    digitCount += 1;
  }
  return digitCount;
}

export function createFormatter(options: FormatOptions): Formatter {
  const {
    timeZone,
    dayStartHour,
    uses24HourClock,
    dateOrder,
    decimalSeparator,
    groupingSeparator,
  } = options;

  // A list row formats its date in several styles, and dayjs is slow without a JIT.
  const getDateFormatter = memoize((style: DateStyle) =>
    memoize((date: LocalDate) => dayjs(date).format(DATE_PATTERNS[dateOrder][style])),
  );

  function formatDate(date: LocalDate, style: DateStyle): string {
    return getDateFormatter(style)(date);
  }

  function formatRelativeDate(date: LocalDate, today: LocalDate): string {
    return (
      RELATIVE_DAY_LABELS.get(countDaysBetween(today, date)) ??
      formatDate(date, getYear(date) === getYear(today) ? 'weekdayMonthDay' : 'monthDayYear')
    );
  }

  function formatClockDigits({ hour, minute }: TimeOfDay): string {
    const hourText = uses24HourClock ? padDigits(hour, 2) : toTwelveHour(hour);
    return `${hourText}:${padDigits(minute, 2)}`;
  }

  function formatHour(hour: number): string {
    return uses24HourClock
      ? formatClockDigits({ hour, minute: 0 })
      : `${toTwelveHour(hour)} ${getDayPeriod(hour)}`;
  }

  function formatTime(timeMs: number): string {
    const timeOfDay = getTimeOfDay(timeMs, timeZone);
    const digits = formatClockDigits(timeOfDay);
    return uses24HourClock ? digits : `${digits} ${getDayPeriod(timeOfDay.hour)}`;
  }

  function formatCompactTime(timeMs: number): string {
    const { hour, minute } = getTimeOfDay(timeMs, timeZone);
    return minute === 0 ? formatHour(hour) : formatTime(timeMs);
  }

  function formatSameDayRange({ startMs, endMs }: TimeRange): string {
    const start = getTimeOfDay(startMs, timeZone);
    const end = getTimeOfDay(endMs, timeZone);
    const sharesDayPeriod = !uses24HourClock && getDayPeriod(start.hour) === getDayPeriod(end.hour);
    return sharesDayPeriod
      ? `${formatClockDigits(start)}–${formatTime(endMs)}`
      : `${formatTime(startMs)} – ${formatTime(endMs)}`;
  }

  function formatTimeAgo(time: string, nowMs: number): string {
    const elapsedMs = nowMs - Date.parse(time);
    if (elapsedMs < MINUTE_MS) {
      return 'just now';
    }
    if (elapsedMs < 2 * DAY_MS) {
      return `${formatDuration(elapsedMs)} ago`;
    }
    const dayCount = countDaysBetween(
      getJournalDate(time, dayStartHour),
      getToday({ nowMs, timeZone }, dayStartHour),
    );
    return `${formatCount(dayCount, 'day')} ago`;
  }

  function formatFixed(value: number, fractionDigits: number): string {
    // Hermes has no `NumberFormat.formatToParts` on iOS, so the parts come from `toFixed`.
    const integerAndFractionParts = value.toFixed(fractionDigits).split('.');
    return integerAndFractionParts.join(decimalSeparator);
  }

  function formatNumber(value: number): string {
    const roundedValue = roundDose(value);
    return formatFixed(roundedValue, countFractionDigits(roundedValue));
  }

  function formatInteger(value: number): string {
    const count = Math.round(value);
    if (count < DIGIT_GROUP_BASE) {
      return String(count);
    }
    const leadingGroups = formatInteger(Math.floor(count / DIGIT_GROUP_BASE));
    return `${leadingGroups}${groupingSeparator}${padDigits(count % DIGIT_GROUP_BASE, 3)}`;
  }

  function formatCount(count: number, singular: string, plural?: string): string {
    return `${formatInteger(count)} ${pluralize(count, singular, plural)}`;
  }

  return {
    ...options,
    formatDate,
    formatRelativeDate,
    formatTime,
    formatHour,
    formatCompactTime,
    formatSameDayRange,
    formatTimeAgo,
    formatNumber,
    formatFixed,
    formatInteger,
    formatCount,
    withTimeZone: memoize((otherZone: string) =>
      createFormatter({ ...options, timeZone: otherZone }),
    ),
  };
}
