import { measureDoses, type DoseJournal, type MeasuredAmount } from '../dose/measures';
import { listRecords, type DatedIngestion } from '../journal/datedRecords';
import { getDateSpan, listIngestionsOnDates } from '../journal/sortedRecords';
import type { Measure } from '../schemas/measure';
import { countDaysInRange, type DateRange } from '../time/dateRange';
import { DAYS_PER_WEEK } from '../time/durations';
import { createTimeSeries, type TimeSeries } from './buckets';
import { countTotals } from './counts';

export interface AmountAverage {
  value: number;
  interval: 'day' | 'week';
  /** The number of days that the average covers. */
  dayCount: number;
}

export interface AmountHistory {
  total: MeasuredAmount;
  /** Null without a measured dose, or if it would cover one day. */
  average: AmountAverage | null;
  amountsOverTime: TimeSeries<MeasuredAmount>;
}

interface AmountHistoryOptions {
  measure: Measure;
  range: DateRange;
  firstWeekday: number;
}

/** The average is daily if most days have use, or if it covers less than a week. */
function getAmountAverage(
  totalValue: number,
  dayCount: number,
  useDayCount: number,
): AmountAverage {
  const dailyValue = totalValue / dayCount;
  return useDayCount > dayCount / 2 || dayCount < DAYS_PER_WEEK
    ? { value: dailyValue, interval: 'day', dayCount }
    : { value: dailyValue * DAYS_PER_WEEK, interval: 'week', dayCount };
}

/** Days before the first ingestion are unknown, so an average leaves them out. */
function countKnownDays(pastIngestions: readonly DatedIngestion[], range: DateRange): number {
  const firstDate = getDateSpan(pastIngestions)?.startDate;
  const startsInRange = firstDate !== undefined && firstDate > range.startDate;
  return countDaysInRange(startsInRange ? { ...range, startDate: firstDate } : range);
}

/** Adds up the past ingestions of one substance, in `range` and in each of its intervals. */
export function getAmountHistory(
  pastIngestions: readonly DatedIngestion[],
  journal: DoseJournal,
  { measure, range, firstWeekday }: AmountHistoryOptions,
): AmountHistory {
  const measureIngestions = (ingestions: readonly DatedIngestion[]): MeasuredAmount =>
    measureDoses(listRecords(ingestions), measure, journal);
  const periodIngestions = listIngestionsOnDates(pastIngestions, range);
  const total = measureIngestions(periodIngestions);
  const dayCount = countKnownDays(pastIngestions, range);
  const { useDayCount } = countTotals(periodIngestions);
  const hasAverage = total.measuredCount > 0 && dayCount > 1;
  return {
    total,
    average: hasAverage ? getAmountAverage(total.value, dayCount, useDayCount) : null,
    amountsOverTime: createTimeSeries(periodIngestions, range, firstWeekday, measureIngestions),
  };
}
