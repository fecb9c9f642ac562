import { countDaysInRange, getRangeEndingOn, type DateRange } from '../time/dateRange';
import { addDays, type LocalDate } from '../time/localDate';

/** A number of days that ends today, or all time. */
export type Period = 30 | 90 | 365 | 'all';

/** All time starts with the oldest of `pastRecords`, which are sorted newest first. */
export function getPeriodRange(
  period: Period,
  pastRecords: readonly { date: LocalDate }[],
  today: LocalDate,
): DateRange {
  return period === 'all'
    ? { startDate: pastRecords.at(-1)?.date ?? today, endDate: today }
    : getRangeEndingOn(today, period);
}

/** Returns the range of equal length that ends on the day before `range`. */
export function getPreviousRange(range: DateRange): DateRange {
  return getRangeEndingOn(addDays(range.startDate, -1), countDaysInRange(range));
}
