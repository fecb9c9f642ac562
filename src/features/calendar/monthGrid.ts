import type { DateRange } from '../../domain/time/dateRange';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getWeekStart,
  type LocalDate,
} from '../../domain/time/localDate';

/** The days of one month, in a grid with one column for each weekday. */
export interface MonthGrid<Day> {
  monthStart: LocalDate;
  /** The column of the month's first day. */
  firstColumnIndex: number;
  days: Day[];
}

export function createMonthGrid<Day>(
  monthStart: LocalDate,
  firstWeekday: number,
  listDays: (range: DateRange) => Day[],
): MonthGrid<Day> {
  return {
    monthStart,
    firstColumnIndex: countDaysBetween(getWeekStart(monthStart, firstWeekday), monthStart),
    days: listDays({ startDate: monthStart, endDate: addDays(addMonths(monthStart, 1), -1) }),
  };
}
