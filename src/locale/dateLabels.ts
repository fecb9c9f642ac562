import type { Bucket, BucketInterval, TimeSeries } from '../domain/statistics/buckets';
import type { DateRange } from '../domain/time/dateRange';
import { getYear, type LocalDate } from '../domain/time/localDate';
import type { DateStyle } from './datePatterns';
import type { Formatter } from './formatter';

/** A period of one year touches 13 months. More months need their year on the axis. */
const MAX_MONTHS_WITHOUT_YEAR = 13;

/** `Jan 6`, or `Dec 6, 2026` in another year. */
export function formatShortDate(date: LocalDate, today: LocalDate, formatter: Formatter): string {
  return formatter.formatDate(date, getYear(date) === getYear(today) ? 'monthDay' : 'monthDayYear');
}

/** Returns `Friday, January 8`, with the year if it is not that of `today`. */
export function formatLongDate(date: LocalDate, today: LocalDate, formatter: Formatter): string {
  const isCurrentYear = getYear(date) === getYear(today);
  return formatter.formatDate(date, isCurrentYear ? 'longWeekdayMonthDay' : 'full');
}

/** `21 of 90 days`. */
export function formatDayFraction(
  dayCount: number,
  totalDayCount: number,
  formatter: Formatter,
): string {
  return `${formatter.formatInteger(dayCount)} of ${formatter.formatCount(totalDayCount, 'day')}`;
}

/** `Jan 2 – Jan 6`, `Dec 2 – Dec 6, 2026` or `Dec 2, 2026 – Jan 6, 2027`. No date wraps. */
export function formatDateRange(
  { startDate, endDate }: DateRange,
  today: LocalDate,
  formatter: Formatter,
): string {
  if (startDate === endDate) {
    return formatShortDate(startDate, today, formatter);
  }
  const spansYears = getYear(startDate) !== getYear(endDate);
  const dateBesideYear = formatter.dateOrder === 'yearFirst' ? startDate : endDate;
  return [startDate, endDate]
    .map((date) => {
      const hasYear = spansYears || (date === dateBesideYear && getYear(date) !== getYear(today));
      return formatter.formatDate(date, hasYear ? 'noBreakMonthDayYear' : 'noBreakMonthDay');
    })
    .join(' – ');
}

/** Names a complete interval, and gives the dates of an incomplete one: `Jan 4 – Jan 8, so far`. */
export function formatBucket(
  bucket: Bucket,
  interval: BucketInterval,
  today: LocalDate,
  formatter: Formatter,
): string {
  const { startDate, coverage } = bucket;
  if (coverage === 'unfinished') {
    return `${formatDateRange(bucket, today, formatter)}, so far`;
  }
  if (interval === 'day') {
    return formatter.formatDate(startDate, 'weekdayMonthDay');
  }
  if (interval === 'week' || coverage !== 'complete') {
    return formatDateRange(bucket, today, formatter);
  }
  return formatter.formatDate(startDate, interval === 'month' ? 'longMonthYear' : 'year');
}

/** Returns a short label for each bucket. */
export function listAxisLabels(
  { buckets, interval }: TimeSeries<unknown>,
  formatter: Formatter,
): string[] {
  const styles: Record<BucketInterval, DateStyle> = {
    day: 'monthDay',
    week: 'monthDay',
    month: buckets.length > MAX_MONTHS_WITHOUT_YEAR ? 'monthYear' : 'month',
    year: 'year',
  };
  return buckets.map(({ startDate, coverage }) =>
    coverage === 'unfinished' && interval !== 'day'
      ? 'So far'
      : formatter.formatDate(startDate, styles[interval]),
  );
}
