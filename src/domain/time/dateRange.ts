import { addDays, countDaysBetween, listDatesEndingOn, type LocalDate } from './localDate';

/** Both dates are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export function countDaysInRange({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function getRangeEndingOn(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

/** Oldest first. */
export function listDatesInRange(range: DateRange): LocalDate[] {
  return listDatesEndingOn(range.endDate, countDaysInRange(range));
}
