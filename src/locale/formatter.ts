import dayjs from 'dayjs';
import { DAY_MS, MINUTE_MS } from '../domain/time/durations';
import { getJournalDate, getToday } from '../domain/time/journalDate';
import { countDaysBetween, getYear, type LocalDate } from '../domain/time/localDate';
import { getTimeOfDay } from '../domain/time/localTime';
import { memoize } from '../lib/memoize';
import { pluralize } from '../lib/text/transformText';
import { DATE_PATTERNS, type DateOrder, type DateStyle } from './datePatterns';
import { formatDuration } from './duration';

export interface FormatOptions {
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
  /** As `formatTime`, but `9 PM` for a full hour on a 12-hour clock. For chart axes. */
  formatCompactTime(timeMs: number): string;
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

// 12 significant digits hide floating-point error in sums and products.
const DECIMAL_FORMAT = new Intl.NumberFormat('en-US', {
  useGrouping: false,
  maximumSignificantDigits: 12,
});
const INTEGER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

export function createFormatter(options: FormatOptions): Formatter {
  const {
    timeZone,
    dayStartHour,
    uses24HourClock,
    dateOrder,
    decimalSeparator,
    groupingSeparator,
  } = options;

  function formatDate(date: LocalDate, style: DateStyle): string {
    return dayjs(date).format(DATE_PATTERNS[dateOrder][style]);
  }

  function formatRelativeDate(date: LocalDate, today: LocalDate): string {
    return (
      RELATIVE_DAY_LABELS.get(countDaysBetween(today, date)) ??
      formatDate(date, getYear(date) === getYear(today) ? 'weekdayMonthDay' : 'monthDayYear')
    );
  }

  function formatTime(timeMs: number): string {
    const { hour, minute } = getTimeOfDay(timeMs, timeZone);
    const minuteText = String(minute).padStart(2, '0');
    if (uses24HourClock) {
      return `${String(hour).padStart(2, '0')}:${minuteText}`;
    }
    return `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'AM' : 'PM'}`;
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

  function formatInteger(value: number): string {
    return INTEGER_FORMAT.format(value).replaceAll(',', groupingSeparator);
  }

  function formatCount(count: number, singular: string, plural?: string): string {
    return `${formatInteger(count)} ${pluralize(count, singular, plural)}`;
  }

  return {
    ...options,
    formatDate,
    formatRelativeDate,
    formatTime,
    formatCompactTime: (timeMs) => formatTime(timeMs).replace(':00 ', ' '),
    formatTimeAgo,
    formatNumber: (value) => DECIMAL_FORMAT.format(value).replace('.', decimalSeparator),
    formatFixed: (value, fractionDigits) =>
      value.toFixed(fractionDigits).replace('.', decimalSeparator),
    formatInteger,
    formatCount,
    withTimeZone: memoize((otherZone: string) =>
      createFormatter({ ...options, timeZone: otherZone }),
    ),
  };
}
