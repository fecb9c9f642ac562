import { clipRanges, countDaysInRange, type DateRange } from '../time/dateRange';
import { DAYS_PER_WEEK, MONTHS_PER_YEAR } from '../time/durations';
import {
  addDays,
  addMonths,
  getEarlierDate,
  getLaterDate,
  getMonthStart,
  getWeekStart,
  type LocalDate,
} from '../time/localDate';

export type BucketInterval = 'day' | 'week' | 'month' | 'year';

/**
 * How much of its calendar interval a bucket has data for. It is `unfinished` until its last day
 * has ended, and `partial` if the range cuts it or some of its days are unknown.
 */
export type Coverage = 'complete' | 'unfinished' | 'partial' | 'unknown';

/** The part of one calendar interval that is in the range. A chart draws it as one bar or point. */
export interface Bucket extends DateRange {
  coverage: Coverage;
}

export interface TimeSeries<Value> {
  range: DateRange;
  interval: BucketInterval;
  /** Oldest first, without gaps. */
  buckets: (Bucket & { value: Value })[];
}

export interface SeriesOptions {
  range: DateRange;
  firstWeekday: number;
  /** By default, the result of `selectInterval`. */
  interval?: BucketInterval;
}

interface KnownDays {
  /** Oldest first. No two of them touch. */
  knownRanges: readonly DateRange[];
  today: LocalDate;
}

interface IntervalRule {
  getStart: (date: LocalDate, firstWeekday: number) => LocalDate;
  getNextStart: (startDate: LocalDate) => LocalDate;
}

const INTERVAL_RULES: Record<BucketInterval, IntervalRule> = {
  day: { getStart: (date) => date, getNextStart: (date) => addDays(date, 1) },
  week: { getStart: getWeekStart, getNextStart: (date) => addDays(date, DAYS_PER_WEEK) },
  month: { getStart: getMonthStart, getNextStart: (date) => addMonths(date, 1) },
  year: {
    getStart: (date) => `${date.slice(0, 4)}-01-01`,
    getNextStart: (date) => addMonths(date, MONTHS_PER_YEAR),
  },
};

export const AVERAGE_DAY_COUNTS: Record<BucketInterval, number> = {
  day: 1,
  week: DAYS_PER_WEEK,
  month: 365 / MONTHS_PER_YEAR,
  year: 365,
};

/** The longest range of each interval. A chart on a small phone has room for about 40 bars. */
const MAX_DAY_COUNTS = [
  { interval: 'day', maxDayCount: 35 },
  { interval: 'week', maxDayCount: 26 * AVERAGE_DAY_COUNTS.week },
  { interval: 'month', maxDayCount: 3 * AVERAGE_DAY_COUNTS.year },
] as const;

export function selectInterval(range: DateRange): BucketInterval {
  const dayCount = countDaysInRange(range);
  return MAX_DAY_COUNTS.find(({ maxDayCount }) => dayCount <= maxDayCount)?.interval ?? 'year';
}

function getCoverage(
  { startDate, endDate }: DateRange,
  { knownRanges, today }: KnownDays,
): Coverage {
  const lastKnownRange = knownRanges.findLast((known) => known.startDate <= endDate);
  if (lastKnownRange === undefined || lastKnownRange.endDate < startDate) {
    return 'unknown';
  }
  if (getEarlierDate(lastKnownRange.endDate, endDate) >= today) {
    return 'unfinished';
  }
  return lastKnownRange.startDate <= startDate && lastKnownRange.endDate >= endDate
    ? 'complete'
    : 'partial';
}

/** Splits a range into calendar intervals, and gives each the value that `getValue` returns. */
export function createTimeSeries<Value>(
  { range, firstWeekday, interval = selectInterval(range) }: SeriesOptions,
  { knownRanges, today }: KnownDays,
  getValue: (bucketRange: DateRange) => Value,
): TimeSeries<Value> {
  const { getStart, getNextStart } = INTERVAL_RULES[interval];
  const knownDays = { knownRanges: clipRanges(knownRanges, range), today };
  const buckets: TimeSeries<Value>['buckets'] = [];
  let startDate = getStart(range.startDate, firstWeekday);
  while (startDate <= range.endDate) {
    const nextStartDate = getNextStart(startDate);
    const endDate = addDays(nextStartDate, -1);
    const bucketRange = {
      startDate: getLaterDate(startDate, range.startDate),
      endDate: getEarlierDate(endDate, range.endDate),
    };
    const coverage = getCoverage({ startDate, endDate }, knownDays);
    buckets.push({ ...bucketRange, coverage, value: getValue(bucketRange) });
    startDate = nextStartDate;
  }
  return { range, interval, buckets };
}

/** Shortens each of `ranges` to its whole days or weeks that have ended, and drops empty ones. */
export function listCompleteRanges(
  ranges: readonly DateRange[],
  interval: 'day' | 'week',
  { today, firstWeekday }: { today: LocalDate; firstWeekday: number },
): DateRange[] {
  const { getStart, getNextStart } = INTERVAL_RULES[interval];
  return ranges
    .map(({ startDate, endDate }) => ({
      startDate: getNextStart(getStart(addDays(startDate, -1), firstWeekday)),
      endDate: addDays(getStart(getEarlierDate(addDays(endDate, 1), today), firstWeekday), -1),
    }))
    .filter(({ startDate, endDate }) => startDate <= endDate);
}
