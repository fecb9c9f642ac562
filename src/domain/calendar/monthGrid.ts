import {
  addDays,
  addMonths,
  countDaysBetween,
  getWeekStart,
  listDatesEndingOn,
  type LocalDate,
} from '../time/localDate';

/** The dates of one month, and their position in a grid with one column for each weekday. */
interface MonthGrid {
  dates: LocalDate[];
  monthEnd: LocalDate;
  /** The column of the month's first day. */
  firstColumnIndex: number;
}

export function getMonthGrid(monthStart: LocalDate, firstWeekday: number): MonthGrid {
  const monthEnd = addDays(addMonths(monthStart, 1), -1);
  return {
    dates: listDatesEndingOn(monthEnd, countDaysBetween(monthStart, monthEnd) + 1),
    monthEnd,
    firstColumnIndex: countDaysBetween(getWeekStart(monthStart, firstWeekday), monthStart),
  };
}
