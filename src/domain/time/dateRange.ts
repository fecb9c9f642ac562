import {
  addDays,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  listDatesEndingOn,
  type LocalDate,
} from './localDate';

/** Both dates are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export function isDateInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

export function countDaysInRange({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

/** Returns the shortest range that contains all of `dates`, or null if there are none. */
export function getEnclosingRange(dates: readonly LocalDate[]): DateRange | null {
  return dates.length === 0
    ? null
    : { startDate: dates.reduce(getEarlierDate), endDate: dates.reduce(getLaterDate) };
}

export function getRangeEndingOn(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

/** Oldest first. */
export function listDatesInRange(range: DateRange): LocalDate[] {
  return listDatesEndingOn(range.endDate, countDaysInRange(range));
}
