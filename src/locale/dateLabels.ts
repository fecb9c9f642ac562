import type { Bucket, BucketInterval } from '../domain/statistics/buckets';
import type { DateRange } from '../domain/time/dateRange';
import { getYear, type LocalDate } from '../domain/time/localDate';
import type { Formatter } from './formatter';

/** A period of one year touches 13 months. More months need their year on the axis. */
const MAX_MONTHS_WITHOUT_YEAR = 13;

/** `Jan 6`, or `Dec 6, 2026` in another year. */
export function formatShortDate(date: LocalDate, today: LocalDate, formatter: Formatter): string {
  return formatter.formatDate(date, getYear(date) === getYear(today) ? 'monthDay' : 'monthDayYear');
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

export function formatBucket(
  bucket: Bucket,
  interval: BucketInterval,
  today: LocalDate,
  formatter: Formatter,
): string {
  if (interval === 'week' || bucket.isPartial) {
    return formatDateRange(bucket, today, formatter);
  }
  if (interval === 'year') {
    return String(getYear(bucket.startDate));
  }
  return formatter.formatDate(
    bucket.startDate,
    interval === 'day' ? 'weekdayMonthDay' : 'longMonthYear',
  );
}

export function listAxisLabels(
  buckets: readonly Bucket[],
  interval: BucketInterval,
  formatter: Formatter,
): string[] {
  const monthStyle = buckets.length > MAX_MONTHS_WITHOUT_YEAR ? 'monthYear' : 'month';
  const style = interval === 'month' ? monthStyle : 'monthDay';
  return buckets.map(({ startDate }) =>
    interval === 'year' ? String(getYear(startDate)) : formatter.formatDate(startDate, style),
  );
}
