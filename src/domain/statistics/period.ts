import { countDaysInRange, getRangeEndingOn, type DateRange } from '../time/dateRange';
import { addDays, type LocalDate } from '../time/localDate';

/** A number of days that ends today, or all time. */
export type Period = 30 | 90 | 365 | 'all';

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

/** Returns the range of equal length that ends on the day before `range`. */
export function getPreviousRange(range: DateRange): DateRange {
  return getRangeEndingOn(addDays(range.startDate, -1), countDaysInRange(range));
}
