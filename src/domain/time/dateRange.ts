import { compareText } from '../../lib/text/compareText';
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

export function countDaysInRanges(ranges: readonly DateRange[]): number {
  return ranges.reduce((sum, range) => sum + countDaysInRange(range), 0);
}

/** Returns the part of each of `ranges` that is inside `bounds`, if it has one. */
export function clipRanges(ranges: readonly DateRange[], bounds: DateRange): DateRange[] {
  return ranges
    .map(({ startDate, endDate }) => ({
      startDate: getLaterDate(startDate, bounds.startDate),
      endDate: getEarlierDate(endDate, bounds.endDate),
    }))
    .filter(({ startDate, endDate }) => startDate <= endDate);
}

/** Returns the parts of `range` that are in none of `removedRanges`, oldest first. */
export function subtractRanges(range: DateRange, removedRanges: readonly DateRange[]): DateRange[] {
  const sortedRanges = clipRanges(removedRanges, range).sort((first, second) =>
    compareText(first.startDate, second.startDate),
  );
  const parts: DateRange[] = [];
  let { startDate } = range;
  for (const removedRange of sortedRanges) {
    parts.push({ startDate, endDate: addDays(removedRange.startDate, -1) });
    startDate = getLaterDate(startDate, addDays(removedRange.endDate, 1));
  }
  return clipRanges([...parts, { startDate, endDate: range.endDate }], range);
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
