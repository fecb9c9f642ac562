import type { SubstancePredicate } from '../journal/loggedDays';
import { countDaysInRange, getRangeEndingOn, type DateRange } from '../time/dateRange';
import { addDays, getEarlierDate, getLaterDate, type LocalDate } from '../time/localDate';
import type { SeriesOptions } from './buckets';

/** A number of days that ends today, or all time. */
export type Period = 30 | 90 | 365 | 'all';

/** The dates that a statistic covers, and the substances that count as use in it. */
export interface StatisticsScope extends SeriesOptions {
  isIncluded: SubstancePredicate;
}

/** All time starts on `firstDate`, the earliest date with a record, if there is one. */
export function getPeriodRange(
  period: Period,
  firstDate: LocalDate | undefined,
  endDate: LocalDate,
): DateRange {
  return period === 'all'
    ? { startDate: firstDate ?? endDate, endDate }
    : getRangeEndingOn(endDate, period);
}

/** As `getPeriodRange`, but no period starts before `firstDate`. It has at least one day. */
export function getRecordedRange(
  period: Period,
  firstDate: LocalDate | undefined,
  endDate: LocalDate,
): DateRange {
  const { startDate } = getPeriodRange(period, firstDate, endDate);
  return {
    startDate: getEarlierDate(getLaterDate(startDate, firstDate ?? startDate), endDate),
    endDate,
  };
}

/** Returns the range of equal length that ends on the day before `range`. */
export function getPreviousRange(range: DateRange): DateRange {
  return getRangeEndingOn(addDays(range.startDate, -1), countDaysInRange(range));
}
