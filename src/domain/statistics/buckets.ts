import type { DatedIngestion } from '../journal/datedRecords';
import { listIngestionsOnDates } from '../journal/sortedRecords';
import { countDaysInRange, type DateRange } from '../time/dateRange';
import { DAYS_PER_WEEK, MONTHS_PER_YEAR } from '../time/durations';
import { addDays, addMonths, getMonthStart, getWeekStart, type LocalDate } from '../time/localDate';

export type BucketInterval = 'day' | 'week' | 'month' | 'year';

/** One calendar interval, which a chart draws as one bar. */
export interface Bucket extends DateRange {
  /** True if the period includes only a part of the interval. */
  isPartial: boolean;
}

export interface TimeSeries<Value> {
  interval: BucketInterval;
  /** Oldest first, without gaps. */
  buckets: (Bucket & { value: Value })[];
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

/** The longest range of each interval. A chart on a small phone has room for about 40 bars. */
const MAX_DAY_COUNTS = [
  { interval: 'day', maxDayCount: 35 },
  { interval: 'week', maxDayCount: 26 * DAYS_PER_WEEK },
  { interval: 'month', maxDayCount: 3 * 365 },
] as const;

function selectInterval(range: DateRange): BucketInterval {
  const dayCount = countDaysInRange(range);
  return MAX_DAY_COUNTS.find(({ maxDayCount }) => dayCount <= maxDayCount)?.interval ?? 'year';
}

function listBuckets(range: DateRange, interval: BucketInterval, firstWeekday: number): Bucket[] {
  const { getStart, getNextStart } = INTERVAL_RULES[interval];
  const buckets: Bucket[] = [];
  let startDate = getStart(range.startDate, firstWeekday);
  while (startDate <= range.endDate) {
    const nextStartDate = getNextStart(startDate);
    const endDate = addDays(nextStartDate, -1);
    const isStartClipped = startDate < range.startDate;
    const isEndClipped = endDate > range.endDate;
    buckets.push({
      startDate: isStartClipped ? range.startDate : startDate,
      endDate: isEndClipped ? range.endDate : endDate,
      isPartial: isStartClipped || isEndClipped,
    });
    startDate = nextStartDate;
  }
  return buckets;
}

/** Splits `range` into intervals that depend on its length, and aggregates `ingestions` in each. */
export function createTimeSeries<Value>(
  ingestions: readonly DatedIngestion[],
  range: DateRange,
  firstWeekday: number,
  aggregateIngestions: (ingestions: readonly DatedIngestion[]) => Value,
): TimeSeries<Value> {
  const interval = selectInterval(range);
  return {
    interval,
    buckets: listBuckets(range, interval, firstWeekday).map((bucket) => ({
      ...bucket,
      value: aggregateIngestions(listIngestionsOnDates(ingestions, bucket)),
    })),
  };
}
